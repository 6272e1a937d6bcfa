import { expect, jest, test } from "@jest/globals";
import { PermissionsAndroid, Platform } from "react-native";
import { BleManager } from "react-native-ble-plx";
import { bluetooth } from "./bluetooth";

const radioWith = (radio: object) =>
  jest.mocked(BleManager).mockImplementation(() => radio as BleManager);

const answerPrompt = (answer: string) =>
  jest
    .spyOn(PermissionsAndroid, "requestMultiple")
    .mockImplementation(
      async (asked) =>
        Object.fromEntries(asked.map((name) => [name, answer])) as never,
    );

const radioThatSettlesOn = (state: string) =>
  radioWith({
    onStateChange: (listener: (state: string) => void) => {
      void Promise.resolve().then(() => ["Unknown", state].forEach(listener));
      return { remove: () => {} };
    },
  });

const bridgeOffering = (uuid: string) => {
  const subscription = { remove: jest.fn() };
  const output = {
    isNotifiable: true,
    monitor: jest.fn<
      (listener: (error: null, packet: object) => void) => object
    >(() => subscription),
  };
  const device = {
    discoverAllServicesAndCharacteristics: async () => {},
    services: async () => [
      { uuid, characteristics: async () => [{ isNotifiable: false }, output] },
    ],
    onDisconnected: jest.fn<(listener: () => void) => object>(
      () => subscription,
    ),
    cancelConnection: jest.fn(async () => {}),
  };
  radioWith({ connectToDevice: async () => device });
  return { device, output };
};

test.each([
  ["PoweredOn", "ready"],
  ["PoweredOff", "off"],
])("waits for the radio to be %s", async (state, expected) => {
  answerPrompt("granted");
  radioThatSettlesOn(state);
  expect(await bluetooth.prepare()).toBe(expected);
});

test("reports a refused permission", async () => {
  answerPrompt("never_ask_again");
  radioThatSettlesOn(Platform.OS === "ios" ? "Unauthorized" : "PoweredOn");
  expect(await bluetooth.prepare()).toBe("denied");
});

test.each([
  "6E400001-B5A3-F393-E0A9-E50E24DCCA9E",
  "0000ffe0-0000-1000-8000-00805f9b34fb",
])(
  "reads whichever characteristic of %s notifies, until the link drops",
  async (service) => {
    const { device, output } = bridgeOffering(service);
    const listener = { onBytes: jest.fn(), onLost: jest.fn() };
    await bluetooth.connect("scale", listener);

    output.monitor.mock.calls[0]![0](null, { value: btoa("ST") });
    expect(listener.onBytes).toHaveBeenCalledWith(Uint8Array.of(83, 84));
    device.onDisconnected.mock.calls[0]![0]();
    expect(listener.onLost).toHaveBeenCalledTimes(1);
  },
);

test("lets go of a device that is no serial bridge", async () => {
  const { device } = bridgeOffering("0000180f-0000-1000-8000-00805f9b34fb");
  await expect(
    bluetooth.connect("earbuds", { onBytes: () => {}, onLost: () => {} }),
  ).rejects.toThrow("not a serial bridge");
  expect(device.cancelConnection).toHaveBeenCalled();
});
