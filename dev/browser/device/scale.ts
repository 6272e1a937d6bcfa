import type { BluetoothSerial } from "@fencerow/app/device/bluetooth";
import { readSwitches } from "../switches";
import { isGiven } from "./permission";

const PACKET_BYTES = 20;
const LINE_EVERY_MS = 200;

/** A truck scale behind a serial bridge: it repeats its line, cut into packets with no regard for line ends. */
export const bluetoothScale: BluetoothSerial = {
  prepare: async () => (isGiven("bluetooth") ? "ready" : "denied"),
  scan: (onFound) => {
    const timer = setInterval(() => {
      if (readSwitches().scaleLine !== null)
        onFound({ id: "yard-scale", name: "Yard scale" });
    }, LINE_EVERY_MS);
    return () => clearInterval(timer);
  },
  connect: async (_id, { onBytes, onLost }) => {
    if (readSwitches().scaleLine === null)
      throw new Error("The scale is switched off.");
    const unsent: number[] = [];
    const close = (): void => clearInterval(timer);
    const timer = setInterval(() => {
      const { scaleLine } = readSwitches();
      if (scaleLine === null) {
        close();
        return onLost();
      }
      unsent.push(...new TextEncoder().encode(`${scaleLine}\r\n`));
      while (unsent.length >= PACKET_BYTES)
        onBytes(Uint8Array.from(unsent.splice(0, PACKET_BYTES)));
    }, LINE_EVERY_MS);
    return { close };
  },
};
