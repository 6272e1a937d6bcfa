import { randomUUID } from "node:crypto";
import { seasonIdOf } from "@fencerow/core/seasons/seasonId";
import { MINUTE_MS } from "@fencerow/core/units/dates";
import { startTestServer } from "@fencerow/server/test/server";
import {
  binValues,
  fieldValues,
  loadValues,
  observationValues,
} from "@fencerow/server/test/values";
import { afterAll, describe, expect, test } from "vitest";
import type { Fault } from "./support/faultyLink";
import { openAlert } from "./support/openAlert";
import { farmWithPhone } from "./support/phone";

const server = await startTestServer();
afterAll(server.close);

describe("sending", () => {
  test("a load whose reply is lost three times is one load and one timeline event", async () => {
    const { manager, field, phone } = await farmWithPhone(server);
    let losses = 3;
    phone.link.plan = (method) =>
      method === "POST" && losses-- > 0 ? "lost reply" : null;

    await phone
      .writes()
      .save("loads", randomUUID(), loadValues(field.id, 9000));
    for (let retry = 0; retry < 3; retry++) await phone.sync();

    expect(
      phone.link.requests.filter((line) => line === "POST /loads"),
    ).toHaveLength(4);
    expect(phone.unsent()).toEqual([]);
    expect(await manager.list("loads")).toHaveLength(1);
    expect(
      (await manager.ok("GET", `/fields/${field.id}/timeline`)).items,
    ).toHaveLength(1);
  });

  test.each<Fault>([
    "lost request",
    "captive portal",
    "proxy 502",
    408,
    429,
    500,
  ])("%s leaves a load waiting, and it is sent later", async (fault) => {
    const { manager, field, phone } = await farmWithPhone(server);
    phone.link.plan = () => fault;
    const result = await phone
      .writes()
      .save("loads", randomUUID(), loadValues(field.id, 9000));
    expect(result).toEqual({ ok: true, sent: false });

    phone.link.plan = () => null;
    await phone.sync();
    expect(await manager.list("loads")).toHaveLength(1);
  });

  test("a record that keeps failing holds up its children and nothing else", async () => {
    const { manager, field, phone } = await farmWithPhone(server);
    const binId = randomUUID();
    phone.link.plan = (method, path) =>
      method === "POST" && path === "/bins" ? 500 : null;
    await phone.writes().save("bins", binId, binValues());
    await phone
      .writes()
      .save("loads", randomUUID(), loadValues(field.id, 1000, { binId }));
    await phone
      .writes()
      .save("loads", randomUUID(), loadValues(field.id, 2000));
    await phone.sync();

    expect(await manager.list("loads")).toMatchObject([{ netKg: 2000 }]);
    expect(phone.unsent().map(({ refusal }) => refusal)).toEqual([
      undefined,
      undefined,
    ]);
  });

  test("a day's work with no signal shows just what the server later makes of it", async () => {
    const { manager, phone } = await farmWithPhone(server);
    const [fieldId, binId, machineId, jobId] = [
      randomUUID(),
      randomUUID(),
      randomUUID(),
      randomUUID(),
    ];
    const { save, changeJobStatus } = phone.writes();
    phone.setSignal(false);
    await save("fields", fieldId, fieldValues());
    await save("bins", binId, binValues());
    await save("loads", randomUUID(), loadValues(fieldId, 4000.5, { binId }));
    await save("fields", fieldId, { seasonYear: 2027, crop: "Soybeans" });
    await save("loads", randomUUID(), loadValues(fieldId, 3000, { binId }));
    await save("observations", randomUUID(), observationValues(fieldId));
    await save("machines", machineId, { name: "Sprayer" });
    await save("jobs", jobId, {
      type: "spraying",
      fieldId,
      machineId,
      scheduledFor: "2027-06-01",
    });
    await changeJobStatus(jobId, { status: "in_progress", manual: true });

    await phone.restart();
    await phone.farm().storage.idle();
    const kinds = [
      "fields",
      "seasons",
      "bins",
      "loads",
      "observations",
      "machines",
      "jobs",
    ] as const;
    const shown = kinds.map((kind) => new Set(phone.records(kind)));
    expect(phone.records("loads").map(({ seasonId }) => seasonId)).toEqual([
      seasonIdOf(fieldId, 2026),
      seasonIdOf(fieldId, 2027),
    ]);

    server.clock.advance(MINUTE_MS);
    phone.setSignal(true);
    await phone.sync();
    expect(
      await Promise.all(
        kinds.map(async (kind) => new Set(await manager.list(kind))),
      ),
    ).toEqual(shown);
  });

  test("an observation made with no signal marks its alert scouted and clears the field's badge", async () => {
    const { field, phone } = await farmWithPhone(server);
    const alertId = await openAlert(server, field);
    await phone.sync();
    expect(phone.records("fields")).toMatchObject([{ healthStatus: "alert" }]);

    phone.setSignal(false);
    await phone
      .writes()
      .save(
        "observations",
        randomUUID(),
        observationValues(field.id, { alertId }),
      );
    expect(phone.records("alerts")).toMatchObject([{ status: "scouted" }]);
    expect(phone.records("fields")).toMatchObject([{ healthStatus: "ok" }]);
  });

  test("saving an untouched form sends nothing", async () => {
    const { field, phone } = await farmWithPhone(server);
    phone.setSignal(false);
    const { name, crop, seasonYear, boundary } = field;
    const result = await phone
      .writes()
      .save("fields", field.id, { name, crop, seasonYear, boundary });
    expect(result.ok).toBe(true);
    expect(phone.unsent()).toEqual([]);
  });

  test("settings changed with no signal apply at once and reach the server", async () => {
    const { manager, phone } = await farmWithPhone(server);
    const { name, timeZone } = manager.farm;
    const changed = {
      units: "imperial",
      standardMoisture: { corn: 15 },
    } as const;
    phone.setSignal(false);
    await phone.writes().saveSettings({ name, timeZone, ...changed });
    expect(phone.farm().services.membership().farm).toMatchObject(changed);

    phone.setSignal(true);
    await phone.sync();
    expect(await manager.ok("GET", "/farm")).toMatchObject(changed);
  });
});

describe("photos", () => {
  const withTwoPhotos = async () => {
    const farm = await farmWithPhone(server);
    const { field, phone } = farm;
    const photoKeys = [
      await phone.takePhoto("red"),
      await phone.takePhoto("blue"),
    ];
    phone.setSignal(false);
    await phone
      .writes()
      .save(
        "observations",
        randomUUID(),
        observationValues(field.id, { photoKeys }),
      );
    await phone.sync();
    phone.setSignal(true);
    const statuses = () =>
      Promise.all(
        photoKeys.map(
          async (key) => (await farm.manager.get(`/media/${key}`)).status,
        ),
      );
    return { ...farm, photoKeys, statuses };
  };

  test("a failed second upload and a restart still give one observation with both", async () => {
    const { manager, phone, photoKeys, statuses } = await withTwoPhotos();
    let uploads = 0;
    phone.link.plan = (_, path) =>
      path === "/media" && ++uploads > 1 ? 500 : null;
    await phone.sync();
    const before = await manager.list("observations");
    expect(before).toMatchObject([{ photoKeys }]);
    expect(await statuses()).toEqual([200, 404]);

    phone.link.plan = () => null;
    await phone.restart();
    await phone.sync();
    expect(await statuses()).toEqual([200, 200]);
    expect(await manager.list("observations")).toEqual(before);
  });

  test("they upload after the documents folder has moved, and stay for offline use", async () => {
    const { phone, photoKeys, statuses } = await withTwoPhotos();
    phone.disk.moveDocumentsFolder();
    await phone.restart();
    await phone.sync();
    expect(await statuses()).toEqual([200, 200]);

    phone.setSignal(false);
    await phone.restart();
    expect(await phone.farm().services.photos.uri(photoKeys[0]!)).toContain(
      "second-build",
    );
  });

  test("a proxy's 413 refuses a photo, which can be sent again", async () => {
    const { phone, statuses } = await withTwoPhotos();
    let uploads = 0;
    phone.link.plan = (_, path) =>
      path === "/media" && ++uploads === 1 ? "proxy 413" : null;
    await phone.sync();
    expect(phone.unsent()).toMatchObject([{ refusal: { code: "too_large" } }]);

    await phone.restart();
    await phone.farm().outbox.retry(phone.unsent()[0]!);
    await phone.sync();
    expect(await statuses()).toEqual([200, 200]);
  });

  test("a draft and its photo return after the app is killed, and an abandoned photo is cleared", async () => {
    const { phone } = await farmWithPhone(server);
    const draft = { note: "Waterhemp", photoKeys: [await phone.takePhoto()] };
    await phone.takePhoto();
    await phone.farm().services.kept.set("draft/observation", draft);

    await phone.restart();
    expect(phone.farm().services.kept.get("draft/observation")).toEqual(draft);
    expect(phone.disk.filePaths()).toEqual([
      expect.stringContaining(draft.photoKeys[0]!),
    ]);
  });
});
