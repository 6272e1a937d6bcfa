import { randomUUID } from "node:crypto";
import { startTestServer } from "@fencerow/server/test/server";
import {
  binValues,
  fieldValues,
  loadValues,
} from "@fencerow/server/test/values";
import { afterAll, expect, test } from "vitest";
import { farmWithPhone } from "./support/phone";

const server = await startTestServer();
afterAll(server.close);

const OVERFULL = { ok: false, refusal: { code: "bin_over_capacity" } };

/** A 10 t bin that holds 9 t, which the phone has not heard of yet. */
const withNearlyFullBin = async () => {
  const farm = await farmWithPhone(server);
  const { id: binId } = await farm.manager.create("bins", binValues());
  await farm.phone.sync();
  await farm.manager.create(
    "loads",
    loadValues(farm.field.id, 9000, { binId }),
  );
  return {
    ...farm,
    binId,
    twoTonnes: loadValues(farm.field.id, 2000, { binId }),
  };
};

test("with no signal, the rules count waiting records", async () => {
  const { field, phone } = await farmWithPhone(server);
  const { save, remove } = phone.writes();
  const binId = randomUUID();
  phone.setSignal(false);
  await save("bins", binId, binValues({ name: "North" }));
  await save("loads", randomUUID(), loadValues(field.id, 9000, { binId }));

  expect(
    await save("loads", randomUUID(), loadValues(field.id, 2000, { binId })),
  ).toMatchObject(OVERFULL);
  expect(
    await save("bins", randomUUID(), binValues({ name: " north" })),
  ).toMatchObject({ refusal: { code: "name_taken" } });
  expect(await remove("bins", binId)).toMatchObject({
    refusal: { code: "bin_not_empty" },
  });
  expect(
    await save("loads", randomUUID(), loadValues(field.id, 1000, { binId })),
  ).toEqual({ ok: true, sent: false });
  expect(phone.records("bins")).toMatchObject([{ currentT: 10 }]);
});

test("the server's refusal goes to the open form and leaves the queue", async () => {
  const { phone, twoTonnes } = await withNearlyFullBin();
  expect(
    await phone.writes().save("loads", randomUUID(), twoTonnes),
  ).toMatchObject(OVERFULL);
  expect(phone.unsent()).toEqual([]);
});

test("a refusal that comes after the form has closed keeps the values, and other work goes on", async () => {
  const { manager, field, phone, twoTonnes } = await withNearlyFullBin();
  const closedForm = phone.farm().outbox.writesFor(() => false);
  await closedForm.save("loads", randomUUID(), twoTonnes);
  await closedForm.save("loads", randomUUID(), loadValues(field.id, 500));
  await phone.restart();
  await phone.sync();

  expect(phone.unsent()).toMatchObject([
    { values: twoTonnes, refusal: OVERFULL.refusal },
  ]);
  expect(await manager.list("loads")).toMatchObject([
    { netKg: 9000 },
    { netKg: 500 },
  ]);
  expect(phone.records("loads")).toHaveLength(2);
});

test("a slow server's refusal becomes a draft once the form has said Saved", async () => {
  const { phone, twoTonnes } = await withNearlyFullBin();
  let letThrough = () => {};
  const gate = new Promise<null>(
    (resolve) => (letThrough = () => resolve(null)),
  );
  phone.link.plan = () => gate;
  expect(await phone.writes().save("loads", randomUUID(), twoTonnes)).toEqual({
    ok: true,
    sent: false,
  });

  letThrough();
  await phone.sync();
  expect(phone.unsent()).toMatchObject([{ refusal: OVERFULL.refusal }]);
});

test("what depends on a refused draft is held, and follows when that is saved again", async () => {
  const { manager, phone } = await farmWithPhone(server);
  const fieldId = randomUUID();
  phone.setSignal(false);
  await manager.create("fields", fieldValues({ name: "Mill Pond" }));
  await phone
    .writes()
    .save("fields", fieldId, fieldValues({ name: "Mill Pond" }));
  await phone.writes().save("loads", randomUUID(), loadValues(fieldId, 9000));
  await phone
    .writes()
    .save("fields", fieldId, { crop: "Oats", cropChange: "correction" });
  phone.setSignal(true);
  await phone.sync();
  expect(phone.unsent().map(({ refusal }) => refusal?.code)).toEqual([
    "name_taken",
    undefined,
    undefined,
  ]);

  await phone.writes().save("fields", fieldId, { name: "Mill Pond East" });
  await phone.sync();
  expect(phone.unsent()).toEqual([]);
  expect(await manager.ok("GET", `/fields/${fieldId}`)).toMatchObject({
    name: "Mill Pond East",
    crop: "Oats",
  });
  expect(await manager.list("loads")).toMatchObject([{ fieldId }]);
});

test("a draft corrected with no signal follows the new bin that it was moved to", async () => {
  const { manager, phone, twoTonnes } = await withNearlyFullBin();
  const [loadId, binId] = [randomUUID(), randomUUID()];
  await phone
    .farm()
    .outbox.writesFor(() => false)
    .save("loads", loadId, twoTonnes);
  await phone.sync();

  phone.setSignal(false);
  await phone.writes().save("bins", binId, binValues());
  await phone.writes().save("loads", loadId, { binId });
  expect(phone.farm().services.record("bins", binId)?.currentT).toBe(2);

  phone.setSignal(true);
  await phone.restart();
  await phone.sync();
  expect(phone.unsent()).toEqual([]);
  expect(await manager.ok("GET", `/bins/${binId}`)).toMatchObject({
    currentT: 2,
  });
});

test("a refused new name doesn't stop the bin being emptied", async () => {
  const { manager, phone, binId } = await withNearlyFullBin();
  await manager.create("bins", binValues({ name: "South" }));
  await phone
    .farm()
    .outbox.writesFor(() => false)
    .save("bins", binId, { name: "South" });
  await phone.sync();
  await phone
    .writes()
    .save("bins", binId, { emptiedAt: server.clock.now().toISOString() });
  await phone.sync();

  expect(await manager.ok("GET", `/bins/${binId}`)).toMatchObject({
    currentT: 0,
  });
  expect(phone.unsent()).toMatchObject([{ refusal: { code: "name_taken" } }]);
});

test("a refused start holds the job's completion, and both go when it is tried again", async () => {
  const { manager, field, phone } = await farmWithPhone(server);
  const { id: machineId } = await manager.create("machines", {
    name: "Sprayer",
  });
  const jobValues = {
    type: "spraying",
    fieldId: field.id,
    machineId,
    scheduledFor: "2026-06-01",
  };
  const [ours, theirs] = [
    await manager.create("jobs", jobValues),
    await manager.create("jobs", jobValues),
  ];
  const start = { status: "in_progress", manual: true } as const;
  await phone.sync();
  phone.setSignal(false);
  await manager.ok("POST", `/jobs/${theirs.id}/status`, start);
  await phone.writes().changeJobStatus(ours.id, start);
  await phone.writes().changeJobStatus(ours.id, { status: "done" });
  phone.setSignal(true);
  await phone.sync();
  expect(phone.unsent().map(({ refusal }) => refusal?.code)).toEqual([
    "machine_busy",
    undefined,
  ]);
  expect(phone.farm().services.record("jobs", ours.id)?.status).toBe("planned");

  await manager.ok("DELETE", `/jobs/${theirs.id}`);
  await phone.farm().outbox.retry(phone.unsent()[0]!);
  expect(await manager.list("jobs")).toMatchObject([{ status: "done" }]);
});
