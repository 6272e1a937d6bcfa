import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { siblingDatabaseUrl } from "@fencerow/server/database/admin";
import { openLive } from "@fencerow/server/test/live";
import { fieldValues, photoBytes } from "@fencerow/server/test/values";
import { afterAll, expect, test } from "vitest";
import { newDeployment } from "./support/deployment";
import { eventually } from "./support/eventually";
import { spawnServer } from "./support/serverProcess";
import { beginUpload } from "./support/slowUpload";

const deployment = await newDeployment();
afterAll(deployment.close);
const server = await deployment.start();

test("with no settings it names the three that it needs and ends", async () => {
  const bare = spawnServer({});
  expect(await bare.exitCode).toBe(1);
  expect(bare.output().match(/^\w+(?= is missing)/gm)).toEqual([
    "DATABASE_URL",
    "SMTP_URL",
    "MAIL_FROM",
  ]);
});

test("a database that can't be used gets a sentence, not a stack trace", async () => {
  const DATABASE_URL = siblingDatabaseUrl(
    deployment.databaseUrl,
    `fencerow_test_${randomUUID()}`,
  );
  await expect(deployment.start({ DATABASE_URL })).rejects.toThrow(
    /can't start\.\nPostgreSQL can't be used at DATABASE_URL[^\n]+\n$/,
  );
});

test("it starts empty, signs a user in by mail and keeps their field", async () => {
  expect(await deployment.query("select from users")).toEqual([]);
  const manager = await server.newManager();
  expect(deployment.mailbox).toMatchObject([
    { from: "codes@example.test", to: manager.email },
  ]);
  const field = await manager.create("fields", fieldValues());
  expect(await manager.list("fields")).toEqual([field]);
});

test("feeds that are not set up say so", async () => {
  const manager = await server.newManager();
  const { id } = await manager.create("fields", fieldValues());
  expect((await manager.get(`/fields/${id}/imagery`)).body.state).toBe(
    "not_set_up",
  );
  for (const path of [`/fields/${id}/weather`, "/radar/0/0/0", "/markets"]) {
    expect((await manager.get(path)).body.code).toBe("not_set_up");
  }
});

test("the log and the database hold no code, token or key", async () => {
  const manager = await server.newManager();
  const { email, token, farm } = manager;
  const code = server.codeFor(email);
  const { id } = await manager.create("machines", { name: "Combine" });
  const { deviceKey } = await manager.ok(
    "POST",
    `/machines/${id}/device-key`,
    undefined,
    { "idempotency-key": "once" },
  );
  const device = server.as({ token: deviceKey });

  await server.stranger.post("/auth/sign-in", { email, code });
  await manager.post("/farms/join", {
    joinCode: farm.joinCode,
    role: "scout",
    displayName: "Scout",
  });
  await device.post("/telemetry", { deviceKey });
  await device.get("/fields");
  await server.stranger.get(`/live?token=${token}`);
  await server.stranger.get(`/nowhere/${token}`);
  await deployment.query(
    "alter table farms add constraint broken check (false) not valid",
  );
  expect((await manager.patch("/farm", { name: "Renamed" })).status).toBe(500);
  await deployment.query("alter table farms drop constraint broken");

  await eventually(() => expect(server.output()).toContain("Request failed"));
  const secrets = new RegExp(
    `${token}|${deviceKey}|(?<![\\w.]|"pid":)${code}\\b`,
  );
  expect(server.output()).not.toMatch(secrets);
  expect(server.output()).not.toContain(farm.joinCode);
  const dump = execFileSync(
    "pg_dump",
    ["--data-only", deployment.databaseUrl],
    { encoding: "utf8" },
  );
  expect(dump).toContain(email);
  expect(dump).not.toMatch(secrets);
});

test("SIGTERM lets an upload finish, takes no more, and ends cleanly", async () => {
  const { token } = await server.newManager();
  const upload = await beginUpload(
    server.url,
    token,
    randomUUID(),
    await photoBytes(),
  );

  const live = await openLive(server.url, token);
  const logged = server.output().length;

  const exitCode = server.signal("SIGTERM");
  await live.closed;
  await eventually(() =>
    expect(server.stranger.get("/health")).rejects.toThrow(),
  );
  upload.finish();
  expect(await upload.status).toBe(201);
  expect(await exitCode).toBe(0);
  expect(server.output()).toContain('"Stopped"');
  expect(server.output().slice(logged)).not.toMatch(/"level":[456]0/);
});
