import { useEffect, useMemo, useRef } from "react";
import { useDevice } from "../device/DeviceContext";
import type { Writes } from "../services/outbox/outbox";
import { useOpenFarm } from "./useServices";

/** A refusal that comes when the calling screen is closed or the phone is in a pocket is kept under Unsent work. */
export const useOutbox = (): Writes => {
  const { outbox } = useOpenFarm();
  const { foreground } = useDevice();
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);
  return useMemo(
    () => outbox.writesFor(() => isOpen.current && foreground.isActive()),
    [outbox, foreground],
  );
};
