import type { Location } from "@fencerow/app/device/location";
import { onSwitch, readSwitches } from "../switches";
import { needs } from "./permission";

const FIX_EVERY_MS = 2000;

export const location: Location = {
  ...needs("location"),
  watch: (onFix) => {
    const report = (): void => {
      const { position } = readSwitches();
      if (position) onFix({ ...position, takenAt: Date.now() });
    };
    const first = setTimeout(report);
    const later = setInterval(report, FIX_EVERY_MS);
    const stopListening = onSwitch("position", report);
    return () => {
      clearTimeout(first);
      clearInterval(later);
      stopListening();
    };
  },
  watchHeading: (onHeading) => {
    const facingNorth = setTimeout(() => onHeading(0));
    return () => clearTimeout(facingNorth);
  },
};
