import {
  lastManagerRefusal,
  memberSchema,
  type Member,
} from "@fencerow/core/records/member";
import { publish } from "../events/events";
import type { Api } from "../http/api";
import { enforce, notFound } from "../http/refusals";
import { idParams, noContent } from "../http/schemas";
import { serveReads } from "../records/readRoutes";
import { requireRecord } from "../records/source";
import { runWrite, type Write } from "../records/write";
import { renewJoinCode } from "./joinCodes";
import { members } from "./members";

const endRole = async ({ db }: Write, member: Member): Promise<void> => {
  const team = await db
    .selectFrom("members")
    .selectAll()
    .where("farmId", "=", member.farmId)
    .execute();
  enforce(lastManagerRefusal(member, team));
  await publish(db, { type: "accessEnded", userId: member.userId });
};

export const memberRoutes = (api: Api): void => {
  serveReads(api, members);

  api.patch(
    "/members/:id",
    {
      config: { permission: "team.edit" },
      schema: {
        summary: "Change a member's role or name",
        params: idParams,
        body: memberSchema.pick({ role: true, displayName: true }).partial(),
        response: { 200: memberSchema },
      },
    },
    (request, reply) =>
      runWrite(request, reply, async (write) => {
        const before = await requireRecord(write, members, request.params.id);
        if (before.deletedAt) throw notFound(members.noun);
        const { role, displayName } = { ...before, ...request.body };
        if (role !== before.role) await endRole(write, before);
        return write.db
          .updateTable("members")
          .set({ role, displayName })
          .where("id", "=", before.id)
          .returningAll()
          .executeTakeFirstOrThrow();
      }),
  );

  api.delete(
    "/members/:id",
    {
      config: { permission: "team.edit" },
      schema: {
        summary: "Remove a member and replace the join code",
        params: idParams,
        response: { 204: noContent },
      },
    },
    (request, reply) =>
      runWrite(request, reply, async (write) => {
        const member = await requireRecord(write, members, request.params.id);
        if (!member.deletedAt) {
          await endRole(write, member);
          await write.db
            .updateTable("members")
            .set({ deletedAt: write.now })
            .where("id", "=", member.id)
            .execute();
          await renewJoinCode(write.db, member.farmId);
        }
        reply.code(204);
        return null;
      }),
  );
};
