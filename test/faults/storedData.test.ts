import { exec } from "node:child_process";
import { cp, mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { gunzipSync } from "node:zlib";
import { decodeGrid } from "@fencerow/core/grid/gridFile";
import { loadValues } from "@fencerow/server/test/values";
import sharp from "sharp";
import { expect, onTestFinished, test } from "vitest";
import { newDeployment } from "./support/deployment";
import {
  readEverything,
  startCatalogue,
  stockFarm,
} from "./support/stockedFarm";

const SAMPLES = new URL("samples/", import.meta.url);
const versions = (await readdir(SAMPLES)).filter((name) => /^\d/.test(name));
const manual = await readFile(
  new URL("../../docs/server.md", import.meta.url),
  "utf8",
);

const deploy = async (settings?) => {
  const deployment = await newDeployment(settings);
  onTestFinished(deployment.close);
  return deployment;
};

const followManual = (heading, cwd, { databaseUrl, mediaDir }) => {
  const [, commands] = new RegExp(
    `## ${heading}\n.*?\`\`\`sh\n(.*?)\`\`\``,
    "s",
  ).exec(manual);
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    MEDIA_DIR: mediaDir,
  };
  return promisify(exec)(`set -e\n${commands}`, { cwd, env });
};

test("the documented backup restores records, photos, layers and keys", async () => {
  const catalogue = await startCatalogue();
  const shelf = await mkdtemp(join(tmpdir(), "fencerow-backup-"));
  onTestFinished(catalogue.close);
  onTestFinished(() => rm(shelf, { recursive: true }));

  const original = await deploy({ IMAGERY_URL: catalogue.url });
  const farm = await stockFarm(await original.start());
  // The imagery preview may end after detection, and gives the field a new version when it does.
  await original.tasksEnd();
  const records = await readEverything(farm.manager);
  await followManual("Backup", shelf, original);
  await farm.manager.create("loads", loadValues(farm.field.id, 9000));
  const { cursor } = await farm.manager.ok("GET", "/loads");

  const copy = await deploy();
  await followManual("Restore", shelf, copy);
  const server = await copy.start();
  const manager = server.as(farm.manager);
  expect(await readEverything(manager)).toEqual(records);
  for (const path of [`/media/${farm.photoKey}`, farm.images[0].indexPath]) {
    expect(await manager.ok("GET", path)).toEqual(
      await farm.manager.ok("GET", path),
    );
  }
  expect((await manager.get(`/loads?since=${cursor}`)).body.code).toBe(
    "bad_cursor",
  );
  const { lastSample } = records.machines[0];
  expect(
    (
      await server
        .as({ token: farm.machine.deviceKey })
        .post("/telemetry", lastSample)
    ).status,
  ).toBe(200);
});

test.each(versions)(
  "a database saved by version %s opens, and its farm goes on working",
  async (version) => {
    const folder = new URL(`${version}/`, SAMPLES);
    const { email, records, sql } = JSON.parse(
      gunzipSync(await readFile(new URL("database.json.gz", folder))),
    );
    const deployment = await deploy();
    await deployment.query(sql);
    await cp(new URL("media", folder), deployment.mediaDir, {
      recursive: true,
    });

    const manager = await (await deployment.start()).signUp(email);
    expect(await readEverything(manager)).toMatchObject(records);

    const [[field], [job], [bin], [observation]] = [
      records.fields,
      records.jobs,
      records.bins,
      records.observations,
    ];
    const photo = await manager.ok("GET", `/media/${observation.photoKeys[0]}`);
    expect((await sharp(photo).metadata()).width).toBe(64);
    const { images } = await manager.ok("GET", `/fields/${field.id}/imagery`);
    const { values } = decodeGrid(await manager.ok("GET", images[0].indexPath));
    expect(values.find(Number.isFinite)).toBeCloseTo(0.8, 3);

    const narrower = await manager.ok("PATCH", `/jobs/${job.id}`, {
      widthM: 6,
    });
    expect(narrower.coveredHa).toBeCloseTo(0.06, 2);
    await manager.create(
      "loads",
      loadValues(field.id, 2000, { binId: bin.id }),
    );
    expect((await manager.ok("GET", `/bins/${bin.id}`)).currentT).toBe(
      bin.currentT + 2,
    );
  },
);
