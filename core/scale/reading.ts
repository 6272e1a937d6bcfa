import { KG_PER_LB, KG_PER_T } from "../units/conversions";

export type ScaleReading =
  | { state: "stable" | "moving"; kind: "gross" | "net" | "tare"; kg: number }
  | { state: "overload" }
  | { state: "unreadable"; line: string };

// A comma among the digits could be a decimal or a thousands mark, so it is not read as either.
const WEIGHT_LINE =
  /^ *(ST|US) *, *(GS|NT|TR) *(?:, *)?(?:([+-]) *)?(\d{1,9}(?:\.\d{0,4})?) *(?:, *)?(KG|LB|T) *$/;
const OVERLOAD_LINE = /^ *OL *,/;

const KINDS = { GS: "gross", NT: "net", TR: "tare" } as const;
const KG_PER_UNIT = { KG: 1, LB: KG_PER_LB, T: KG_PER_T };

/** Reads one line of the `ST,GS,+0012345kg` family. */
export const readScaleLine = (line: string): ScaleReading => {
  const capitals = line.replace(/[a-z]/g, (letter) => letter.toUpperCase());
  if (OVERLOAD_LINE.test(capitals)) return { state: "overload" };
  const match = WEIGHT_LINE.exec(capitals);
  if (!match) return { state: "unreadable", line };

  const [, motion, kind, sign = "", digits, unit] = match;
  return {
    state: motion === "ST" ? "stable" : "moving",
    kind: KINDS[kind as keyof typeof KINDS],
    kg:
      Number(sign + digits) * KG_PER_UNIT[unit as keyof typeof KG_PER_UNIT] + 0,
  };
};
