import { afterAll, expect, test } from "vitest";
import { jobValues, moveJob, newMachine, sampleValues } from "../test/machines";
import { startTestServer } from "../test/server";
import { fieldValues } from "../test/values";

const server = await startTestServer();
afterAll(server.close);

const newFarm = async () => {
  const team = await server.newTeam();
  const field = await team.manager.create(
    "fields",
    fieldValues({ name: "Mill Pond" }),
  );
  const machine = await newMachine(server.url, team.manager);
  const values = jobValues(field.id, {
    type: "spraying",
    machineId: machine.id,
    operatorId: team.operator.member.id,
  });
  const plan = (changes = {}) =>
    team.manager.create("jobs", { ...values, ...changes });
  return { ...team, field, machine, values, plan };
};

const start = (client, job, request = {}, headers = {}) =>
  client.post(
    `/jobs/${job.id}/status`,
    { status: "in_progress", ...request },
    headers,
  );

test("an offline machine needs a manual start, and an online one doesn't", async () => {
  const { operator, machine, plan } = await newFarm();
  const job = await plan();
  expect(await start(operator, job)).toMatchObject({
    status: 409,
    body: { code: "machine_offline" },
  });
  await machine.send([sampleValues()]);
  expect((await start(operator, job)).body).toMatchObject({
    status: "in_progress",
    statusChanges: [{ status: "in_progress", manual: false }],
  });
});

test("of several starts at once on one machine one wins, and the rest name it", async () => {
  const { operator, plan } = await newFarm();
  const planned = await Promise.all([plan(), plan(), plan()]);
  const replies = await Promise.all(
    planned.map((job) => start(operator, job, { manual: true })),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  expect(replies.find(({ status }) => status === 409).body.message).toContain(
    "spraying job in Mill Pond",
  );
});

test("the database itself refuses a second running job", async () => {
  const { machine, plan } = await newFarm();
  await Promise.all([plan(), plan()]);
  await expect(
    server.db
      .updateTable("jobs")
      .set({ status: "in_progress" })
      .where("machineId", "=", machine.id)
      .execute(),
  ).rejects.toThrow("one_running_job");
});

test("a repeated status request changes the job once", async () => {
  const { operator, plan } = await newFarm();
  const job = await plan();
  const send = () =>
    start(operator, job, { manual: true }, { "idempotency-key": job.id });
  await send();
  expect(await send()).toMatchObject({
    status: 200,
    body: { statusChanges: [{ status: "in_progress" }] },
  });
});

test("running times can't be made to overlap by back-dating or by changing the machine", async () => {
  const { manager, machine, plan } = await newFarm();
  const past = (from, to) => ({
    manual: true,
    at: `2026-06-01T${from}:00:00Z`,
    until: `2026-06-01T${to}:00:00Z`,
  });
  expect((await start(manager, await plan(), past(10, 12))).body.status).toBe(
    "done",
  );
  expect((await start(manager, await plan(), past(11, 13))).body.code).toBe(
    "times_overlap",
  );

  const byHand = await plan({ machineId: null });
  await start(manager, byHand, past(11, 13));
  expect(
    (await manager.patch(`/jobs/${byHand.id}`, { machineId: machine.id })).body
      .code,
  ).toBe("times_overlap");
});

test("a job takes the field's season when it starts, and keeps it", async () => {
  const { manager, field, plan } = await newFarm();
  const job = await plan();
  expect(job.seasonId).toBeNull();
  const { seasonId } = await manager.ok("PATCH", `/fields/${field.id}`, {
    seasonYear: 2027,
  });
  await moveJob(manager, job, "in_progress");
  await manager.ok("PATCH", `/fields/${field.id}`, { seasonYear: 2028 });
  const edit = (values) => manager.ok("PATCH", `/jobs/${job.id}`, values);
  expect(await edit({ product: "Fungicide", seasonId: null })).toMatchObject({
    seasonId,
  });
  expect(await edit({ seasonId: field.seasonId })).toMatchObject({
    seasonId: field.seasonId,
  });
});

test("a total typed on a job that nobody started stays in its season", async () => {
  const { manager, field, plan } = await newFarm();
  await plan({ type: "harvest", monitorTotalT: 800 });
  await manager.ok("PATCH", `/fields/${field.id}`, { seasonYear: 2027 });
  const machineT = async (year) =>
    (await manager.ok("GET", `/yield?season=${year}`)).items[0].machineT;
  expect([await machineT(2026), await machineT(2027)]).toEqual([800, null]);
});

test("an edit can't set the status or what the server derives", async () => {
  const { manager, plan } = await newFarm();
  const job = await plan({ status: "done" });
  expect(
    await manager.ok("PATCH", `/jobs/${job.id}`, {
      status: "done",
      coveredHa: 9,
    }),
  ).toMatchObject({
    status: "planned",
    coveredHa: 0,
  });
});

test("a job links only to its own farm's field, machine and drivers", async () => {
  const { manager, scout, values } = await newFarm();
  const { values: foreign } = await newFarm();
  for (const link of ["fieldId", "machineId", "operatorId"]) {
    expect(
      (await manager.post("/jobs", { ...values, [link]: foreign[link] }))
        .status,
    ).toBe(404);
  }
  expect(
    (await manager.post("/jobs", { ...values, operatorId: scout.member.id }))
      .status,
  ).toBe(400);
});

test("an operator sees and moves only their own jobs, and loses a reassigned one with its machine", async () => {
  const { manager, operator, scout, machine, plan } = await newFarm();
  const [own, other] = [await plan(), await plan({ operatorId: null })];
  await newMachine(server.url, manager);
  const jobs = await operator.ok("GET", "/jobs");
  const machines = await operator.ok("GET", "/machines");
  expect([jobs.items, machines.items]).toMatchObject([
    [{ id: own.id }],
    [{ id: machine.id }],
  ]);
  expect((await start(operator, other, { manual: true })).status).toBe(404);
  expect((await start(scout, own, { manual: true })).status).toBe(403);

  await manager.ok("PATCH", `/jobs/${own.id}`, {
    operatorId: manager.member.id,
  });
  expect(
    (await operator.ok("GET", `/jobs?since=${jobs.cursor}`)).removed,
  ).toEqual([own.id]);
  expect(
    (await operator.ok("GET", `/machines?since=${machines.cursor}`)).removed,
  ).toEqual([machine.id]);
});

test("a field or machine can't be deleted while a job runs on it", async () => {
  const { manager, field, machine, plan } = await newFarm();
  const job = await moveJob(manager, await plan(), "in_progress");
  const deleteBoth = async () => [
    (await manager.delete(`/fields/${field.id}`)).status,
    (await manager.delete(`/machines/${machine.id}`)).status,
  ];
  expect(await deleteBoth()).toEqual([409, 409]);
  await moveJob(manager, job, "done");
  expect(await deleteBoth()).toEqual([204, 204]);
});

test("two machines share neither a name nor a device", async () => {
  const manager = await server.newManager();
  await manager.create("machines", { name: "Sprayer", deviceSerial: "AB-1" });
  expect(
    (await manager.post("/machines", { name: "sprayer " })).body.code,
  ).toBe("name_taken");
  expect(
    (await manager.post("/machines", { name: "Combine", deviceSerial: "ab-1" }))
      .body.code,
  ).toBe("serial_taken");
});
