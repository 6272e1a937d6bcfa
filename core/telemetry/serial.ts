import type { Refusal } from "../api/envelopes";
import { fieldRefusal } from "../api/invalid";
import { nameKey } from "../records/common";
import type { Machine } from "../records/machine";

/** One device sits in one machine. `others` may hold the machine itself and deleted ones. */
export const serialRefusal = (
  { id, deviceSerial }: Pick<Machine, "id" | "deviceSerial">,
  others: readonly Pick<
    Machine,
    "id" | "name" | "deviceSerial" | "deletedAt"
  >[],
): Refusal | null => {
  const holder =
    deviceSerial &&
    others.find(
      (other) =>
        other.id !== id &&
        !other.deletedAt &&
        nameKey(other.deviceSerial ?? "") === nameKey(deviceSerial),
    );
  if (!holder) return null;
  return fieldRefusal(
    "serial_taken",
    "deviceSerial",
    `That device is already in ${holder.name}.`,
  );
};
