import { sort } from "d3-array";

/**
 * A key that sorts names as people read them: without case or accents, and "Field 2" before "Field 10".
 * Intl.Collator would cross into Java for every comparison on Android.
 */
export const nameOrder = (name: string): string =>
  (/^[ -~]*$/.test(name)
    ? name
    : name.normalize("NFD").replace(/[\u0300-\u036f]/g, "")
  )
    .toLowerCase()
    .replace(/\d+/g, (digits) => digits.padStart(12, "0"));

export const sortByName = <Item extends { name: string }>(
  items: readonly Item[],
): Item[] => sort(items, ({ name }) => nameOrder(name));
