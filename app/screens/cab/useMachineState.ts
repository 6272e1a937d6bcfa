import { ACTIVITY_LABELS } from "@fencerow/core/labels/labels";
import type { Sample } from "@fencerow/core/records/sample";
import { machineField } from "@fencerow/core/telemetry/machineField";
import { isMachineOnline } from "@fencerow/core/telemetry/online";
import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { useMemo } from "react";
import { useFormat } from "../../hooks/useFormat";
import { useLiveLink, useLiveSample } from "../../hooks/useLive";
import { useNow } from "../../hooks/useNow";
import { useRecords } from "../../hooks/useRecords";

export interface MachineState {
  sample: Sample | null;
  online: boolean;
  /** False when the values are only the last known: the machine or this phone has gone quiet. */
  current: boolean;
  /** Spraying in Mill Pond */
  doing: string | null;
  /** 3 s ago */
  age: string | null;
  /** Of the field that it is in. */
  crop: string | null;
}

export const useMachineState = (machineId: string): MachineState => {
  const format = useFormat();
  const sample = useLiveSample(machineId);
  const linked = useLiveLink();
  const nowMs = useNow();
  const fields = useRecords("fields");
  const field = useMemo(
    () => sample && machineField(fields, sample),
    [fields, sample],
  );
  const online = isMachineOnline(sample?.ts ?? null, nowMs);
  const ageOf = (ts: string): string =>
    online
      ? `${Math.max(0, differenceInSeconds(nowMs, ts, { roundingMethod: "round" }))} s ago`
      : format.age(ts, nowMs);

  return {
    sample,
    online,
    current: online && linked,
    doing:
      sample &&
      `${ACTIVITY_LABELS[sample.activity]} ${field ? `in ${field.name}` : "outside the fields"}`,
    age: sample && ageOf(sample.ts),
    crop: field?.crop ?? null,
  };
};
