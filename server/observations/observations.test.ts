import { randomUUID } from "node:crypto";
import { afterAll, expect, test } from "vitest";
import { startTestServer } from "../test/server";
import { fieldValues, observationValues } from "../test/values";

const server = await startTestServer();
afterAll(server.close);
const { manager, operator, scout } = await server.newTeam();
const field = await manager.create("fields", fieldValues());

test("an observation lists its photos before they are uploaded, and the team sees it", async () => {
  const photoKeys = [randomUUID(), randomUUID()];
  const saved = await scout.create(
    "observations",
    observationValues(field.id, { photoKeys }),
  );
  expect(saved).toMatchObject({
    photoKeys,
    authorId: scout.member.id,
    seasonId: field.seasonId,
  });
  expect(await operator.list("observations")).toContainEqual(saved);
});

test("only the author or a manager can change an observation, and the author stays", async () => {
  const { id, createdAt } = await scout.create(
    "observations",
    observationValues(field.id),
  );
  const path = `/observations/${id}`;
  const rewrite = observationValues(field.id, {
    id,
    editedAt: "2150-01-01T00:00:00Z",
  });
  expect((await operator.patch(path, { severity: 1 })).status).toBe(403);
  expect((await operator.post("/observations", rewrite)).status).toBe(403);
  expect((await operator.delete(path)).status).toBe(403);
  await scout.ok("PATCH", path, { severity: 5 });
  expect(await manager.ok("PATCH", path, { note: "Sprayed" })).toMatchObject({
    severity: 5,
    note: "Sprayed",
    authorId: scout.member.id,
    createdAt,
  });
});

test("a note comes back as it was written", async () => {
  const note = `<b>6" weeds</b>, east\n'; drop table loads; -- żółć бур'ян ਕਣਕ 🌾`;
  const { id } = await scout.create(
    "observations",
    observationValues(field.id, { note }),
  );
  expect((await manager.ok("GET", `/observations/${id}`)).note).toBe(note);
});

test("a fix on the prime meridian is accepted, and a missing one is not", async () => {
  const at = (lat, lon) =>
    scout.post("/observations", observationValues(field.id, { lat, lon }));
  expect((await at(51.5, 0)).status).toBe(201);
  expect((await at(null, null)).body.fields).toHaveProperty("lat");
});

test("an eleventh photo is refused", async () => {
  const photoKeys = Array.from({ length: 11 }, () => randomUUID());
  const { body } = await scout.post(
    "/observations",
    observationValues(field.id, { photoKeys }),
  );
  expect(body.fields.photoKeys).toContain("10 photos");
});
