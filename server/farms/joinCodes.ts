import { randomCode } from "../accounts/secrets";
import type { Db } from "../database/tables";
import { publish } from "../events/events";

// Without 0 and O, or 1, I and L.
const ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

export const unusedJoinCode = async (db: Db): Promise<string> => {
  const joinCode = randomCode(ALPHABET, 6);
  const holder = await db
    .selectFrom("farms")
    .select("id")
    .where("joinCode", "=", joinCode)
    .executeTakeFirst();
  return holder ? unusedJoinCode(db) : joinCode;
};

export const renewJoinCode = async (db: Db, farmId: string): Promise<void> => {
  await db
    .updateTable("farms")
    .set({ joinCode: await unusedJoinCode(db) })
    .where("id", "=", farmId)
    .execute();
  await publish(db, { type: "changed", farmId, kind: "farm" });
};
