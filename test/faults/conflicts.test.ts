import { randomUUID } from "node:crypto";
import { startingValues } from "@fencerow/app/services/outbox/inputs";
import { refusedDraftOf } from "@fencerow/app/services/outbox/ordering";
import { DAY_MS, MINUTE_MS } from "@fencerow/core/units/dates";
import { jobValues } from "@fencerow/server/test/machines";
import { startTestServer } from "@fencerow/server/test/server";
import { loadValues, observationValues } from "@fencerow/server/test/values";
import { afterAll, expect, test } from "vitest";
import { farmWithPhone, phoneOf } from "./support/phone";

const server = await startTestServer();
afterAll(server.close);

test.each([0, DAY_MS, -DAY_MS])(
  "an edit at 10:05 outlasts one made offline at 10:00 and sent at 10:10, with the clock %i ms out",
  async (clockErrorMs) => {
    const { manager, field, phone } = await farmWithPhone(server, {
      clockErrorMs,
    });
    const other = await phoneOf(server, manager, {
      clockErrorMs: -clockErrorMs,
    });
    phone.setSignal(false);
    await phone.restart();
    await phone.writes().save("fields", field.id, { name: "At 10:00" });
    server.clock.advance(5 * MINUTE_MS);
    await other.writes().save("fields", field.id, { name: "At 10:05" });
    await other.sync();
    server.clock.advance(5 * MINUTE_MS);
    phone.setSignal(true);
    await phone.sync();

    expect(await manager.list("fields")).toMatchObject([{ name: "At 10:05" }]);
    expect(phone.records("fields")).toMatchObject([{ name: "At 10:05" }]);
  },
);

test("a deleted record stays deleted, and the edit is kept as a draft", async () => {
  const { manager, field, phone } = await farmWithPhone(server);
  const { id } = await manager.create("loads", loadValues(field.id, 9000));
  await phone.sync();
  phone.setSignal(false);
  await manager.ok("DELETE", `/loads/${id}`);
  await phone.writes().save("loads", id, { ticket: "A17" });
  phone.setSignal(true);
  await phone.sync();

  expect(await manager.list("loads")).toEqual([]);
  expect(phone.records("loads")).toEqual([]);
  expect(phone.unsent()).toMatchObject([{ refusal: { code: "deleted" } }]);
});

test("a photo added with no signal stays beside a teammate's later note", async () => {
  const { manager, field, phone } = await farmWithPhone(server);
  const { id } = await manager.create(
    "observations",
    observationValues(field.id),
  );
  await phone.sync();
  phone.link.plan = (method) => (method === "GET" ? null : "lost request");
  const photoKeys = [await phone.takePhoto()];
  await phone.writes().save("observations", id, { photoKeys });
  server.clock.advance(5 * MINUTE_MS);
  await manager.ok("PATCH", `/observations/${id}`, { note: "Spray it" });
  await phone.sync();
  const both = [{ photoKeys, note: "Spray it" }];
  expect(phone.records("observations")).toMatchObject(both);

  phone.link.plan = () => null;
  await phone.sync();
  expect(await manager.list("observations")).toMatchObject(both);
});

/** With no signal, one phone adds a photo, and later another adds one and takes off `removed` old ones. The later is sent first. */
const addPhotosOnTwoPhones = async (count: number, removed: number) => {
  const { manager, field, phone } = await farmWithPhone(server);
  const old = Array.from({ length: count }, () => randomUUID());
  const { id } = await manager.create(
    "observations",
    observationValues(field.id, { photoKeys: old }),
  );
  const other = await phoneOf(server, manager);
  const added = [];
  for (const [each, kept] of [
    [phone, old],
    [other, old.slice(removed)],
  ] as const) {
    await each.sync();
    each.setSignal(false);
    const key = await each.takePhoto();
    await each.writes().save("observations", id, { photoKeys: [...kept, key] });
    added.unshift(key);
    server.clock.advance(MINUTE_MS);
  }
  for (const each of [other, phone]) {
    each.setSignal(true);
    await each.sync();
  }
  return { manager, phone, photoKeys: [...old.slice(removed), ...added] };
};

test("photos added to one observation on two phones both stay, and a removed one stays removed", async () => {
  const { manager, phone, photoKeys } = await addPhotosOnTwoPhones(2, 1);
  expect(await manager.list("observations")).toMatchObject([{ photoKeys }]);
  expect(phone.records("observations")).toMatchObject([{ photoKeys }]);
});

test("when two phones' photos come to eleven, the refused draft reopens with them all", async () => {
  const { phone, photoKeys } = await addPhotosOnTwoPhones(9, 0);
  const [record] = phone.records("observations");
  const draft = refusedDraftOf(phone.unsent(), record.id);
  expect(draft?.refused.refusal?.message).toContain("10 photos at most");
  expect(startingValues("observations", record, draft)).toMatchObject({
    photoKeys,
  });
});

test("a harvest started with no signal stays in its season, though the field has moved on by the time it is sent", async () => {
  const { manager, field, phone } = await farmWithPhone(server);
  const { id } = await manager.create("jobs", jobValues(field.id));
  await phone.sync();
  phone.setSignal(false);
  await phone.writes().changeJobStatus(id, { status: "in_progress" });
  await manager.ok("PATCH", `/fields/${field.id}`, { seasonYear: 2027 });
  phone.setSignal(true);
  await phone.sync();
  expect(await manager.list("jobs")).toMatchObject([
    { status: "in_progress", seasonId: field.seasonId },
  ]);
});
