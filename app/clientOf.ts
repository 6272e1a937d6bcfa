import type { Device } from "./device/device";
import { createClient, type Client } from "./services/client";
import { SYNC_FOLLOWERS } from "./syncFollowers";

const clients = new WeakMap<Device, Client>();

/** One client for each phone, because the screens and the background task write to the same storage. */
export const clientOf = (device: Device, apiUrl: string): Client => {
  const known = clients.get(device);
  if (known) return known;
  const client = createClient({
    device,
    apiUrl,
    followers: SYNC_FOLLOWERS,
    phoneTime: () => Date.now(),
  });
  clients.set(device, client);
  // Storage is read while React mounts.
  void client.open();
  return client;
};
