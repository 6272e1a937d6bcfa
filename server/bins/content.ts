import { binContentT } from "@fencerow/core/bins/capacity";
import type { Bin } from "@fencerow/core/records/bin";
import type { Db } from "../database/tables";

export const readContentT = async (
  db: Db,
  bin: Pick<Bin, "id" | "emptiedAt">,
): Promise<number> => {
  const loads = await db
    .selectFrom("loads")
    .select(["binId", "netKg", "ts"])
    .where("binId", "=", bin.id)
    .where("ts", ">", bin.emptiedAt ?? "-infinity")
    .execute();
  return binContentT(bin, loads);
};

/** Brings `currentT` up to date after a bin's loads changed. */
export const recountBin = async (db: Db, id: string): Promise<void> => {
  const bin = await db
    .selectFrom("bins")
    .select(["id", "emptiedAt"])
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
  await db
    .updateTable("bins")
    .set({ currentT: await readContentT(db, bin) })
    .where("id", "=", id)
    .execute();
};
