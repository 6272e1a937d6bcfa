import { type Call, callerAt } from "./client";
import type { DemoFarm } from "./farm";

const MACHINES = {
  "Combine 1": { make: "John Deere", model: "S780", widthM: 12, speedKph: 6.5 },
  "Combine 2": {
    make: "Claas",
    model: "Lexion 7700",
    widthM: 10.5,
    speedKph: 6.5,
  },
  "Sprayer 1": {
    make: "Case IH",
    model: "Patriot 4450",
    widthM: 30,
    speedKph: 14,
  },
  "Tractor 1": { make: "Fendt", model: "942 Vario", widthM: 18, speedKph: 9 },
  "Tractor 2": {
    make: "New Holland",
    model: "T7.270",
    widthM: 24,
    speedKph: 13,
  },
};

export interface Rig {
  id: string;
  widthM: number;
  speedKph: number;
  device: Call;
  /** When its last job ended. */
  freeFromMs: number;
}

export type Fleet = Record<keyof typeof MACHINES, Rig>;

export const buyFleet = async (farm: DemoFarm): Promise<Fleet> =>
  Object.fromEntries(
    await Promise.all(
      Object.entries(MACHINES).map(
        async ([name, { speedKph, ...machine }], index) => {
          const { id } = await farm.manager("POST", "/machines", {
            name,
            ...machine,
            deviceSerial: `TD-${48_210 + index * 37}`,
          });
          const { deviceKey } = await farm.manager<{ deviceKey: string }>(
            "POST",
            `/machines/${id}/device-key`,
          );
          return [
            name,
            {
              id,
              widthM: machine.widthM,
              speedKph,
              device: callerAt(farm.url, deviceKey),
              freeFromMs: 0,
            },
          ];
        },
      ),
    ),
  );
