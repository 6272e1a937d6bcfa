import { inUseRefusal } from "@fencerow/core/jobs/runningTimes";
import { jobSchema, statusRequestSchema } from "@fencerow/core/records/job";
import type { Area } from "../area";
import { enforce } from "../http/refusals";
import { idParams } from "../http/schemas";
import { runWrite, type Write } from "../records/write";
import { serveRecords } from "../records/writeRoutes";
import { jobs } from "./jobs";
import { moveJob } from "./moveJob";

const refuseWhileInUse =
  (noun: "field" | "machine") =>
  async ({ db }: Write, { id }: { id: string }) => {
    const itsJobs = await db
      .selectFrom("jobs")
      .select(["type", "status"])
      .where(`${noun}Id`, "=", id)
      .execute();
    enforce(inUseRefusal(noun, itsJobs));
  };

export const jobsArea: Area = {
  hooks: {
    fields: { deleting: refuseWhileInUse("field") },
    machines: { deleting: refuseWhileInUse("machine") },
  },
  routes: (api) => {
    serveRecords(api, jobs);

    api.post(
      "/jobs/:id/status",
      {
        config: { permission: "jobs.move" },
        schema: {
          summary: "Start, pause, resume, complete or cancel a job",
          params: idParams,
          body: statusRequestSchema,
          response: { 200: jobSchema },
        },
      },
      (request, reply) =>
        runWrite(request, reply, (write) =>
          moveJob(write, request.params.id, request.body),
        ),
    );
  },
};
