import { nameKey } from "./common";

/** Hands out names that differ from these and from each other, by numbering a repeat: "Home (2)". */
export const createNamer = (
  existing: readonly string[] = [],
): ((wanted: string) => string) => {
  const taken = new Set(existing.map(nameKey));
  const repeats = new Map<string, number>();
  return (wanted) => {
    let name = wanted;
    let repeat = repeats.get(wanted) ?? 1;
    while (taken.has(nameKey(name))) name = `${wanted} (${++repeat})`;
    repeats.set(wanted, repeat);
    taken.add(nameKey(name));
    return name;
  };
};
