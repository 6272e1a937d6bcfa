import { randomUUID } from "node:crypto";
import { afterAll, expect, test } from "vitest";
import { jobValues, moveJob, startJob } from "../test/machines";
import { startTestServer } from "../test/server";
import { fieldValues, loadValues, observationValues } from "../test/values";

const server = await startTestServer();
afterAll(server.close);
const { manager, operator, scout } = await server.newTeam();

const timelineOf = async ({ id }, user = manager) =>
  (await user.ok("GET", `/fields/${id}/timeline`)).items;

test("completing a job adds its event, in date order among the others", async () => {
  const field = await manager.create("fields", fieldValues());
  const load = await manager.create(
    "loads",
    loadValues(field.id, 9000, { ts: "2025-09-03T12:00:00Z" }),
  );
  const seen = await scout.create(
    "observations",
    observationValues(field.id, { createdAt: "2025-07-01T12:00:00Z" }),
  );
  const job = await startJob(
    manager,
    jobValues(field.id),
    "2025-09-02T12:00:00Z",
  );
  const refIds = async (user?) =>
    (await timelineOf(field, user)).map(({ refId }) => refId);
  expect(await refIds()).toEqual([load.id, seen.id]);

  await moveJob(manager, job, "done", "2025-09-02T18:00:00Z");
  expect(await refIds(scout)).toEqual([load.id, job.id, seen.id]);
  expect(await refIds(operator)).toEqual([load.id, seen.id]);
});

test("a load sent four times is one event, without its weight, until it is deleted", async () => {
  const field = await manager.create("fields", fieldValues());
  const key = { "idempotency-key": randomUUID() };
  for (let i = 0; i < 4; i++)
    await manager.ok("POST", "/loads", loadValues(field.id, 9000), key);

  const [event, ...rest] = await timelineOf(field, scout);
  expect(rest).toEqual([]);
  expect(Object.keys(event)).toEqual(["id", "fieldId", "kind", "refId", "ts"]);
  await manager.ok("DELETE", `/loads/${event.refId}`);
  expect(await timelineOf(field)).toEqual([]);
});
