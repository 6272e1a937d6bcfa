import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useDevice } from "../device/DeviceContext";
import { useServices } from "./useServices";

/** Server-corrected time in milliseconds since 1970, which moves on every `everyMs` while its screen is in front. */
export const useNow = (everyMs = 1000): number => {
  const { now } = useServices();
  const { foreground } = useDevice();
  const [nowMs, setNowMs] = useState(now);
  useFocusEffect(
    useCallback(() => {
      setNowMs((last) => (now() - last < everyMs ? last : now()));
      const tick = (): void => setNowMs(now());
      const timer = setInterval(tick, everyMs);
      // Timers stand still while the app sleeps.
      const stopListening = foreground.onChange(tick);
      return () => {
        clearInterval(timer);
        stopListening();
      };
    }, [now, foreground, everyMs]),
  );
  return nowMs;
};
