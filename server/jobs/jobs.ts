import { can, canSeeJob } from "@fencerow/core/access/roles";
import {
  machineClash,
  type MachineUse,
} from "@fencerow/core/jobs/runningTimes";
import { idSchema } from "@fencerow/core/records/common";
import {
  type Job,
  jobInputSchema,
  jobSchema,
  jobStatusSchema,
  jobTypeSchema,
} from "@fencerow/core/records/job";
import type { Member } from "@fencerow/core/records/member";
import { followJobChange } from "../coverage/hooks";
import type { Db } from "../database/tables";
import { members } from "../farms/members";
import { seasonOfRecord } from "../fields/seasonOfRecord";
import { enforce, invalid } from "../http/refusals";
import { machines } from "../machines/machines";
import { type DeletableSource, requireRecord } from "../records/source";
import { touchRecords } from "../records/touch";

/** A harvest job's rates and tonnes are yield. */
export const seesRates = ({ role }: Member, { type }: Job): boolean =>
  type !== "harvest" || can(role, "harvest.read");

const NO_YIELD = {
  targetRate: null,
  monitorTotalT: null,
  meanRate: null,
  meanRateUnit: null,
  machineT: null,
  machineBu: null,
} satisfies Partial<Job>;

export const machineUse = async (
  db: Db,
  machineId: string | null,
): Promise<MachineUse> => {
  const started = await db
    .selectFrom("jobs")
    .innerJoin("fields", "fields.id", "jobs.fieldId")
    .select([
      "jobs.id",
      "type",
      "fieldId",
      "machineId",
      "status",
      "statusChanges",
      "name",
    ])
    .where("machineId", "=", machineId)
    .where("startedAt", "is not", null)
    .execute();
  return {
    jobs: started,
    fieldName: (id) => started.find(({ fieldId }) => fieldId === id)?.name,
  };
};

/** An operator sees a machine through their jobs, so its listing changes with them. */
export const relistMachines = (
  db: Db,
  ...ids: (string | null | undefined)[]
): Promise<void> =>
  touchRecords(
    db,
    "machines",
    ids.filter((id) => id != null),
  );

export const jobs: DeletableSource<"jobs"> = {
  kind: "jobs",
  noun: "job",
  permission: "jobs.edit",
  schema: jobSchema,
  input: jobInputSchema,
  filters: { status: jobStatusSchema, type: jobTypeSchema, fieldId: idSchema },

  read: async ({ db, member }, ids) => {
    const rows = await db
      .selectFrom("jobs")
      .selectAll()
      .where("id", "in", ids)
      .execute();
    return rows
      .filter((job) => canSeeJob(member, job))
      .map((job) => (seesRates(member, job) ? job : { ...job, ...NO_YIELD }));
  },

  save: async (write, { stamp, input, before }) => {
    const { db } = write;
    const { machineId, operatorId } = input;
    const seasonId = await seasonOfRecord(
      write,
      { ...input, seasonId: input.seasonId ?? before?.seasonId },
      before,
    );
    if (machineId) await requireRecord(write, machines, machineId, "machineId");
    if (operatorId && operatorId !== before?.operatorId) {
      const { role } = await requireRecord(
        write,
        members,
        operatorId,
        "operatorId",
      );
      if (!can(role, "jobs.move")) {
        throw invalid([
          { field: "operatorId", message: "Choose an operator or a manager." },
        ]);
      }
    }

    const hasWork = before?.startedAt || input.monitorTotalT;
    const row = {
      ...input,
      ...stamp,
      seasonId: input.seasonId || hasWork ? seasonId : null,
      keptWidthM: machineId === before?.machineId ? before.keptWidthM : null,
    };
    if (before) {
      enforce(
        machineClash({ ...before, ...row }, await machineUse(db, machineId)),
      );
      // Coverage counts the season's cut again if this is still one of its harvest jobs.
      await db
        .updateTable("jobs")
        .set({ ...row, seasonCutHa: null })
        .where("id", "=", row.id)
        .execute();
    } else {
      await db.insertInto("jobs").values(row).execute();
    }
    await relistMachines(db, machineId, before?.machineId);
  },

  remove: async ({ db }, job) => {
    await db.deleteFrom("jobs").where("id", "=", job.id).execute();
    await followJobChange(db, job);
    await relistMachines(db, job.machineId);
  },
};
