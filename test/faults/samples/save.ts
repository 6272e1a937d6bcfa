import { execFileSync } from "node:child_process";
import { cp, mkdir, rm, writeFile } from "node:fs/promises";
import { gzipSync } from "node:zlib";
import manifest from "../../../package.json" with { type: "json" };
import { newDeployment } from "../support/deployment";
import {
  readEverything,
  startCatalogue,
  stockFarm,
} from "../support/stockedFarm";

const folder = new URL(`${manifest.version}/`, import.meta.url);
const catalogue = await startCatalogue();
const deployment = await newDeployment({ IMAGERY_URL: catalogue.url });
try {
  const server = await deployment.start();
  const { manager } = await stockFarm(server);
  await deployment.tasksEnd();
  const records = await readEverything(manager);
  await server.signal("SIGTERM");

  // Plain statements with no psql commands. The task queue migrates itself, so it is left out.
  const flags = [
    "--inserts",
    "--no-owner",
    "--no-privileges",
    "--exclude-schema=graphile_worker",
  ];
  const sql = execFileSync("pg_dump", [...flags, deployment.databaseUrl], {
    encoding: "utf8",
    maxBuffer: Infinity,
  }).replace(/^\\.*$/gm, "");

  await rm(folder, { recursive: true, force: true });
  await mkdir(folder);
  await writeFile(
    new URL("database.json.gz", folder),
    gzipSync(JSON.stringify({ email: manager.email, records, sql })),
  );
  await cp(deployment.mediaDir, new URL("media", folder), { recursive: true });
} finally {
  await Promise.all([deployment.close(), catalogue.close()]);
}
