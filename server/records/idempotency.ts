import type { FastifyReply, FastifyRequest } from "fastify";
import { sha256 } from "../accounts/secrets";
import type { Db } from "../database/tables";
import { invalid, Refused } from "../http/refusals";

// `editedAt` is left out because a phone may correct its clock between two tries.
const hashOf = ({ method, url, body, member }: FastifyRequest): string => {
  try {
    return sha256(
      JSON.stringify([member?.farmId, method, url, body], (name, value) =>
        name === "editedAt" ? undefined : value,
      ),
    );
  } catch {
    throw invalid([{ field: "", message: "The body is nested too deeply." }]);
  }
};

/** Answers a repeated `Idempotency-Key` as the first time. A refusal is not remembered. */
export const onceOnly = async <Result>(
  db: Db,
  request: FastifyRequest,
  reply: FastifyReply,
  work: () => Promise<Result>,
): Promise<Result> => {
  const header = request.headers["idempotency-key"];
  if (!header) return work();
  const key = sha256(String(header));
  const userId = request.session.user.id;
  const requestHash = hashOf(request);

  const earlier = await db
    .selectFrom("idempotencyKeys")
    .selectAll()
    .where("userId", "=", userId)
    .where("key", "=", key)
    .executeTakeFirst();
  if (earlier) {
    if (earlier.requestHash !== requestHash) {
      throw new Refused(422, {
        code: "key_reused",
        message: "This Idempotency-Key was used for a different request.",
      });
    }
    reply.code(earlier.status);
    return earlier.body as Result;
  }

  const result = await work();
  await db
    .insertInto("idempotencyKeys")
    .values({
      userId,
      key,
      requestHash,
      status: reply.statusCode,
      body: JSON.stringify(result ?? null),
      createdAt: request.server.context.clock.now().toISOString(),
    })
    .execute();
  return result;
};
