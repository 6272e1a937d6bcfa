import type { Member } from "@fencerow/core/records/member";
import type { FastifyReply, FastifyRequest } from "fastify";
import { sql } from "kysely";
import { LRUCache } from "lru-cache";
import pLimit, { type LimitFunction } from "p-limit";
import type { Context } from "../context";
import type { Db } from "../database/tables";
import { forbidden } from "../http/refusals";
import { onceOnly } from "./idempotency";

/** One member's change. `db` is its transaction: use no other while it is open. */
export interface Write extends Omit<Context, "pool"> {
  member: Member;
  now: string;
}

const takeTurn = async (db: Db, id: string): Promise<void> => {
  await sql`select pg_advisory_xact_lock(1, hashtext(${id}))`.execute(db);
};

/**
 * Holds back the farm's other writes, in every process, until the transaction ends.
 * So a rule that was checked in it still holds at the commit. Take it before any row lock.
 */
export const lockFarm: (db: Db, farmId: string) => Promise<void> = takeTurn;

// Writes wait here and not on the lock, so one busy farm can't hold all of the pool's connections.
const queues = new LRUCache<string, LimitFunction>({
  max: 1000,
  memoMethod: () => pLimit(2),
});

const transact = <Result>(
  request: FastifyRequest,
  reply: FastifyReply,
  lockId: string,
  work: (db: Db) => Promise<Result>,
): Promise<Result> =>
  queues.memo(lockId)(() =>
    request.server.context.db.transaction().execute(async (db) => {
      await takeTurn(db, lockId);
      return onceOnly(db, request, reply, () => work(db));
    }),
  );

/** Access was checked when the request began, and its body may have taken minutes to arrive. */
const requireSameRole = (db: Db, { id, role }: Member) =>
  db
    .selectFrom("members")
    .select("id")
    .where("id", "=", id)
    .where("role", "=", role)
    .where("deletedAt", "is", null)
    .executeTakeFirstOrThrow(() => forbidden());

/** Runs a member's write in one transaction, under the farm's lock, once per `Idempotency-Key`. */
export const runWrite = <Result>(
  request: FastifyRequest,
  reply: FastifyReply,
  work: (write: Write) => Promise<Result>,
): Promise<Result> => {
  const { member } = request;
  const { context } = request.server;
  return transact(request, reply, member.farmId, async (db) => {
    await requireSameRole(db, member);
    return work({
      ...context,
      db,
      member,
      now: context.clock.now().toISOString(),
    });
  });
};

/** The same for a user who has no farm yet. */
export const runUserWrite = <Result>(
  request: FastifyRequest,
  reply: FastifyReply,
  work: (db: Db) => Promise<Result>,
): Promise<Result> => transact(request, reply, request.session.user.id, work);

/** A phone whose clock runs ahead must not shut out the edits that follow. */
export const notAfter = (now: string, instant = now): string =>
  instant < now ? instant : now;
