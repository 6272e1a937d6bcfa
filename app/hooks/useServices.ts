import { createContext, use } from "react";
import type { Client } from "../services/client";
import type { FarmServices } from "../services/farmServices";
import type { OpenFarm } from "../services/openFarm";

export const ClientContext = createContext<Client | null>(null);
export const OpenFarmContext = createContext<OpenFarm | null>(null);

export const useClient = (): Client => {
  const client = use(ClientContext);
  if (!client) throw new Error("useClient needs a ClientContext above it.");
  return client;
};

export const useOpenFarm = (): OpenFarm => {
  const farm = use(OpenFarmContext);
  if (!farm) throw new Error("This hook works only inside a farm.");
  return farm;
};

export const useServices = (): FarmServices => useOpenFarm().services;
