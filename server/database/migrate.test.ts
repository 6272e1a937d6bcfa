import { afterAll, expect, test } from "vitest";
import { startTestServer } from "../test/server";
import { migrate } from "./migrate";

const server = await startTestServer();
afterAll(server.close);

test("a database made by a later version is refused", async () => {
  await migrate(server.db);
  await server.context.pool.query(
    "insert into kysely_migration values ('999-later', '2100-01-01T00:00:00Z')",
  );
  await expect(migrate(server.db)).rejects.toThrow("999-later");
});
