import { mergePhotoKeys } from "@fencerow/core/scouting/photoKeys";
import isEqual from "fast-deep-equal";

/** Values that mean something only side by side, so a teammate's edit must not get between them. */
const SENT_TOGETHER = [
  ["crop", "seasonYear"],
  ["type", "targetRate", "rateUnit"],
  ["lat", "lon", "accuracyM"],
];

export const changedNames = (values: object, before: object = {}): string[] => {
  const old = before as Record<string, unknown>;
  const differing = Object.entries(values)
    .filter(([name, value]) => !isEqual(value, old[name]))
    .map(([name]) => name);
  const companions = SENT_TOGETHER.filter((names) =>
    names.some((name) => differing.includes(name)),
  );
  return [...new Set(differing.concat(...companions))];
};

export const photoKeysOf = (values: object = {}): string[] | undefined =>
  (values as { photoKeys?: string[] }).photoKeys;

/** An edit's values, with the photos that others have added or removed since it saw `seen`. */
export const withOthersPhotos = <Values extends object>(
  values: Values,
  seen: string[] | undefined,
  latest: object | undefined,
): Values => {
  const [edited, current] = [values, latest].map(photoKeysOf);
  return edited && seen && current
    ? { ...values, photoKeys: mergePhotoKeys(edited, seen, current) }
    : values;
};

/** A form's values, with those that it left as they were `opened` brought up to the `latest`. */
export const withOthersEdits = <Values extends object>(
  typed: Values,
  opened: object | undefined,
  latest: object | undefined,
): Values => {
  if (!opened || !latest) return typed;
  const touched = changedNames(typed, opened);
  const untouched = Object.entries(latest).filter(
    ([name]) => name in typed && !touched.includes(name),
  );
  return {
    ...withOthersPhotos(typed, photoKeysOf(opened), latest),
    ...Object.fromEntries(untouched),
  };
};
