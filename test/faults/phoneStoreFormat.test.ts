import { readdirSync, readFileSync } from "node:fs";
import {
  PROFILE_KEY,
  TOKEN_KEY,
  VERSION_KEY,
} from "@fencerow/app/services/storage/keys";
import { upgradeStore } from "@fencerow/app/services/storage/storeVersion";
import type { TestMember } from "@fencerow/server/test/accounts";
import { startTestServer } from "@fencerow/server/test/server";
import { afterAll, expect, test } from "vitest";
import { startPhone } from "./support/phone";
import { createPhoneDisk } from "./support/phoneDisk";

const server = await startTestServer();
afterAll(server.close);
server.clock.set("2026-10-06T00:00:00Z");

// Each was saved from the release that wrote it. Never edit one: add a migration, and a sample of the new format.
const FOLDER = new URL("samples/", import.meta.url);
const SAMPLES = readdirSync(FOLDER).filter((name) =>
  name.startsWith("phoneStore"),
);

interface Sample {
  values: Record<string, string>;
  files: Record<string, string>;
}

/** The saved store, as if it were this manager's. */
const diskFrom = async (name: string, manager: TestMember) => {
  let text = readFileSync(new URL(name, FOLDER), "utf8");
  const { member } = JSON.parse(JSON.parse(text).values[PROFILE_KEY]);
  for (const key of ["id", "userId", "farmId"] as const) {
    text = text.replaceAll(member[key], manager.member[key]);
  }

  const { values, files } = JSON.parse(text) as Sample;
  const disk = createPhoneDisk();
  await disk.secrets.set(TOKEN_KEY, manager.token);
  for (const [key, value] of Object.entries(values))
    await disk.storage.set(key, value);
  for (const [path, base64] of Object.entries(files)) {
    await disk.files.write(path, Buffer.from(base64, "base64"));
  }
  return disk;
};

test.each(SAMPLES)(
  "%s opens with its records, and its waiting work is sent",
  async (name) => {
    const manager = await server.newManager();
    const phone = await startPhone(server, {
      disk: await diskFrom(name, manager),
    });
    await phone.farm().storage.idle();
    const { services } = phone.farm();

    expect(phone.records("fields")).toMatchObject([
      { name: "Mill Pond" },
      { name: "Home East" },
    ]);
    expect(phone.records("loads")).toMatchObject([
      { netKg: 9000, ticket: "A17" },
      { netKg: 8000 },
      { netKg: 7000 },
    ]);
    expect(phone.unsent()[0]?.refusal?.code).toBe("bin_over_capacity");
    expect(services.membership().farm.units).toBe("imperial");
    expect(services.kept.get("pinnedQuotes")).toEqual(["ZC"]);

    await phone.sync();
    const [observation] = await manager.list("observations");
    expect(await manager.list("loads")).toMatchObject([{ netKg: 7000 }]);
    expect(await manager.list("jobs")).toMatchObject([
      { status: "in_progress" },
    ]);
    expect(
      (await manager.get(`/media/${observation?.photoKeys[0]}`)).status,
    ).toBe(200);
  },
);

test("migrations run in order, and go on from the one that was cut short", async () => {
  const disk = createPhoneDisk();
  await disk.storage.set(VERSION_KEY, "1");
  const ran: string[] = [];
  const step = (name: string) => async () => void ran.push(name);

  await expect(
    upgradeStore(disk, [
      step("to 2"),
      () => Promise.reject(new Error("killed")),
    ]),
  ).rejects.toThrow("killed");
  await upgradeStore(disk, [step("to 2"), step("to 3"), step("to 4")]);

  expect(ran).toEqual(["to 2", "to 3", "to 4"]);
  expect(disk.values.get(VERSION_KEY)).toBe("4");
});

test("a store from a later release is left untouched", async () => {
  const disk = await diskFrom(SAMPLES[0]!, await server.newManager());
  await disk.storage.set(VERSION_KEY, "999");
  const before = new Map(disk.values);

  expect((await startPhone(server, { disk })).stage()).toBe("store_too_new");
  expect(disk.values).toEqual(before);
});
