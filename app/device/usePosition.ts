import { useCallback, useEffect, useState } from "react";
import { useDevice } from "./DeviceContext";
import type { Fix } from "./location";

/** `denied`: no permission. `off`: allowed, but the phone gives no fixes. */
type PositionStatus = "locating" | "located" | "denied" | "off";

export interface Position {
  status: PositionStatus;
  /** The newest fix, while the status is `located`. */
  fix: Fix | null;
  /** Asks for permission, tries again, and says whether it was given. */
  ask: () => Promise<boolean>;
}

interface PositionOptions {
  /** Ask for permission at once. Otherwise the position shows only if it was given before. */
  prompt?: boolean;
  /** False stops the GPS, as for a screen that is out of sight. */
  enabled?: boolean;
}

type Reading = Pick<Position, "status" | "fix">;

const LOCATING: Reading = { status: "locating", fix: null };

export const usePosition = ({
  prompt = false,
  enabled = true,
}: PositionOptions = {}): Position => {
  const { location, foreground } = useDevice();
  const [reading, setReading] = useState(LOCATING);
  const [allowed, setAllowed] = useState<boolean>();
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (!enabled) return;
    void (prompt ? location.askPermission() : location.isAllowed()).then(
      setAllowed,
    );
    // The user may come back from the phone's settings with a different answer.
    return foreground.onChange((active) => {
      if (active) void location.isAllowed().then(setAllowed);
    });
  }, [location, foreground, prompt, enabled]);

  useEffect(() => {
    if (!enabled || !allowed) return;
    const stop = location.watch(
      (fix) => setReading({ status: "located", fix }),
      () => setReading({ status: "off", fix: null }),
    );
    return () => {
      stop();
      setReading(LOCATING);
    };
  }, [location, enabled, allowed, attempt]);

  const ask = useCallback(async () => {
    const given = await location.askPermission();
    setAllowed(given);
    setAttempt((count) => count + 1);
    return given;
  }, [location]);

  return allowed === false
    ? { status: "denied", fix: null, ask }
    : { ...reading, ask };
};
