import { extent } from "d3-array";
import type { z } from "zod";
import { instantSchema, reference } from "../records/common";
import { jobSchema, type StrayCut } from "../records/job";
import type { Load } from "../records/load";
import { HOUR_MS } from "../units/dates";

export const monitorTotalSchema = jobSchema.pick({ monitorTotalT: true });

const pastHarvestShape = monitorTotalSchema.extend({
  machineId: reference("Choose the combine.").nullable(),
  at: instantSchema,
  until: instantSchema,
});
export type PastHarvest = z.infer<typeof pastHarvestShape>;

/** A finished job with neither readings nor a total would only withhold the field's deviation. */
export const pastHarvestSchema = ({
  hasReadings,
}: {
  hasReadings: boolean;
}): typeof pastHarvestShape =>
  pastHarvestShape.extend({
    monitorTotalT: monitorTotalSchema.shape.monitorTotalT.refine(
      (total) => hasReadings || total !== null,
      "Enter the monitor's total.",
    ),
  });

/** The times to suggest for a harvest job that nobody started: the combine's own, else those of the loads. */
export const likelyCuttingTime = (
  stray: StrayCut | undefined,
  loads: readonly Load[],
  nowMs: number,
): Pick<PastHarvest, "at" | "until"> => {
  if (stray) {
    // A reading at the very moment that a job starts is not the job's.
    return {
      at: new Date(Date.parse(stray.from) - 1).toISOString(),
      until: stray.to,
    };
  }
  const [first = nowMs, last = nowMs] = extent(loads, ({ ts }) =>
    Date.parse(ts),
  );
  return {
    at: new Date(Math.min(first, last - HOUR_MS)).toISOString(),
    until: new Date(last).toISOString(),
  };
};
