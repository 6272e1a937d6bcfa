import { randomUUID } from "node:crypto";
import type { SaveResult } from "@fencerow/app/services/outbox/change";
import { NEXT_STATUSES } from "@fencerow/core/jobs/status";
import {
  fieldValues,
  loadValues,
  observationValues,
} from "@fencerow/server/test/values";
import { KILLED, type Phone } from "./phone";

/** The text field of each kind that holds a write's mark, which shows whose edit won. */
export const MARKED_IN = {
  fields: "name",
  machines: "name",
  bins: "name",
  jobs: "product",
  loads: "ticket",
  observations: "note",
} as const;
export type MarkedKind = keyof typeof MARKED_IN;

export interface Deed {
  action: "create" | "edit" | "remove" | "status";
  kind: MarkedKind;
  id: string;
  /** For a status change, its time. */
  mark: string;
  /** "unsure" when the app died before it answered, or when a correction took its place. */
  outcome: "saved" | "refused" | "unsure";
}

const KINDS_BY_SHARE = Object.entries({
  loads: 6,
  observations: 4,
  jobs: 2,
  fields: 1,
  bins: 1,
  machines: 1,
}).flatMap(([kind, share]) =>
  Array<MarkedKind>(share).fill(kind as MarkedKind),
);

/** What people do on their phones, chosen at random from what each phone shows, and written down in order. */
export const randomWork = (random: () => number) => {
  const deeds: Deed[] = [];
  const chance = (share: number) => random() < share;
  const pick = <Item>(items: readonly Item[]): Item | undefined =>
    items[Math.floor(random() * items.length)];

  // Mostly the newest few, so that phones often work on the same record.
  const pickRecord = <Kind extends MarkedKind>(phone: Phone, kind: Kind) =>
    pick(
      phone
        .farm()
        .services.records(kind)
        .slice(chance(0.7) ? -4 : 0),
    );

  const perform = async (
    phone: Phone,
    deed: Omit<Deed, "outcome">,
    act: (writes: ReturnType<Phone["writes"]>) => Promise<SaveResult>,
  ) => {
    const formStaysOpen = chance(0.7);
    const writes = phone
      .client()
      .farm()
      ?.outbox.writesFor(() => formStaysOpen);
    if (!writes) return;
    const result = await phone.unlessKilled(act(writes));
    const outcome =
      result === KILLED ? "unsure" : result.ok ? "saved" : "refused";
    deeds.push({ ...deed, outcome });
  };

  const save = (
    phone: Phone,
    action: Deed["action"],
    kind: MarkedKind,
    id: string,
    values: object,
  ) => {
    const mark = `deed ${deeds.length}`;
    for (const change of phone.unsent()) {
      if (change.id !== id || !("values" in change)) continue;
      const replaced = deeds.find((deed) =>
        Object.values(change.values).includes(deed.mark),
      );
      if (replaced?.action === "edit") replaced.outcome = "unsure";
    }
    return perform(phone, { action, kind, id, mark }, (writes) =>
      writes.save(kind, id, { ...values, [MARKED_IN[kind]]: mark }),
    );
  };

  const takePhotos = async (phone: Phone) => {
    const count = Math.floor(random() * 3);
    const taking = Promise.all(
      Array.from({ length: count }, () => phone.takePhoto()),
    );
    const keys = await phone.unlessKilled(taking);
    return keys === KILLED ? [] : keys;
  };

  const create = async (phone: Phone) => {
    const fieldId = pickRecord(phone, "fields")?.id;
    const kind = fieldId ? pick(KINDS_BY_SHARE)! : "fields";
    const values = await {
      fields: () => fieldValues(),
      machines: () => ({}),
      bins: () => ({ capacityT: 12 }),
      jobs: () => ({
        type: "spraying",
        fieldId,
        scheduledFor: "2026-06-01",
        machineId: pickRecord(phone, "machines")?.id,
      }),
      loads: () =>
        loadValues(fieldId!, 2000 + random() * 4000, {
          binId: pickRecord(phone, "bins")?.id,
        }),
      observations: async () =>
        observationValues(fieldId!, { photoKeys: await takePhotos(phone) }),
    }[kind]();
    await save(phone, "create", kind, randomUUID(), values);
  };

  const edit = async (phone: Phone) => {
    const kind = pick(KINDS_BY_SHARE)!;
    const record = pickRecord(phone, kind);
    if (!record) return;
    const now = new Date(phone.farm().services.now()).toISOString();
    await save(phone, "edit", kind, record.id, {
      ...("seasonYear" in record &&
        chance(0.5) && { seasonYear: record.seasonYear + 1 }),
      ...("emptiedAt" in record && chance(0.5) && { emptiedAt: now }),
      ...("grossKg" in record && { grossKg: 14_000 + random() * 4000 }),
      ...("photoKeys" in record && {
        photoKeys: [
          ...record.photoKeys.slice(-3),
          ...(await takePhotos(phone)),
        ],
      }),
    });
  };

  const remove = async (phone: Phone) => {
    const kind = pick(KINDS_BY_SHARE)!;
    const id = pickRecord(phone, kind)?.id;
    if (!id) return;
    await perform(phone, { action: "remove", kind, id, mark: "" }, (writes) =>
      writes.remove(kind, id),
    );
  };

  const moveJob = async (phone: Phone) => {
    const job = pickRecord(phone, "jobs");
    const status = job && pick(NEXT_STATUSES[job.status]);
    if (!job || !status) return;
    const at = new Date(phone.farm().services.now()).toISOString();
    await perform(
      phone,
      { action: "status", kind: "jobs", id: job.id, mark: at },
      (writes) => writes.changeJobStatus(job.id, { status, at, manual: true }),
    );
  };

  const correctDraft = async (phone: Phone) => {
    const draft = pick(
      phone
        .unsent()
        .filter(({ refusal }) => refusal?.code === "bin_over_capacity"),
    );
    if (draft?.kind === "loads")
      await save(phone, "edit", "loads", draft.id, { binId: null });
  };

  const byShare = [
    create,
    create,
    create,
    create,
    edit,
    edit,
    edit,
    moveJob,
    moveJob,
    remove,
    correctDraft,
  ];
  return { deeds, doOne: (phone: Phone) => pick(byShare)!(phone) };
};
