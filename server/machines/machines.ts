import {
  machineInputSchema,
  machineSchema,
} from "@fencerow/core/records/machine";
import { nameRefusal } from "@fencerow/core/records/uniqueName";
import { serialRefusal } from "@fencerow/core/telemetry/serial";
import { enforce } from "../http/refusals";
import type { DeletableSource } from "../records/source";
import { notAfter } from "../records/write";
import { newestSamples } from "../telemetry/samples";
import { machineSight } from "./sight";

export const machines: DeletableSource<"machines"> = {
  kind: "machines",
  noun: "machine",
  permission: "machines.edit",
  schema: machineSchema,
  input: machineInputSchema,

  read: async (reader, asked) => {
    const sight = await machineSight(reader);
    const ids = asked.filter(sight.sees);
    if (ids.length === 0) return [];
    const rows = await reader.db
      .selectFrom("machines")
      .selectAll()
      .where("id", "in", ids)
      .execute();
    const newest = await newestSamples(reader.db, ids);
    return rows.map(({ deviceKeyHash, ...machine }) => {
      const last = newest.get(machine.id);
      return {
        ...machine,
        hasDeviceKey: deviceKeyHash !== null,
        lastSeenAt: last ? notAfter(last.receivedAt, last.sample.ts) : null,
        lastSample: last ? sight.mask(last.sample) : null,
      };
    });
  },

  save: async ({ db }, { stamp, input, before }) => {
    const row = {
      ...input,
      ...stamp,
      deviceSerial: input.deviceSerial || null,
    };
    const others = await db
      .selectFrom("machines")
      .select(["id", "name", "deviceSerial", "deletedAt"])
      .where("farmId", "=", row.farmId)
      .execute();
    enforce(nameRefusal("machine", row, others) ?? serialRefusal(row, others));
    await (
      before
        ? db.updateTable("machines").set(row).where("id", "=", row.id)
        : db.insertInto("machines").values(row)
    ).execute();
  },

  remove: async ({ db, now }, { id }) => {
    await db
      .updateTable("machines")
      .set({ deletedAt: now, deviceKeyHash: null })
      .where("id", "=", id)
      .execute();
  },
};
