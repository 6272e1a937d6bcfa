import { fieldRefusal } from "@fencerow/core/api/invalid";
import { farmSchema, newFarmSchema } from "@fencerow/core/records/farm";
import { joinFarmSchema, type Member } from "@fencerow/core/records/member";
import { limitAttempts } from "../accounts/attempts";
import type { Db } from "../database/tables";
import type { Api } from "../http/api";
import { networkOf } from "../http/network";
import { Refused } from "../http/refusals";
import { runUserWrite } from "../records/write";
import { readFarm } from "./farm";
import { unusedJoinCode } from "./joinCodes";

const WRONG_JOIN_CODE =
  "No farm has that join code. Ask your manager for the current one.";

const refuseSecondFarm = async (db: Db, userId: string): Promise<void> => {
  const membership = await db
    .selectFrom("members")
    .select("id")
    .where("userId", "=", userId)
    .where("deletedAt", "is", null)
    .executeTakeFirst();
  if (membership) {
    throw new Refused(409, {
      code: "already_member",
      message: "You already belong to a farm.",
    });
  }
};

/** Someone who comes back gets their old membership, and with it their own observations. */
const addMember = (
  db: Db,
  values: Omit<Member, "id" | "deletedAt">,
): Promise<Member> =>
  db
    .insertInto("members")
    .values(values)
    .onConflict((conflict) =>
      conflict
        .columns(["farmId", "userId"])
        .doUpdateSet({ ...values, deletedAt: null }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();

export const onboardingRoutes = (api: Api): void => {
  const { clock, pool } = api.context;
  const joinsPerUser = limitAttempts(pool, "joinsPerUser");
  const joinsPerNetwork = limitAttempts(pool, "joinsPerNetwork");

  api.post(
    "/farms",
    {
      config: { permission: "signedIn" },
      schema: {
        summary: "Create a farm and become its manager",
        body: newFarmSchema,
        response: { 201: farmSchema },
      },
    },
    (request, reply) =>
      runUserWrite(request, reply, async (db) => {
        const { displayName, ...settings } = request.body;
        const userId = request.session.user.id;
        const now = clock.now().toISOString();
        await refuseSecondFarm(db, userId);
        const { id: farmId } = await db
          .insertInto("farms")
          .values({
            ...settings,
            standardMoisture: "{}",
            joinCode: await unusedJoinCode(db),
            createdAt: now,
            editedAt: now,
          })
          .returning("id")
          .executeTakeFirstOrThrow();
        const member = await addMember(db, {
          farmId,
          userId,
          role: "manager",
          displayName,
        });
        reply.code(201);
        return readFarm({ db, member });
      }),
  );

  api.post(
    "/farms/join",
    {
      config: { permission: "signedIn" },
      schema: {
        summary: "Join a farm as an operator or a scout",
        body: joinFarmSchema,
        response: { 200: farmSchema },
      },
    },
    async (request, reply) => {
      const { joinCode, ...values } = request.body;
      const userId = request.session.user.id;
      const network = networkOf(request.ip);
      await joinsPerUser.count(userId);
      await joinsPerNetwork.count(network);
      const joined = await runUserWrite(request, reply, async (db) => {
        await refuseSecondFarm(db, userId);
        const farm = await db
          .selectFrom("farms")
          .select("id")
          .where("joinCode", "=", joinCode)
          .forShare()
          .executeTakeFirst();
        if (!farm) {
          throw new Refused(
            404,
            fieldRefusal("wrong_join_code", "joinCode", WRONG_JOIN_CODE),
          );
        }
        const member = await addMember(db, {
          ...values,
          farmId: farm.id,
          userId,
        });
        return readFarm({ db, member });
      });
      await joinsPerUser.forgive(userId);
      await joinsPerNetwork.forgive(network);
      return joined;
    },
  );
};
