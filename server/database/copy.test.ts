import { afterAll, expect, test } from "vitest";
import { createTestDatabase } from "../test/database";
import { connect, transactionOn } from "./connect";
import { copyRows } from "./copy";

const database = await createTestDatabase();
const { pool } = connect(database.url, { warn: () => {} });
afterAll(async () => {
  await pool.end();
  await database.drop();
});

await pool.query(`
  create table files (name text not null, bytes bytea);
  create function hang_up() returns trigger language plpgsql as $$
  begin
    perform pg_terminate_backend(pg_backend_pid()), pg_sleep(60);
  end $$;
  create trigger hang_up before insert on files
    for each row when (new.name = 'hang up') execute function hang_up()`);

const large = Buffer.alloc(8 * 2 ** 20, 7);
const copy = (...rows) =>
  transactionOn(pool, (_transaction, client) =>
    copyRows(client, "files", rows),
  );
const takeStored = async () =>
  (await pool.query("delete from files returning name, length(bytes)")).rows;

test("text, large values and nulls are stored", async () => {
  await copy([Buffer.from("Côte"), large], [Buffer.from("none"), null]);
  expect(await takeStored()).toEqual([
    { name: "Côte", length: large.length },
    { name: "none", length: null },
  ]);
});

test.each([
  ["a refused row", null],
  ["a lost connection", Buffer.from("hang up")],
])(
  "%s in mid-copy stores nothing and keeps no connection",
  async (_name, name) => {
    const sound = [Buffer.from("sound"), large];
    await expect(copy(sound, [name, null], sound)).rejects.toThrow();
    expect(pool.idleCount).toBe(pool.totalCount);
    await copy(sound);
    expect(await takeStored()).toHaveLength(1);
  },
);
