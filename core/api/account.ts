import { z } from "zod";
import { idSchema } from "../records/common";
import { farmSchema } from "../records/farm";
import { memberSchema } from "../records/member";

const EMAIL_MESSAGE = "Enter your email address, like name@farm.com.";

export const codeRequestSchema = z.object({
  email: z
    .string(EMAIL_MESSAGE)
    .trim()
    .toLowerCase()
    .max(254, { abort: true, error: EMAIL_MESSAGE })
    .regex(z.regexes.email, EMAIL_MESSAGE),
});

export const signInSchema = codeRequestSchema.extend({
  code: z
    .string("Enter the code.")
    .overwrite((code) => code.replace(/[\s-]/g, ""))
    .regex(/^\d{6}$/, "The code has six digits."),
});

/** The reply of `GET /me`. `member` and `farm` are null until the user creates or joins a farm. */
export const profileSchema = z.object({
  user: z.object({ id: idSchema, email: z.string() }),
  member: memberSchema.nullable(),
  farm: farmSchema.nullable(),
});
export type Profile = z.infer<typeof profileSchema>;
