import type { Refusal } from "@fencerow/core/api/envelopes";
import {
  binDeleteRefusal,
  capacityRefusal,
  overfillRefusal,
} from "@fencerow/core/bins/capacity";
import {
  inUseRefusal,
  machineClash,
  type MachineUse,
} from "@fencerow/core/jobs/runningTimes";
import type { RecordOf, WritableKind } from "@fencerow/core/records/kinds";
import { nameRefusal } from "@fencerow/core/records/uniqueName";
import { cropChangeRefusal } from "@fencerow/core/seasons/seasonChange";
import { serialRefusal } from "@fencerow/core/telemetry/serial";
import { fieldHistory, type Edit } from "../../store/overlay/derive";
import type { Overlay } from "../../store/overlay/overlay";

export const machineUse = (records: Overlay): MachineUse => ({
  jobs: records.all("jobs"),
  fieldName: (id) => records.get("fields", id)?.name,
});

/** `records` is the farm before the edit, and `after` the record as the edit would leave it. */
export const EDIT_RULES: {
  [K in WritableKind]?: (
    records: Overlay,
    after: RecordOf[K],
    edit: Edit<K>,
  ) => Refusal | null;
} = {
  fields: (records, field, edit) =>
    nameRefusal("field", field, records.all("fields")) ??
    cropChangeRefusal(edit.input, fieldHistory(records, edit)),

  machines: (records, machine) =>
    nameRefusal("machine", machine, records.all("machines")) ??
    serialRefusal(machine, records.all("machines")),

  jobs: (records, job, { before }) =>
    job.machineId === before?.machineId
      ? null
      : machineClash(job, machineUse(records)),

  bins: (records, bin) =>
    nameRefusal("bin", bin, records.all("bins")) ?? capacityRefusal(bin),

  loads: (records, load, { before }) => {
    const bin = records.get("bins", load.binId);
    return bin ? overfillRefusal(bin, load, before) : null;
  },
};

export const removalRefusal = (
  records: Overlay,
  kind: WritableKind,
  id: string,
): Refusal | null => {
  if (kind === "fields" || kind === "machines") {
    return inUseRefusal(
      kind === "fields" ? "field" : "machine",
      records
        .all("jobs")
        .filter((job) => job.fieldId === id || job.machineId === id),
    );
  }
  const bin = kind === "bins" && records.get(kind, id);
  return bin ? binDeleteRefusal(bin) : null;
};
