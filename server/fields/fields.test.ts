import { pondField } from "@fencerow/core/test/shapes";
import { afterAll, expect, test } from "vitest";
import { startTestServer } from "../test/server";
import { fieldValues } from "../test/values";

const server = await startTestServer();
afterAll(server.close);

test("a field's area is computed by the server, less its holes", async () => {
  const { manager, scout } = await server.newTeam();
  const field = await manager.create(
    "fields",
    fieldValues({ boundary: pondField, areaHa: 1 }),
  );
  expect(field.areaHa).toBeCloseTo(76.549, 3);
  expect(await scout.list("fields")).toEqual([field]);
});
