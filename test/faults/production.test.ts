import { randomUUID } from "node:crypto";
import { siblingDatabaseUrl } from "@fencerow/server/database/admin";
import { fieldValues, photoBytes } from "@fencerow/server/test/values";
import { afterAll, expect, test } from "vitest";
import { newDeployment } from "./support/deployment";
import { eventually, spawnServer } from "./support/serverProcess";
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

test("SIGTERM lets an upload finish, takes no more, and ends cleanly", async () => {
  const { token } = await server.newManager();
  const upload = await beginUpload(
    server.url,
    token,
    randomUUID(),
    await photoBytes(),
  );

  const exitCode = server.signal("SIGTERM");
  await eventually(() =>
    expect(server.stranger.get("/health")).rejects.toThrow(),
  );
  upload.finish();
  expect(await upload.status).toBe(201);
  expect(await exitCode).toBe(0);
  expect(server.output()).toContain('"Stopped"');
  expect(server.output()).not.toMatch(/"level":[456]0/);
});
