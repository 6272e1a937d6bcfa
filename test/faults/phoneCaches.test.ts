import { createFileCache } from "@fencerow/app/services/cache/fileCache";
import { createServerClock } from "@fencerow/app/services/clock";
import type { FarmScope } from "@fencerow/app/services/farmScope";
import { timelineSchema } from "@fencerow/core/api/timeline";
import { HOUR_MS, MINUTE_MS } from "@fencerow/core/units/dates";
import { startTestServer } from "@fencerow/server/test/server";
import { loadValues } from "@fencerow/server/test/values";
import { afterAll, expect, test } from "vitest";
import { farmWithPhone } from "./support/phone";
import { createPhoneDisk } from "./support/phoneDisk";

const server = await startTestServer();
afterAll(server.close);

test("a file cache stays in its bounds by removing what was used longest ago, across restarts", async () => {
  const disk = createPhoneDisk();
  const scope = {
    device: disk,
    places: { cacheFolder: "cache" },
    closed: new AbortController().signal,
  } as unknown as FarmScope;
  const before = createFileCache(scope, "grids", 300);
  for (const name of ["a", "b", "c"])
    await before.write(name, new Uint8Array(100));

  const after = createFileCache(scope, "grids", 300);
  await after.find("a");
  await after.write("d", new Uint8Array(150));
  expect(disk.filePaths()).toEqual(["cache/grids/a", "cache/grids/d"]);
});

test("a captive portal's page is never kept as a layer or a photo", async () => {
  const { field, phone } = await farmWithPhone(server);
  const { grids, photos } = phone.farm().services;
  phone.link.plan = () => "captive portal";

  await expect(grids.read("/any-grid")).rejects.toMatchObject({
    kind: "unreachable",
  });
  expect(await photos.uri(field.id)).toBeNull();
  expect(phone.disk.filePaths()).toEqual([]);
});

test("a kept reply is used until it is too old or its version changes, and always with no signal", async () => {
  const { manager, field, phone } = await farmWithPhone(server, {
    clockErrorMs: 5 * HOUR_MS,
  });
  const addEvent = () => manager.create("loads", loadValues(field.id, 9000));
  const get = async (version: string) => {
    const { data, error } = await phone
      .farm()
      .services.replies.get(`/fields/${field.id}/timeline`, timelineSchema, {
        version,
        maxAgeMs: 30 * MINUTE_MS,
      });
    return [data?.items.length, error?.code];
  };

  expect(await get("a")).toEqual([0, undefined]);
  await addEvent();
  expect(await get("a")).toEqual([0, undefined]);
  expect(await get("b")).toEqual([1, undefined]);
  await addEvent();
  server.clock.advance(31 * MINUTE_MS);
  expect(await get("b")).toEqual([2, undefined]);

  phone.setSignal(false);
  await phone.restart();
  expect(await get("c")).toEqual([2, "offline"]);
});

test("a slow reply doesn't spoil the clock's correction, and a reset clock is corrected again", () => {
  let phoneMs = HOUR_MS;
  const clock = createServerClock(createPhoneDisk().storage, () => phoneMs);
  clock.startReading()(new Date(0).toISOString());
  expect(clock.now()).toBe(0);

  const slowReply = clock.startReading();
  phoneMs += MINUTE_MS;
  slowReply(new Date(1000).toISOString());
  expect(clock.now()).toBe(MINUTE_MS);

  phoneMs = 0;
  clock.startReading()(new Date(MINUTE_MS).toISOString());
  expect(clock.now()).toBe(MINUTE_MS);
});

test("a clock that is set back with no signal runs on from where it was, or after a restart from the last contact", async () => {
  const { storage } = createPhoneDisk();
  const contactMs = Date.parse("2026-10-03T15:00:00Z");
  let phoneMs = contactMs;
  let clock = createServerClock(storage, () => phoneMs);
  const minutesOnAt = (ms: number) => {
    phoneMs = ms;
    return (clock.now() - contactMs) / MINUTE_MS;
  };
  clock.startReading()(new Date(contactMs).toISOString());
  expect([contactMs + HOUR_MS, 0, MINUTE_MS].map(minutesOnAt)).toEqual([
    60, 60, 61,
  ]);

  clock = createServerClock(storage, () => phoneMs);
  await clock.restore();
  expect([0, MINUTE_MS, contactMs + 2 * HOUR_MS].map(minutesOnAt)).toEqual([
    0, 1, 120,
  ]);
});

test("a reset clock that is given only its date again doesn't throw the time decades ahead", () => {
  const contactMs = Date.parse("2026-10-03T15:00:00Z");
  let phoneMs = contactMs;
  const clock = createServerClock(createPhoneDisk().storage, () => phoneMs);
  clock.startReading()(new Date(contactMs).toISOString());
  const midnightMs = Date.parse("2026-10-03T00:00:00Z");
  const minutesOn = [0, MINUTE_MS, midnightMs, midnightMs + HOUR_MS].map(
    (ms) => {
      phoneMs = ms;
      return (clock.now() - contactMs) / MINUTE_MS;
    },
  );
  expect(minutesOn).toEqual([0, 1, 1, 61]);
});
