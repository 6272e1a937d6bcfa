import { useEffect } from "react";
import { useDevice } from "./DeviceContext";

export const useKeepAwake = (enabled = true): void => {
  const { screen } = useDevice();
  useEffect(
    () => (enabled ? screen.keepAwake() : undefined),
    [screen, enabled],
  );
};
