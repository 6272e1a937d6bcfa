import { can } from "@fencerow/core/access/roles";
import type { Farm } from "@fencerow/core/records/farm";
import type { Reader } from "../records/source";

/** The member's farm, with its join code only if they may invite. */
export const readFarm = async ({ db, member }: Reader): Promise<Farm> => {
  const farm = await db
    .selectFrom("farms")
    .selectAll()
    .where("id", "=", member.farmId)
    .executeTakeFirstOrThrow();
  return can(member.role, "team.edit") ? farm : { ...farm, joinCode: null };
};
