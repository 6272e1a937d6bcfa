import type { Change } from "@fencerow/app/services/outbox/change";
import { heldChanges } from "@fencerow/app/services/outbox/ordering";
import { RECORD_KINDS } from "@fencerow/core/access/roles";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@fencerow/core/units/dates";
import type { TestMember } from "@fencerow/server/test/accounts";
import { startTestServer } from "@fencerow/server/test/server";
import { fieldValues, observationValues } from "@fencerow/server/test/values";
import { randomLcg } from "d3-random";
import { afterAll, expect, test, vi } from "vitest";
import type { Fault } from "./support/faultyLink";
import { phoneOf, type Phone } from "./support/phone";
import { createPhoneDisk } from "./support/phoneDisk";
import {
  MARKED_IN,
  randomWork,
  type Deed,
  type MarkedKind,
} from "./support/randomWork";

const SEED = Number(process.env.SYNC_SEED ?? 1);
const OPERATIONS = 1000;
/** The second phone's storage fills part-way through, and the third's is full from its first sync. */
const PHONES = [
  { clockErrorMs: 0, disk: createPhoneDisk() },
  { clockErrorMs: 3 * DAY_MS, disk: createPhoneDisk(330_000) },
  { clockErrorMs: -5 * HOUR_MS, disk: createPhoneDisk(220_000) },
];
const FAULT_SHARES = new Map<Fault, number>([
  ["lost request", 0.03],
  ["lost reply", 0.04],
  ["repeat", 0.04],
  ["captive portal", 0.02],
  ["proxy 502", 0.01],
  [401, 0.003],
  [408, 0.01],
  [429, 0.02],
  [500, 0.03],
]);

const RULE_CODES = [
  "bin_over_capacity",
  "bin_not_empty",
  "job_running",
  "bad_status_move",
  "bad_time",
  "machine_busy",
  "times_overlap",
];

const server = await startTestServer();
afterAll(server.close);

const byId = <Item extends { id: string }>(items: readonly Item[]) =>
  Object.fromEntries(items.map((item) => [item.id, item]));

/** Three past seasons of 100 kB each. */
const addHistory = async (manager: TestMember) => {
  const { id } = await manager.create(
    "fields",
    fieldValues({ seasonYear: 2023 }),
  );
  for (const seasonYear of [2024, 2025, 2026]) {
    for (let count = 0; count < 10; count++) {
      const note = `${seasonYear} ${count} `.padEnd(10_000, ".");
      await manager.create("observations", observationValues(id, { note }));
    }
    await manager.ok("PATCH", `/fields/${id}`, { seasonYear });
  }
};

const isDraftOf = (deed: Deed) => (change: Change) =>
  change.id === deed.id &&
  (deed.action === "remove"
    ? change.action === "remove"
    : JSON.stringify(change).includes(`"${deed.mark}"`));

/** What is wrong with one record on the server, given all that was done to it. */
const faultsOf = (
  deeds: Deed[],
  record: Record<string, unknown> | undefined,
  drafts: Change[],
) => {
  const owed = deeds.filter(
    (deed) => deed.outcome === "saved" && !drafts.some(isDraftOf(deed)),
  );
  const possible = deeds.filter(({ outcome }) => outcome !== "refused");
  const isWrite = ({ action }: Deed) =>
    action === "create" || action === "edit";
  const isRemoval = ({ action }: Deed) => action === "remove";

  if (!record || record.deletedAt) {
    return owed.length > 0 && !possible.some(isRemoval) ? ["lost"] : [];
  }
  const mark = record[MARKED_IN[deeds[0]!.kind]];
  const winner = deeds.find((deed) => deed.mark === mark);
  const latest = owed.findLast(isWrite);
  const moves = (record.statusChanges ?? []) as { at: string }[];
  // The server trims a time that is a moment ahead of its own. Deeds are a minute apart.
  const timesMade = ({ mark }: Deed) =>
    moves.filter(
      ({ at }) => Math.abs(Date.parse(at) - Date.parse(mark)) < MINUTE_MS / 2,
    ).length;
  return [
    owed.some(isRemoval) && "back from deletion",
    winner?.outcome === "refused" && "refused, yet saved",
    latest &&
      deeds.indexOf(winner!) < deeds.indexOf(latest) &&
      "an earlier edit won",
    owed.some((deed) => deed.action === "status" && timesMade(deed) !== 1) &&
      "a status change was not made exactly once",
  ].filter(Boolean);
};

test(
  "three phones lose nothing and agree after 1,000 operations under faults",
  { timeout: 900_000 },
  async () => {
    const random = randomLcg(SEED);
    const faultRandom = randomLcg(SEED + 1);
    const manager = await server.newManager();
    await addHistory(manager);

    const users = new Map<Phone, TestMember>();
    for (const options of PHONES) {
      const user = await server.join(manager, "scout");
      await manager.ok("PATCH", `/members/${user.member.id}`, {
        role: "manager",
      });
      users.set(await phoneOf(server, user, options), user);
    }
    const phones = [...users.keys()];
    const met = new Set<Fault | "killed" | "storage full" | "refused draft">();

    const randomFault = () => {
      let roll = faultRandom();
      const fault = [...FAULT_SHARES].find(
        ([, share]) => (roll -= share) < 0,
      )?.[0];
      if (fault) met.add(fault);
      return fault ?? null;
    };

    const revive = async (phone: Phone) => {
      if (phone.isAlive() && phone.stage() === "in_farm") return;
      phone.killAfterSteps(Infinity);
      if (!phone.isAlive()) {
        met.add("killed");
        await phone.restart();
      }
      await vi.waitUntil(() => phone.stage() !== "opening", {
        timeout: 30_000,
        interval: 1,
      });
      if (phone.stage() === "in_farm") return;
      const { plan } = phone.link;
      phone.link.plan = () => null;
      phone.setSignal(true);
      await phone.signIn(users.get(phone)!.email);
      phone.link.plan = plan;
      await phone.sync();
      await revive(phone);
    };

    const work = randomWork(random);
    for (const phone of phones) phone.link.plan = randomFault;
    while (work.deeds.length < OPERATIONS) {
      server.clock.advance(MINUTE_MS);
      const phone = phones[Math.floor(random() * phones.length)]!;
      await revive(phone);
      if (random() < 0.1) phone.setSignal(random() < 0.6);
      if (random() < 0.05) phone.killAfterSteps(1 + Math.floor(random() * 12));
      if (random() < 0.1) void phone.sync();
      await work.doOne(phone);
      if (phone.state().sync.partialSeasonIds.length > 0)
        met.add("storage full");
      if (phone.unsent().some(({ refusal }) => refusal))
        met.add("refused draft");
    }
    expect(met).toEqual(
      new Set([
        ...FAULT_SHARES.keys(),
        "killed",
        "storage full",
        "refused draft",
      ]),
    );

    // The faults end. Twice round, so that the first phone hears of the last one's work.
    for (const phone of [...phones, ...phones]) {
      phone.link.plan = () => null;
      phone.setSignal(true);
      await phone.restart();
      await revive(phone);
      await phone.sync();
    }

    const drafts = phones.flatMap((phone) => {
      const held = heldChanges(phone.unsent());
      expect(
        phone.unsent().filter((change) => !change.refusal && !held.has(change)),
      ).toEqual([]);
      return phone.unsent();
    });
    // Only a farming rule or a deletion makes a draft: never a fault, or a child sent before its parent.
    const removedIds = work.deeds
      .filter(({ action }) => action === "remove")
      .map(({ id }) => id);
    for (const { id, refusal } of drafts) {
      if (refusal && !removedIds.includes(id))
        expect(RULE_CODES).toContain(refusal.code);
    }

    for (const kind of Object.keys(MARKED_IN) as MarkedKind[]) {
      const stored = await manager.list(kind);
      const marks = stored.map(
        (record) => (record as Record<string, unknown>)[MARKED_IN[kind]],
      );
      expect(new Set(marks).size).toBe(marks.length);

      const records = byId(stored);
      for (const id of new Set(
        work.deeds.filter((deed) => deed.kind === kind).map((deed) => deed.id),
      )) {
        const deeds = work.deeds.filter((deed) => deed.id === id);
        expect(
          faultsOf(deeds, records[id], drafts),
          JSON.stringify([deeds, records[id]]),
        ).toEqual([]);
      }
    }

    const photoKeys = (await manager.list("observations")).flatMap(
      (each) => each.photoKeys,
    );
    expect(photoKeys.length).toBeGreaterThan(50);
    for (const key of photoKeys) {
      expect((await manager.get(`/media/${key}`)).status).toBe(200);
    }

    for (const phone of phones) {
      const partial = new Set(phone.state().sync.partialSeasonIds);
      const inWholeSeason = (record: object) =>
        !(
          "fieldId" in record &&
          "seasonId" in record &&
          partial.has(record.seasonId as string)
        );
      for (const kind of RECORD_KINDS) {
        expect(byId(phone.records(kind).filter(inWholeSeason))).toEqual(
          byId((await manager.list(kind)).filter(inWholeSeason)),
        );
      }
      await phone.farm().pullDroppedSeasons();
      for (const kind of RECORD_KINDS) {
        expect(byId(phone.records(kind))).toEqual(
          byId(await manager.list(kind)),
        );
      }
    }
  },
);
