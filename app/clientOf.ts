import type { Device } from "./device/device";
import { createClient, type Client } from "./services/client";
import { SYNC_FOLLOWERS } from "./syncFollowers";

const clients = new WeakMap<Device, Client>();

/** One client for each phone, because the screens and the background task write to the same storage. */
export const clientOf = (device: Device, apiUrl: string): Client => {
  const client =
    clients.get(device) ??
    createClient({
      device,
      apiUrl,
      followers: SYNC_FOLLOWERS,
      phoneTime: () => Date.now(),
    });
  clients.set(device, client);
  return client;
};
