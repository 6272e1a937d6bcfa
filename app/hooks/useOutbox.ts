import { useEffect, useMemo, useRef } from "react";
import type { Writes } from "../services/outbox/outbox";
import { useOpenFarm } from "./useServices";

/** A refusal that comes after the calling screen has closed is kept under Unsent work. */
export const useOutbox = (): Writes => {
  const { outbox } = useOpenFarm();
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);
  return useMemo(() => outbox.writesFor(() => isOpen.current), [outbox]);
};
