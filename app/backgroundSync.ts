import { clientOf } from "./clientOf";
import type { Device } from "./device/device";
import { signalChanged } from "./store/connectionSlice";

/** Sends waiting work, pulls what changed and runs the followers, with no screen. */
export const syncInBackground = async (
  device: Device,
  apiUrl: string,
): Promise<void> => {
  const client = clientOf(device, apiUrl);
  await client.open();
  // A sleeping app isn't told when the signal comes back.
  client.store.dispatch(signalChanged(await device.network.isConnected()));
  await client.farm()?.sync.syncNow();
  await client.farm()?.sync.finish();
};
