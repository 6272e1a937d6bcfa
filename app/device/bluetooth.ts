import type { Unsubscribe } from "./common";

export type BluetoothState = "ready" | "denied" | "off" | "unsupported";

export interface Peripheral {
  id: string;
  name: string;
}

interface SerialListener {
  /** Packets split and join the device's lines anywhere. */
  onBytes: (bytes: Uint8Array) => void;
  /** The link dropped. Not called after `close`. */
  onLost: () => void;
}

/** Reads from a Bluetooth Low Energy serial bridge. */
export interface BluetoothSerial {
  /** Asks for permission where needed, and says whether scanning can start. */
  prepare(): Promise<BluetoothState>;
  /** Reports named devices nearby, each perhaps more than once. */
  scan(
    onFound: (peripheral: Peripheral) => void,
    onFailure: () => void,
  ): Unsubscribe;
  /** Rejects if the device is out of reach or is not a serial bridge. */
  connect(id: string, listener: SerialListener): Promise<{ close: () => void }>;
}
