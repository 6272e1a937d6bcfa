import type { Refusal } from "./envelopes";

/** A schema's complaints as a refusal, with the first message for each form field. */
export const invalidRefusal = (
  issues: readonly { path: readonly PropertyKey[]; message: string }[],
): Refusal => {
  const fields = new Map<string, string>();
  for (const { path, message } of issues) {
    const field = String(path[0] ?? "");
    if (field && !fields.has(field)) fields.set(field, message);
  }
  return {
    code: "invalid",
    message: issues[0]?.message ?? "The request is not valid.",
    fields: Object.fromEntries(fields),
  };
};

/** A refusal that a form shows beside one of its fields. */
export const fieldRefusal = (
  code: string,
  field: string,
  message: string,
): Refusal => ({ code, message, fields: { [field]: message } });
