import {
  Accuracy,
  getForegroundPermissionsAsync,
  type LocationSubscription,
  requestForegroundPermissionsAsync,
  watchHeadingAsync,
  watchPositionAsync,
} from "expo-location";
import type { Unsubscribe } from "../common";
import type { Location } from "../location";
import { permissionFrom } from "./permission";

/** A screen may close before its watch has started. */
const stopOnceStarted = (
  starting: Promise<LocationSubscription>,
  onFailure?: () => void,
): Unsubscribe => {
  const started = starting.catch(() => onFailure?.());
  return () => void started.then((subscription) => subscription?.remove());
};

export const location: Location = {
  ...permissionFrom(
    getForegroundPermissionsAsync,
    requestForegroundPermissionsAsync,
  ),
  watch: (onFix, onFailure) =>
    stopOnceStarted(
      watchPositionAsync(
        { accuracy: Accuracy.Highest, timeInterval: 1000, distanceInterval: 0 },
        ({ coords, timestamp }) =>
          onFix({
            lat: coords.latitude,
            lon: coords.longitude,
            accuracyM: coords.accuracy,
            takenAt: timestamp,
          }),
        onFailure,
      ),
      onFailure,
    ),
  watchHeading: (onHeading) =>
    stopOnceStarted(
      // True north is -1 until the phone has a fix.
      watchHeadingAsync(({ trueHeading, magHeading }) =>
        onHeading(trueHeading < 0 ? magHeading : trueHeading),
      ),
    ),
};
