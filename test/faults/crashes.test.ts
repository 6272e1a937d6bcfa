import { randomUUID } from "node:crypto";
import { drive } from "@fencerow/core/test/tracks";
import { openLive } from "@fencerow/server/test/live";
import {
  jobValues,
  newMachine,
  sampleValues,
  startJob,
} from "@fencerow/server/test/machines";
import {
  fieldValues,
  loadValues,
  photoBytes,
} from "@fencerow/server/test/values";
import { expect, test } from "vitest";
import { eventually } from "./support/eventually";
import { newImageryDeployment } from "./support/imageryDeployment";
import { SEED } from "./support/seed";
import { beginUpload } from "./support/slowUpload";
import { detectionEnds, newWatchedField } from "./support/stockedFarm";

const { catalogue, deployment } = await newImageryDeployment();
let server = await deployment.start();

const FAULT_AFTER = 10 + (SEED % 20);

/** Sends items four at a time and strikes part-way through. Gives those that were acknowledged. */
const sendThroughFault = async (items, send, strike) => {
  const waiting = [...items];
  const acknowledged = [];
  const sender = async () => {
    for (let item; (item = waiting.shift());) {
      const { status } = await send(item).catch(() => ({ status: 503 }));
      expect(
        status < 300 || status >= 500,
        `A ${status} would make the sender give up`,
      ).toBe(true);
      if (status < 300 && acknowledged.push(item) === FAULT_AFTER)
        await strike();
    }
  };
  await Promise.all([sender(), sender(), sender(), sender()]);
  return acknowledged;
};

test("killed during intake, it keeps every acknowledged sample and coverage catches up", async () => {
  const manager = await server.newManager();
  const field = await manager.create("fields", fieldValues());
  const machine = await newMachine(server.url, manager);
  const startMs = Date.now() - 3_600_000;
  const job = await startJob(
    manager,
    jobValues(field.id, { machineId: machine.id }),
    startMs,
  );
  const samples = drive({ from: [0, -500], metres: 1000, startMs });
  const post = (sample) =>
    server.as({ token: machine.deviceKey }).post("/telemetry", sample);
  const coveredHa = async () =>
    (await server.as(manager).ok("GET", `/jobs/${job.id}`)).coveredHa;

  const acknowledged = await sendThroughFault(samples, post, () =>
    server.signal("SIGKILL"),
  );
  expect(acknowledged.length).toBeLessThan(samples.length);
  const stored = await deployment.query(
    "select ts from samples where machine_id = $1",
    [machine.id],
  );
  expect(stored).toEqual(
    expect.arrayContaining(
      acknowledged.map(({ ts }) => ({ ts: new Date(ts) })),
    ),
  );

  server = await deployment.start();
  await eventually(async () => expect(await coveredHa()).toBeGreaterThan(0));
  for (const sample of samples)
    if (!acknowledged.includes(sample)) await post(sample);
  await eventually(async () => expect(await coveredHa()).toBeCloseTo(1.2, 2));
});

test("killed during an upload, it keeps finished photos and takes the cut one again", async () => {
  const user = await server.newManager();
  const photo = await photoBytes();
  const finished = `/media/${(await user.upload("/media", photo, "photo.jpg")).body.key}`;
  const served = await user.ok("GET", finished);
  const key = randomUUID();
  const upload = await beginUpload(server.url, user.token, key, photo);
  await server.signal("SIGKILL");
  expect(await upload.status).toBe("cut off");

  server = await deployment.start();
  const phone = server.as(user);
  expect(await phone.ok("GET", finished)).toEqual(served);
  expect((await phone.get(`/media/${key}`)).status).toBe(404);
  await phone.upload("/media", photo, "photo.jpg", { key });
  expect(await phone.ok("GET", `/media/${key}`)).toEqual(served);
});

test("killed during detection, it finishes that run by itself with one alert", async () => {
  await deployment.tasksEnd();
  // This process may have finished an earlier field's detection, and so have the tiles cached.
  await server.signal("SIGKILL");
  server = await deployment.start();
  const manager = await server.newManager();
  const lastScene = catalogue.scenes.at(-1).item.id;
  const reading = new Promise<void>((resolve) => {
    catalogue.intercept = ({ url }) =>
      url.includes(lastScene) && (resolve(), true);
  });
  const field = await newWatchedField(manager);
  await reading;
  await server.signal("SIGKILL");
  catalogue.intercept = null;

  server = await deployment.start();
  const { images } = await detectionEnds(server.as(manager), field);
  expect(images).toHaveLength(2);
  expect(await server.as(manager).list("alerts")).toMatchObject([
    { status: "open" },
  ]);
});

test("cut off from the database, it loses no load, and events and tasks resume", async () => {
  const manager = await server.newManager();
  const field = await manager.create("fields", fieldValues());
  const machine = await newMachine(server.url, manager);
  await detectionEnds(manager, field);
  const live = await openLive(server.url, manager.token);
  const ids = Array.from({ length: 100 }, () => randomUUID());
  const post = (id) =>
    manager.post("/loads", loadValues(field.id, 9000, { id }), {
      "idempotency-key": id,
    });
  const storedIds = async () =>
    (await manager.list("loads")).map(({ id }) => id);

  // Holds a detection run in the middle of a query until the cut.
  const blocker = deployment
    .query("lock table field_images; select pg_sleep(300)")
    .catch(() => "cut");
  const waitsFor = (event) =>
    eventually(async () => {
      const waiting =
        "select from pg_stat_activity where datname = current_database() and wait_event = $1";
      expect(await deployment.query(waiting, [event])).not.toEqual([]);
    });
  const neighbour = await server.newManager();
  await waitsFor("PgSleep");
  const watched = await newWatchedField(neighbour);
  await waitsFor("relation");

  const acknowledged = await sendThroughFault(ids, post, () =>
    deployment.allowConnections(false),
  );
  expect(await blocker).toBe("cut");
  expect((await manager.get("/health")).status).toBe(503);
  await eventually(() =>
    expect(server.output()).toContain("tasks are waiting for the database"),
  );
  await deployment.allowConnections(true);

  expect(await storedIds()).toEqual(expect.arrayContaining(acknowledged));
  for (const id of ids) await post(id);
  expect((await storedIds()).sort()).toEqual(ids.toSorted());

  await eventually(() => expect(live.ofType("subscribed")).toHaveLength(2));
  await machine.device.ok("POST", "/telemetry", sampleValues());
  await eventually(() => expect(live.ofType("sample")).toHaveLength(1));
  expect((await detectionEnds(neighbour, watched)).images).toHaveLength(2);
});
