import { randomUUID } from "node:crypto";
import { LIMITS } from "@fencerow/core/api/limits";
import { afterAll, afterEach, describe, expect, test } from "vitest";
import { startTestServer } from "../test/server";
import { binValues, fieldValues, loadValues } from "../test/values";

const server = await startTestServer();
afterAll(server.close);
afterEach(server.clock.reset);
const manager = await server.newManager();
const field = await manager.create("fields", fieldValues());

const minutesAgo = (minutes) =>
  new Date(Date.now() - minutes * 60_000).toISOString();
const newLoad = (values = {}) =>
  manager.create("loads", loadValues(field.id, 9000, values));

describe("a list", () => {
  test("gives only what changed or went since its cursor", async () => {
    const [, edited, deleted] = [
      await newLoad(),
      await newLoad(),
      await newLoad(),
    ];
    const { cursor } = await manager.ok("GET", "/loads");
    expect(await manager.ok("GET", `/loads?since=${cursor}`)).toEqual({
      items: [],
      removed: [],
      cursor,
      more: false,
    });

    const saved = await manager.ok("PATCH", `/loads/${edited.id}`, {
      ticket: "17",
    });
    await manager.ok("DELETE", `/loads/${deleted.id}`);
    expect(await manager.ok("GET", `/loads?since=${cursor}`)).toMatchObject({
      items: [saved],
      removed: [deleted.id],
    });
  });

  test("does not skip a change that began earlier and commits later", async () => {
    const slow = await newLoad();
    const transaction = await server.db.startTransaction().execute();
    await transaction
      .updateTable("loads")
      .set({ ticket: "slow" })
      .where("id", "=", slow.id)
      .execute();
    await newLoad();
    const { cursor } = await manager.ok("GET", "/loads");
    await transaction.commit().execute();
    expect(
      (await manager.ok("GET", `/loads?since=${cursor}`)).items,
    ).toMatchObject([{ ticket: "slow" }]);
  });

  test("pages through one large commit, and catches a record edited between pages", async () => {
    const owner = await server.newManager();
    const bin = await owner.create("bins", binValues());
    const copies = Array.from({ length: LIMITS.listPageSize + 9 }, () => ({
      ...bin,
      ...binValues(),
      id: randomUUID(),
    }));
    await server.db.insertInto("bins").values(copies).execute();

    const first = await owner.ok("GET", "/bins");
    await owner.ok("PATCH", `/bins/${bin.id}`, { crop: "Oats" });
    const second = await owner.ok("GET", `/bins?since=${first.cursor}`);
    expect([first.items.length, first.more]).toEqual([
      LIMITS.listPageSize,
      true,
    ]);
    expect([second.items.length, second.more]).toEqual([11, false]);
    expect(second.items.at(-1)).toMatchObject({ id: bin.id, crop: "Oats" });
  });

  test("gives a shorter page when asked", async () => {
    await Promise.all([newLoad(), newLoad()]);
    const { items, more } = await manager.ok("GET", "/loads?limit=1");
    expect([items.length, more]).toEqual([1, true]);
  });

  test("refuses a cursor that it did not give", async () => {
    expect((await manager.get("/loads?since=yesterday")).body.code).toBe(
      "bad_cursor",
    );
  });
});

describe("the later edit wins", () => {
  test("when the earlier one arrives last", async () => {
    const path = `/loads/${(await newLoad({ editedAt: minutesAgo(60) })).id}`;
    const later = await manager.ok("PATCH", path, {
      ticket: "online",
      editedAt: minutesAgo(5),
    });
    expect(
      await manager.ok("PATCH", path, {
        ticket: "offline",
        editedAt: minutesAgo(10),
      }),
    ).toEqual(later);
    expect((await manager.ok("GET", path)).ticket).toBe("online");
  });

  test.each(["in order", "in reverse"])(
    "only where both set a value, when they arrive %s",
    async (order) => {
      const path = `/loads/${(await newLoad({ editedAt: minutesAgo(60) })).id}`;
      const edits = [
        { moisturePct: 19, ticket: "offline", editedAt: minutesAgo(10) },
        { grossKg: 22_000, ticket: "online", editedAt: minutesAgo(5) },
      ];
      for (const edit of order === "in order" ? edits : edits.toReversed())
        await manager.ok("PATCH", path, edit);
      expect(await manager.ok("GET", path)).toMatchObject({
        ...edits[1],
        moisturePct: 19,
        netKg: 10_000,
      });
    },
  );

  test("over a phone whose clock runs ahead", async () => {
    const path = `/loads/${(await newLoad({ editedAt: minutesAgo(-600) })).id}`;
    expect(
      (
        await manager.ok("PATCH", path, {
          ticket: "now",
          editedAt: minutesAgo(0),
        })
      ).ticket,
    ).toBe("now");
  });

  test("when a create is sent again", async () => {
    const values = { id: randomUUID(), editedAt: minutesAgo(60) };
    await newLoad(values);
    await manager.ok("PATCH", `/loads/${values.id}`, {
      ticket: "edited",
      editedAt: minutesAgo(30),
    });
    expect((await newLoad(values)).ticket).toBe("edited");
    expect(
      (await newLoad({ ...values, ticket: "again", editedAt: minutesAgo(1) }))
        .ticket,
    ).toBe("again");
  });
});

test.each([
  ["loads", () => loadValues(field.id, 9000)],
  ["bins", binValues],
])("a record deleted from %s stays deleted", async (kind, values) => {
  const { id } = await manager.create(kind, values());
  await manager.ok("DELETE", `/${kind}/${id}`);
  expect((await manager.post(`/${kind}`, { ...values(), id })).body.code).toBe(
    "deleted",
  );
  expect(
    (await manager.patch(`/${kind}/${id}`, { deletedAt: null })).body.code,
  ).toBe("deleted");
  expect((await manager.delete(`/${kind}/${id}`)).status).toBe(204);
});

test("a deleted bin is hidden, unless a list asks for it to name its history", async () => {
  const bin = await manager.create("bins", binValues());
  const { cursor } = await manager.ok("GET", "/bins");
  await manager.ok("DELETE", `/bins/${bin.id}`);
  expect((await manager.get(`/bins/${bin.id}`)).status).toBe(404);
  expect(await manager.ok("GET", `/bins?since=${cursor}`)).toMatchObject({
    items: [],
    removed: [bin.id],
  });
  expect(
    await manager.ok("GET", `/bins?deleted=true&since=${cursor}`),
  ).toMatchObject({
    items: [{ ...bin, deletedAt: expect.any(String) }],
    removed: [],
  });
});

describe("an Idempotency-Key", () => {
  test("is refused for a different request, and is each user's own", async () => {
    const key = { "idempotency-key": randomUUID() };
    await manager.post("/bins", binValues(), key);
    expect((await manager.post("/bins", binValues(), key)).body.code).toBe(
      "key_reused",
    );
    expect(
      (await (await server.newManager()).post("/bins", binValues(), key))
        .status,
    ).toBe(201);
  });

  test("does not remember a refusal", async () => {
    const key = { "idempotency-key": randomUUID() };
    const values = loadValues(randomUUID(), 9000);
    expect((await manager.post("/loads", values, key)).status).toBe(404);
    await manager.create("fields", fieldValues({ id: values.fieldId }));
    expect((await manager.post("/loads", values, key)).status).toBe(201);
  });

  test("is remembered for 30 days", async () => {
    const key = { "idempotency-key": randomUUID() };
    const idAfter = async (days) => {
      server.clock.advance(days * 86_400_000);
      await server.runScheduled("forgetIdempotencyKeys");
      return (await manager.post("/loads", loadValues(field.id, 9000), key))
        .body.id;
    };
    const first = await idAfter(0);
    expect(await idAfter(29)).toBe(first);
    expect(await idAfter(2)).not.toBe(first);
  });
});
