import type { Refusal } from "@fencerow/core/api/envelopes";
import { invalidRefusal } from "@fencerow/core/api/invalid";
import type { z } from "zod";

/** Thrown anywhere under a route, it rolls the transaction back and becomes the reply. */
export class Refused extends Error {
  constructor(
    readonly status: number,
    readonly refusal: Refusal,
    readonly headers: Record<string, string> = {},
  ) {
    super(refusal.message);
  }
}

/** Takes the answer of a rule in `core`. */
export const enforce = (refusal: Refusal | null, status = 409): void => {
  if (refusal) throw new Refused(status, refusal);
};

export const notFound = (noun: string, field?: string): Refused => {
  const message = `That ${noun} was not found.`;
  return new Refused(404, {
    code: "not_found",
    message,
    ...(field && { fields: { [field]: message } }),
  });
};

export const deleted = (noun: string): Refused =>
  new Refused(404, {
    code: "deleted",
    message: `This ${noun} has been deleted.`,
  });

export const forbidden = (
  message = "Your role on this farm doesn't allow that.",
): Refused => new Refused(403, { code: "forbidden", message });

export const tooLarge = (message: string): Refused =>
  new Refused(413, { code: "too_large", message });

export const invalid = (
  issues: readonly { field: string; message: string }[],
): Refused =>
  new Refused(
    400,
    invalidRefusal(
      issues.map(({ field, message }) => ({ path: [field], message })),
    ),
  );

export const parseOrRefuse = <Value>(
  schema: z.ZodType<Value>,
  value: unknown,
): Value => {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new Refused(400, invalidRefusal(result.error.issues));
};
