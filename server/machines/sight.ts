import type { Sample } from "@fencerow/core/records/sample";
import type { Reader } from "../records/source";

export interface MachineSight {
  sees: (machineId: string) => boolean;
  mask: (sample: Sample) => Sample;
}

/** An operator's machines are those of their unfinished jobs, without the rate while one runs someone else's. */
export const machineSight = async ({
  db,
  member,
}: Reader): Promise<MachineSight> => {
  if (member.role !== "operator") {
    return { sees: () => member.role === "manager", mask: (sample) => sample };
  }
  const own = await db
    .selectFrom("jobs")
    .select(({ exists, selectFrom }) => [
      "machineId",
      exists(
        selectFrom("jobs as running")
          .select("id")
          .whereRef("running.machineId", "=", "jobs.machineId")
          .where("running.status", "=", "in_progress")
          .where("running.operatorId", "is distinct from", member.id),
      ).as("lent"),
    ])
    .where("operatorId", "=", member.id)
    .where("status", "not in", ["done", "cancelled"])
    .execute();
  const lent = new Map(own.map((job) => [job.machineId, job.lent]));
  return {
    sees: (machineId) => lent.has(machineId),
    mask: (sample) =>
      lent.get(sample.machineId)
        ? { ...sample, appliedRate: null, rateUnit: null }
        : sample,
  };
};
