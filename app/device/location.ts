import type { NeedsPermission, Unsubscribe } from "./common";

export interface Fix {
  lat: number;
  lon: number;
  accuracyM: number | null;
  /** Milliseconds since 1970. */
  takenAt: number;
}

export interface Location extends NeedsPermission {
  /** Gives fixes, at most about one a second. `onFailure` means none will come, as when location is switched off. */
  watch(onFix: (fix: Fix) => void, onFailure: () => void): Unsubscribe;
  /** Where the top of the phone points, in degrees from north. Silent on a phone with no compass. */
  watchHeading(onHeading: (degrees: number) => void): Unsubscribe;
}
