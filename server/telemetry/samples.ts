import type { Sample, SampleInput } from "@fencerow/core/records/sample";
import { sql } from "kysely";
import type { Db } from "../database/tables";

/** Both ends are included, and either may be infinite. */
export interface Period {
  fromMs: number;
  toMs: number;
}

/** As PostgreSQL takes it, which knows infinity. */
export const timestampOf = (ms: number): string =>
  Number.isFinite(ms) ? new Date(ms).toISOString() : String(ms);

/** A sample is unique on its machine and time, so they are its id. */
export const sampleOf = (machineId: string, input: SampleInput): Sample => ({
  id: `${machineId}:${Date.parse(input.ts)}`,
  machineId,
  ...input,
});

export const newestSamples = async (
  db: Db,
  machineIds: string[],
): Promise<Map<string, { sample: Sample; receivedAt: string }>> => {
  const rows = await db
    .selectFrom("machines")
    .crossJoinLateral(({ selectFrom }) =>
      selectFrom("samples")
        .selectAll()
        .whereRef("machineId", "=", "machines.id")
        .orderBy("ts", "desc")
        .limit(1)
        .as("newest"),
    )
    .selectAll("newest")
    .where(sql<boolean>`machines.id = any(${machineIds})`)
    .execute();
  return new Map(
    rows.map(({ machineId, receivedAt, ...input }) => [
      machineId,
      { sample: sampleOf(machineId, input), receivedAt },
    ]),
  );
};
