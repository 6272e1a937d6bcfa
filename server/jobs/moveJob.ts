import { applyStatus, statusRefusal } from "@fencerow/core/jobs/status";
import type { Job, StatusRequest } from "@fencerow/core/records/job";
import { dismissHarvested } from "../alerts/dismissHarvested";
import { followJobChange } from "../coverage/hooks";
import { seasonOfRecord } from "../fields/seasonOfRecord";
import { enforce } from "../http/refusals";
import { machines } from "../machines/machines";
import { readRecords, requireRecord } from "../records/source";
import { notAfter, type Write } from "../records/write";
import { jobs, machineUse, relistMachines } from "./jobs";

export const moveJob = async (
  write: Write,
  id: string,
  request: StatusRequest,
): Promise<Job> => {
  const { db, now } = write;
  const job = await requireRecord(write, jobs, id);
  const [machine] = await readRecords(
    write,
    machines,
    job.machineId ? [job.machineId] : [],
  );
  const { at = now, until } = request;
  enforce(
    statusRefusal(
      job,
      { ...request, at },
      {
        ...(await machineUse(db, job.machineId)),
        nowMs: Date.parse(now),
        lastSeenAt: machine?.lastSeenAt ?? null,
      },
    ),
  );

  const moved = applyStatus(
    job,
    { ...request, at: notAfter(now, at), until: until && notAfter(now, until) },
    job.seasonId ??
      (await seasonOfRecord(write, { ...job, ...request }, request)),
  );
  const { status, statusChanges, seasonId, startedAt, completedAt } = moved;
  await db
    .updateTable("jobs")
    .set({
      status,
      statusChanges: JSON.stringify(statusChanges),
      seasonId,
      startedAt,
      completedAt,
    })
    .where("id", "=", id)
    .execute();
  await followJobChange(db, moved, job);
  if (job.type === "harvest" && startedAt !== job.startedAt)
    await dismissHarvested(write, moved);
  await relistMachines(db, job.machineId);
  return requireRecord(write, jobs, id);
};
