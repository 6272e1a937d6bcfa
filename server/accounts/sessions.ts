import type { Member } from "@fencerow/core/records/member";
import { addDays } from "date-fns";
import type { Context } from "../context";
import { newSecret, sha256 } from "./secrets";

const SESSION_DAYS = 90;

export interface Session {
  id: string;
  user: { id: string; email: string };
  member: Member | null;
}

type Store = Pick<Context, "db" | "clock">;

/** Gives the token. The first sign-in makes the account. */
export const openSession = async (
  { db, clock }: Store,
  email: string,
): Promise<string> => {
  const user = await db
    .insertInto("users")
    .values({ email })
    .onConflict((conflict) => conflict.column("email").doUpdateSet({ email }))
    .returning("id")
    .executeTakeFirstOrThrow();
  const token = newSecret();
  await db
    .insertInto("sessions")
    .values({
      userId: user.id,
      tokenHash: sha256(token),
      expiresAt: addDays(clock.now(), SESSION_DAYS).toISOString(),
    })
    .execute();
  return token;
};

export const findSession = async (
  { db, clock }: Store,
  token: string,
): Promise<Session | null> => {
  const now = clock.now();
  const row = await db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.userId")
    .leftJoin("members", (join) =>
      join
        .onRef("members.userId", "=", "users.id")
        .on("members.deletedAt", "is", null),
    )
    .select(["sessions.id", "sessions.userId", "expiresAt", "email"])
    .select(["members.id as memberId", "farmId", "role", "displayName"])
    .where("tokenHash", "=", sha256(token))
    .where("expiresAt", ">", now.toISOString())
    .executeTakeFirst();
  if (!row) return null;
  const { id, userId, email, memberId, farmId, role, displayName } = row;

  // The end slides once a day, which keeps reads from writing.
  if (row.expiresAt < addDays(now, SESSION_DAYS - 1).toISOString()) {
    await db
      .updateTable("sessions")
      .set({ expiresAt: addDays(now, SESSION_DAYS).toISOString() })
      .where("id", "=", id)
      .execute();
  }
  return {
    id,
    user: { id: userId, email },
    member:
      memberId && farmId && role && displayName
        ? { id: memberId, farmId, userId, role, displayName, deletedAt: null }
        : null,
  };
};
