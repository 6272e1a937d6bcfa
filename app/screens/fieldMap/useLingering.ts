import { useEffect, useState } from "react";

const NOTICED_AFTER_MS = 500;

/** True once a wait has gone on long enough to notice, so that a quick one shows no spinner. */
export const useLingering = (waiting: boolean): boolean => {
  const [lingering, setLingering] = useState(false);
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => setLingering(true), NOTICED_AFTER_MS);
    return () => {
      clearTimeout(timer);
      setLingering(false);
    };
  }, [waiting]);
  return waiting && lingering;
};
