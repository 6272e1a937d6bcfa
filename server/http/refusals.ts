import type { Refusal } from "@fencerow/core/api/envelopes";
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

export const forbidden = (
  message = "Your role on this farm doesn't allow that.",
): Refused => new Refused(403, { code: "forbidden", message });

export const invalid = (
  issues: readonly { field: string; message: string }[],
): Refused => {
  const fields = new Map<string, string>();
  for (const { field, message } of issues) {
    if (field && !fields.has(field)) fields.set(field, message);
  }
  return new Refused(400, {
    code: "invalid",
    message: issues[0]?.message ?? "The request is not valid.",
    fields: Object.fromEntries(fields),
  });
};

export const parseOrRefuse = <Value>(
  schema: z.ZodType<Value>,
  value: unknown,
): Value => {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw invalid(
    result.error.issues.map(({ path, message }) => ({
      field: String(path[0] ?? ""),
      message,
    })),
  );
};
