/** The `latest` list with one person's additions and removals, who made `edited` from `seen`. */
export const mergePhotoKeys = (
  edited: readonly string[],
  seen: readonly string[],
  latest: readonly string[],
): string[] => [
  ...new Set([
    ...latest.filter((key) => edited.includes(key) || !seen.includes(key)),
    ...edited.filter((key) => !seen.includes(key)),
  ]),
];
