import { tmpdir } from "node:os";
import { accountsAt } from "@fencerow/server/test/accounts";
import { createTestDatabase } from "@fencerow/server/test/database";
import { expect, onTestFinished, test, vi } from "vitest";
import { foundFarm } from "../demo/farm";
import { seedDemoFarm } from "../demo/seedDemoFarm";
import { startDemoServer } from "./demoServer";
import { startDevServer } from "./devServer";

// Founding the farm stands for the whole seed, which is slow.
vi.mock("../demo/seedDemoFarm", () => ({
  seedDemoFarm: vi.fn(async (options) => void (await foundFarm(options))),
}));

const emptyDatabase = async () => {
  const { url, drop } = await createTestDatabase();
  onTestFinished(drop);
  return { databaseUrl: url, mediaDir: tmpdir() };
};

const farmsAfterStart = async (
  options: Parameters<typeof startDemoServer>[0],
) => {
  const server = await startDemoServer(options);
  return server.context.db
    .selectFrom("farms")
    .select("id")
    .execute()
    .finally(server.close);
};

test("seeding starts over after being interrupted, and then never again", async () => {
  const options = await emptyDatabase();
  vi.mocked(seedDemoFarm).mockImplementationOnce(async (seed) => {
    await foundFarm(seed);
    throw new Error("Interrupted");
  });
  await expect(startDemoServer(options)).rejects.toThrow("Interrupted");

  const farms = await farmsAfterStart(options);
  expect(farms).toHaveLength(1);
  expect(await farmsAfterStart(options)).toEqual(farms);
});

test("a database that someone already uses is neither cleared nor seeded", async () => {
  const options = await emptyDatabase();
  const server = await startDevServer(options);
  const { farm } = await accountsAt(server.url, server.mailbox)
    .newManager()
    .finally(server.close);

  expect(await farmsAfterStart(options)).toEqual([{ id: farm.id }]);
});
