import type { Feature } from "./features";

/** Leaves room for a part's and a repeat's number. */
const MAX_LENGTH = 64;

// Columns that name a field, best first, in lower case without punctuation.
const NAME_COLUMNS = [
  /^((field|fld|paddock|parcel|block|schlag)(name|nm)|schlagbez)$/,
  /^(name|nom|nome|nombre|naam|nazwa|navn|namn)$/,
  /^(field|paddock|parcel|parcelle|schlag|talhao|lote|label|title)$/,
  /^(field|parcel|schlag|clu)(id|no|nr|num|nbr|number)$/,
  /^(flik|refident|id)$/,
];

const asText = (value: unknown): string =>
  typeof value === "string" || Number.isFinite(value)
    ? String(value)
        .slice(0, MAX_LENGTH)
        .replace(/[\p{Cc}\p{Cs}\s]+/gu, " ")
        .trim()
    : "";

export const nameOf = ({ id, properties }: Feature): string | null => {
  const columns = Object.entries(properties ?? {}).map(([key, value]) => ({
    key: key.toLowerCase().replace(/[^a-z]/g, ""),
    text: asText(value),
  }));
  const name =
    NAME_COLUMNS.flatMap((pattern) =>
      columns.filter(({ key, text }) => text && pattern.test(key)),
    )[0]?.text ?? asText(id);
  return /^\d+$/.test(name) ? `Field ${name}` : name || null;
};

export const nameAfterFile = (fileName: string): string =>
  asText(fileName) || "Field";
