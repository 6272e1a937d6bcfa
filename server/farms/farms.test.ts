import { randomUUID } from "node:crypto";
import { afterAll, expect, test } from "vitest";
import { startTestServer } from "../test/server";

const server = await startTestServer();
afterAll(server.close);

const newFarm = {
  name: "Home farm",
  units: "imperial",
  timeZone: "America/Chicago",
  displayName: "Farm manager",
};
const join = (user, joinCode, role = "scout") =>
  user.post("/farms/join", { joinCode, role, displayName: "Scout" });

test("a new farm has a join code without look-alikes, which only managers see", async () => {
  const { manager, operator, scout } = await server.newTeam();
  expect(manager.farm.joinCode).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
  expect(operator.farm.joinCode).toBeNull();
  expect((await scout.ok("GET", "/farm")).joinCode).toBeNull();
});

test("a join code is read in any case, and can't make a manager", async () => {
  const { farm } = await server.newManager();
  const user = await server.signUp();
  expect((await join(user, farm.joinCode, "manager")).status).toBe(400);
  expect((await join(user, ` ${farm.joinCode.toLowerCase()}`)).body.id).toBe(
    farm.id,
  );
});

test("a person belongs to one farm, even after a double tap", async () => {
  const user = await server.signUp();
  const replies = await Promise.all([
    user.post("/farms", newFarm),
    user.post("/farms", newFarm),
  ]);
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
  const { farm } = await server.newManager();
  expect((await join(user, farm.joinCode)).body.code).toBe("already_member");
});

test("creating a farm again under the same key gives the same farm", async () => {
  const user = await server.signUp();
  const key = { "idempotency-key": randomUUID() };
  const { body } = await user.post("/farms", newFarm, key);
  expect(await user.post("/farms", newFarm, key)).toMatchObject({
    status: 201,
    body,
  });
});

test("a renewed join code ends the old one", async () => {
  const manager = await server.newManager();
  const { joinCode } = await manager.ok("POST", "/farm/join-code");
  const user = await server.signUp();
  expect((await join(user, manager.farm.joinCode)).body.code).toBe(
    "wrong_join_code",
  );
  expect((await join(user, joinCode)).status).toBe(200);
});

test("a removed member loses access at once, stays listed, and needs a new code to return", async () => {
  const { manager, scout } = await server.newTeam();
  await manager.ok("DELETE", `/members/${scout.member.id}`);
  expect((await scout.get("/observations")).body.code).toBe("no_farm");
  expect(await manager.list("members")).toContainEqual({
    ...scout.member,
    deletedAt: expect.any(String),
  });
  expect((await join(scout, manager.farm.joinCode)).status).toBe(404);

  await join(scout, (await manager.ok("GET", "/farm")).joinCode);
  expect((await scout.ok("GET", "/me")).member).toEqual(scout.member);
});

test("the last manager can neither leave nor step down until there is another", async () => {
  const { manager, operator } = await server.newTeam();
  const self = `/members/${manager.member.id}`;
  expect((await manager.delete(self)).body.code).toBe("last_manager");
  expect((await manager.patch(self, { role: "scout" })).body.code).toBe(
    "last_manager",
  );

  await manager.ok("PATCH", `/members/${operator.member.id}`, {
    role: "manager",
  });
  await manager.ok("PATCH", self, { role: "scout" });
  expect([
    (await manager.get("/loads")).status,
    (await operator.get("/loads")).status,
  ]).toEqual([403, 200]);
});

test("settings are checked, laid over the stored ones, and the later edit wins", async () => {
  const manager = await server.newManager();
  expect(
    (await manager.patch("/farm", { timeZone: "Mars/Olympus" })).body.fields,
  ).toHaveProperty("timeZone");
  await manager.ok("PATCH", "/farm", {
    standardMoisture: { field_peas: 16 },
    joinCode: "AAAAAA",
  });
  await manager.ok("PATCH", "/farm", {
    name: "Stale",
    editedAt: "2020-01-01T00:00:00Z",
  });
  expect(await manager.ok("GET", "/farm")).toEqual({
    ...manager.farm,
    standardMoisture: { field_peas: 16 },
    editedAt: expect.any(String),
  });
});
