import { expect, jest, test } from "@jest/globals";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { DeviceContext } from "./DeviceContext";
import { expoDevice } from "./expo/expoDevice";
import type { Location } from "./location";
import { usePosition } from "./usePosition";

test("asks only when told to, follows fixes, and stops the GPS when the screen closes", async () => {
  const stop = jest.fn();
  const watch = jest.fn<Location["watch"]>(() => stop);
  const askPermission = jest.fn(async () => true);
  const device = {
    ...expoDevice,
    location: {
      ...expoDevice.location,
      isAllowed: async () => false,
      askPermission,
      watch,
    },
  };
  const { result, unmount } = renderHook(() => usePosition(), {
    wrapper: ({ children }: { children: ReactNode }) => (
      <DeviceContext value={device}>{children}</DeviceContext>
    ),
  });

  await waitFor(() => expect(result.current.status).toBe("denied"), {
    timeout: 30_000,
  });
  expect(askPermission).not.toHaveBeenCalled();

  await act(() => result.current.ask());
  const [onFix, onFailure] = watch.mock.lastCall!;
  act(() => onFix({ lat: 51.5, lon: 0, accuracyM: 4, takenAt: 0 }));
  expect(result.current).toMatchObject({
    status: "located",
    fix: { lat: 51.5, lon: 0 },
  });
  act(onFailure);
  expect(result.current).toMatchObject({ status: "off", fix: null });

  unmount();
  expect(stop).toHaveBeenCalledTimes(watch.mock.calls.length);
});
