import { PermissionsAndroid, Platform } from "react-native";
import {
  BleManager,
  type Characteristic,
  type Device as BleDevice,
  State,
} from "react-native-ble-plx";
import { fromBase64 } from "../../services/base64";
import type { BluetoothSerial, BluetoothState } from "../bluetooth";

const NORDIC_UART = "6e400001-b5a3-f393-e0a9-e50e24dcca9e";
const FFE0 = "0000ffe0-0000-1000-8000-00805f9b34fb";
const CONNECT_TIMEOUT_MS = 10_000;

const SETTLED_STATES: Partial<Record<State, BluetoothState>> = {
  [State.PoweredOn]: "ready",
  [State.PoweredOff]: "off",
  [State.Unauthorized]: "denied",
  [State.Unsupported]: "unsupported",
};

// The library keeps one instance. Making it is what prompts on iOS, so that waits until a scale is wanted.
const manager = (): BleManager => new BleManager();

// Android gives scan results only to an app that may also read the precise location.
const askAndroid = async (): Promise<boolean> => {
  const {
    ACCESS_COARSE_LOCATION,
    ACCESS_FINE_LOCATION,
    BLUETOOTH_SCAN,
    BLUETOOTH_CONNECT,
  } = PermissionsAndroid.PERMISSIONS;
  const answers = await PermissionsAndroid.requestMultiple([
    ACCESS_COARSE_LOCATION,
    ACCESS_FINE_LOCATION,
    ...(Number(Platform.Version) >= 31
      ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
      : []),
  ]);
  return Object.values(answers).every((answer) => answer === "granted");
};

const settledState = (): Promise<BluetoothState> =>
  new Promise((resolve) => {
    const subscription = manager().onStateChange((state) => {
      const settled = SETTLED_STATES[state];
      if (!settled) return;
      subscription.remove();
      resolve(settled);
    }, true);
  });

const findOutput = async (device: BleDevice): Promise<Characteristic> => {
  await device.discoverAllServicesAndCharacteristics();
  const serial = (await device.services()).find(({ uuid }) =>
    [NORDIC_UART, FFE0].includes(uuid.toLowerCase()),
  );
  const output = (await serial?.characteristics())?.find(
    ({ isNotifiable, isIndicatable }) => isNotifiable || isIndicatable,
  );
  if (!output) throw new Error("This device is not a serial bridge.");
  return output;
};

// Stopping what has already stopped rejects, and leaves nothing to do.
const alreadyStopped = (): void => undefined;

export const bluetooth: BluetoothSerial = {
  prepare: async () =>
    Platform.OS === "android" && !(await askAndroid())
      ? "denied"
      : settledState(),

  scan: (onFound, onFailure) => {
    // Many bridges don't advertise their serial service, so the scan can't filter by it.
    manager()
      .startDeviceScan(null, null, (error, device) => {
        const name = device?.localName ?? device?.name;
        if (error) onFailure();
        else if (device && name) onFound({ id: device.id, name });
      })
      .catch(onFailure);
    return () => void manager().stopDeviceScan().catch(alreadyStopped);
  },

  connect: async (id, { onBytes, onLost }) => {
    const device = await manager().connectToDevice(id, {
      timeout: CONNECT_TIMEOUT_MS,
    });
    const subscriptions: { remove(): void }[] = [];
    const close = (): void => {
      subscriptions.splice(0).forEach((subscription) => subscription.remove());
      device.cancelConnection().catch(alreadyStopped);
    };

    try {
      const output = await findOutput(device);
      subscriptions.push(
        device.onDisconnected(() => {
          close();
          onLost();
        }),
        output.monitor((_error, packet) => {
          if (packet?.value) onBytes(fromBase64(packet.value));
        }),
      );
      return { close };
    } catch (error) {
      close();
      throw error;
    }
  },
};
