import type { Refusal } from "../api/envelopes";
import { fieldRefusal } from "../api/invalid";
import { nameKey } from "./common";

interface Named {
  id: string;
  name: string;
  deletedAt: string | null;
}

/** `others` may hold the record itself and deleted ones, whose names are free. */
export const nameRefusal = (
  noun: "field" | "machine" | "bin",
  record: { id?: string; name: string },
  others: readonly Named[],
): Refusal | null => {
  const key = nameKey(record.name);
  const namesake = others.find(
    (other) =>
      other.id !== record.id && !other.deletedAt && nameKey(other.name) === key,
  );
  if (!namesake) return null;
  return fieldRefusal(
    "name_taken",
    "name",
    `There is already a ${noun} named ${namesake.name}.`,
  );
};
