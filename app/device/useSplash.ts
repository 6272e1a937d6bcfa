import { useEffect, useState } from "react";
import { useDevice } from "./DeviceContext";

/** Keeps the splash screen up until the first wait is over, and says whether it is still up. */
export const useSplash = (waiting: boolean): boolean => {
  const { screen } = useDevice();
  const [up, setUp] = useState(true);
  if (up && !waiting) setUp(false);
  useEffect(() => {
    if (!up) screen.hideSplash();
  }, [screen, up]);
  return up;
};
