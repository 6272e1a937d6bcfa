import { z } from "zod";
import { idSchema, nameSchema } from "./common";

export const roleSchema = z.enum(["manager", "operator", "scout"]);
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
