import { randomUUID } from "node:crypto";
import { selectListsReady } from "@fencerow/app/store/membership";
import { RECORD_KINDS } from "@fencerow/core/access/roles";
import { startTestServer } from "@fencerow/server/test/server";
import { loadValues, observationValues } from "@fencerow/server/test/values";
import { rollup } from "d3-array";
import { afterAll, describe, expect, test } from "vitest";
import { newLargeFarm } from "./support/largeFarm";
import { openAlert } from "./support/openAlert";
import { farmWithPhone, KILLED, phoneOf, type Phone } from "./support/phone";
import { createPhoneDisk } from "./support/phoneDisk";

const server = await startTestServer();
afterAll(server.close);

const restartOffline = async (phone: Phone) => {
  phone.setSignal(false);
  await phone.restart();
  await phone.farm().storage.idle();
};

const restartFrom = async (phone: Phone, stored: [string, string][]) => {
  const { storage } = phone.disk;
  await storage.remove(await storage.keys());
  for (const [key, value] of stored) await storage.set(key, value);
  await restartOffline(phone);
};

const countsBySeason = (phone: Phone) =>
  rollup(
    [
      ...phone.records("loads"),
      ...phone.records("observations"),
      ...phone.records("jobs"),
    ],
    (records) => records.length,
    ({ seasonId }) => seasonId,
  );

const partialYears = (phone: Phone) =>
  new Set(
    phone
      .state()
      .sync.partialSeasonIds.map(
        (id) => phone.farm().services.record("seasons", id)?.year,
      ),
  );

/** Seasons that lack records though the phone would total them. */
const silentGaps = (phone: Phone, whole: ReturnType<typeof countsBySeason>) => {
  const counts = countsBySeason(phone);
  const marked = new Set<string | null>(phone.state().sync.partialSeasonIds);
  return [...whole].filter(
    ([id, count]) => (counts.get(id) ?? 0) < count && !marked.has(id),
  );
};

const fillUp = ({ disk }: Phone) =>
  disk.storage.set("other", "x".repeat(disk.freeBytes() - "other".length));

describe("on a farm with 22,500 loads", async () => {
  const manager = await newLargeFarm(server);

  test("Android's 6 MB keeps the newest seasons whole, and a load saved when it is full", async () => {
    const phone = await phoneOf(server, manager);
    expect(phone.records("loads").length).toBeGreaterThanOrEqual(22_500);
    const whole = countsBySeason(phone);
    const id = randomUUID();
    for (const value of phone.disk.values.values())
      expect(value.length).toBeLessThan(300_000);

    await restartOffline(phone);
    await fillUp(phone);
    const result = await phone
      .writes()
      .save("loads", id, loadValues(phone.records("fields")[0]!.id, 9000));
    await restartOffline(phone);

    expect(result.ok).toBe(true);
    expect(phone.farm().services.record("loads", id)).toMatchObject({
      netKg: 9000,
    });
    expect(partialYears(phone)).toContain(2024);
    expect(partialYears(phone)).not.toContain(2026);
    expect(silentGaps(phone, whole)).toEqual([]);

    phone.setSignal(true);
    await phone.farm().pullDroppedSeasons();
    expect(partialYears(phone).size).toBe(0);
    expect(silentGaps(phone, whole)).toEqual([]);
  });

  test("a sync costs what changed, not what there is", async () => {
    const phone = await phoneOf(server, manager, {
      disk: createPhoneDisk(Infinity),
    });
    const costOf = async (work: () => Promise<void>) => {
      const [sent, written] = [phone.link.bytes, phone.disk.bytesWritten()];
      await work();
      return {
        sent: phone.link.bytes - sent,
        written: phone.disk.bytesWritten() - written,
      };
    };
    const firstSyncBytes = phone.link.bytes;
    await phone.restart();

    const quiet = await costOf(phone.sync);
    expect(quiet.sent / firstSyncBytes).toBeLessThan(0.005);
    expect(quiet.written).toBeLessThan(1000);

    const before = new Map(
      RECORD_KINDS.map((kind) => [kind, phone.records(kind)]),
    );
    await manager.ok("PATCH", `/loads/${phone.records("loads")[0]!.id}`, {
      ticket: "Corrected",
    });
    const oneEdit = await costOf(() => phone.farm().sync.pull(["loads"]));
    expect(oneEdit.written).toBeLessThan(150_000);
    expect(
      RECORD_KINDS.filter((kind) => phone.records(kind) !== before.get(kind)),
    ).toEqual(["loads"]);
  });
});

test("killed at any step of making room, the app never totals a season with a gap", async () => {
  const phone = await phoneOf(server, await newLargeFarm(server, 16));
  const whole = countsBySeason(phone);
  const values = loadValues(phone.records("fields")[0]!.id, 9000);
  await fillUp(phone);
  const stored = [...phone.disk.values];

  for (let steps = 1, result: unknown = KILLED; result === KILLED; steps++) {
    await restartFrom(phone, stored);
    phone.killAfterSteps(steps);
    result = await phone.unlessKilled(
      phone.writes().save("loads", randomUUID(), values),
    );

    await restartOffline(phone);
    expect(selectListsReady(phone.state(), RECORD_KINDS)).toBe(true);
    expect(silentGaps(phone, whole)).toEqual([]);
  }
  expect(phone.unsent()).toHaveLength(1);
  expect(partialYears(phone)).toEqual(new Set([2024]));
});

test("killed at any step of a pull that moves records between sheets, the app ends with each once", async () => {
  const manager = await newLargeFarm(server, 2);
  const phone = await phoneOf(server, manager);
  const stored = [...phone.disk.values];
  await server.context.pool.query(
    "update observations set note = id || repeat('n', 9000) where farm_id = $1",
    [manager.farm.id],
  );

  for (let steps = 1, result: unknown = KILLED; result === KILLED; steps++) {
    await restartFrom(phone, stored);
    phone.setSignal(true);
    phone.killAfterSteps(steps);
    result = await phone.unlessKilled(phone.sync());

    await phone.restart();
    await phone.sync();
    await restartOffline(phone);
    expect(
      phone.records("observations").map(({ note }) => note.length),
    ).toEqual(Array(45).fill(9036));
  }
});

test("waiting work takes all the room there is, and the save that doesn't fit says so", async () => {
  const { manager, field, phone } = await farmWithPhone(server, {
    disk: createPhoneDisk(60_000),
  });
  const values = observationValues(field.id, { note: "n".repeat(10_000) });
  phone.setSignal(false);
  const results = [];
  for (let count = 0; count < 6; count++) {
    results.push(
      await phone.writes().save("observations", randomUUID(), values),
    );
  }
  expect(results.map(({ ok }) => ok)).toEqual([
    true,
    true,
    true,
    true,
    true,
    false,
  ]);

  await fillUp(phone);
  await restartOffline(phone);
  phone.setSignal(true);
  await phone.sync();
  expect(await manager.list("observations")).toHaveLength(5);
  expect(phone.unsent()).toEqual([]);
});

test("notes that all grow long never make a value that Android can't read back", async () => {
  const manager = await newLargeFarm(server, 6);
  const phone = await phoneOf(server, manager);
  await server.context.pool.query(
    "update observations set note = id || repeat('ਕ', 9000) where farm_id = $1",
    [manager.farm.id],
  );
  await phone.sync();
  await restartOffline(phone);
  expect(phone.records("observations").map(({ note }) => note.length)).toEqual(
    Array(135).fill(9036),
  );
});

test.each([
  ["a sheet is damaged", "loads/sheet/1", "{not json"],
  [
    "the server was restored from a backup",
    "loads/bookmark",
    '{"cursor":"1.1","whole":true}',
  ],
])("a list is pulled afresh when %s", async (_, keyEnd, value) => {
  const { manager, field, phone } = await farmWithPhone(server);
  const gone = await manager.create("loads", loadValues(field.id, 1000));
  await manager.create("loads", loadValues(field.id, 2000));
  await phone.sync();
  await manager.ok("DELETE", `/loads/${gone.id}`);

  await phone.disk.storage.set(
    [...phone.disk.values.keys()].find((key) => key.endsWith(keyEnd))!,
    value,
  );
  await phone.restart();
  await phone.sync();
  expect(phone.records("loads")).toMatchObject([{ netKg: 2000 }]);
  await restartOffline(phone);
  expect(phone.records("loads")).toMatchObject([{ netKg: 2000 }]);
});

const phoneWithTwoAlerts = async () => {
  const { manager, field, phone } = await farmWithPhone(server);
  const ids = [await openAlert(server, field), await openAlert(server, field)];
  await phone.sync();
  await manager.ok("PATCH", `/alerts/${ids[1]}`, { status: "dismissed" });
  await phone.sync();
  return { phone, ids };
};

test("the farm opens with its open alerts, and the closed ones follow", async () => {
  const { phone, ids } = await phoneWithTwoAlerts();
  phone.setSignal(false);
  await phone.restart();
  expect(phone.records("alerts")).toMatchObject([{ id: ids[0] }]);
  expect(selectListsReady(phone.state(), ["alerts"])).toBe(false);

  await phone.sync();
  expect(phone.records("alerts")).toMatchObject([
    { id: ids[0], status: "open" },
    { id: ids[1], status: "dismissed" },
  ]);
  expect(selectListsReady(phone.state(), ["alerts"])).toBe(true);
});

test("a withdrawn alert doesn't outlive a damaged list", async () => {
  const { phone, ids } = await phoneWithTwoAlerts();
  await server.context.pool.query("delete from alerts where id = $1", [ids[0]]);
  await phone.disk.storage.set(
    [...phone.disk.values.keys()].find((key) =>
      key.endsWith("alerts/sheet/1"),
    )!,
    "{not json",
  );
  await phone.restart();
  await phone.sync();
  expect(phone.records("alerts")).toMatchObject([{ id: ids[1] }]);
});
