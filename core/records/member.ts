import { z } from "zod";
import type { Refusal } from "../api/envelopes";
import { idSchema, nameSchema } from "./common";

const roleSchema = z.enum(["manager", "operator", "scout"]);
export type Role = z.infer<typeof roleSchema>;

export const joinFarmSchema = z.object({
  joinCode: z
    .string("Enter the join code.")
    .overwrite((code) => code.replace(/[\s-]/g, "").toUpperCase())
    .regex(/^[A-Z0-9]{6}$/, "A join code has six letters and digits."),
  role: roleSchema.exclude(["manager"], "Choose operator or scout."),
  displayName: nameSchema,
});

/** `operatorId` and `authorId` on other records hold a member's `id`. */
export const memberSchema = z.object({
  id: idSchema,
  farmId: idSchema,
  userId: idSchema,
  role: roleSchema,
  displayName: nameSchema,
  /** Removed members stay listed, so their observations keep an author. */
  deletedAt: z.string().nullable(),
});
export type Member = z.infer<typeof memberSchema>;

/** For removing `member`, or giving them a role other than manager. */
export const lastManagerRefusal = (
  member: Pick<Member, "id">,
  team: readonly Member[],
): Refusal | null =>
  team.some(
    ({ id, role, deletedAt }) =>
      id !== member.id && role === "manager" && !deletedAt,
  )
    ? null
    : {
        code: "last_manager",
        message: "A farm needs a manager. Make someone else a manager first.",
      };
