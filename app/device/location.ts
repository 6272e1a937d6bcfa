import type { NeedsPermission, Unsubscribe } from "./common";

export interface Fix {
  lat: number;
  lon: number;
  accuracyM: number | null;
  /** The direction of travel in degrees from true north; null when standing still. */
  headingDeg: number | null;
  /** Milliseconds since 1970. */
  takenAt: number;
}

export interface Location extends NeedsPermission {
  /** Gives fixes, at most about one a second. `onFailure` means none will come, as when location is switched off. */
  watch(onFix: (fix: Fix) => void, onFailure: () => void): Unsubscribe;
}
