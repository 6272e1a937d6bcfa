import { ascending } from "d3-array";
import { nameKey } from "../records/common";
import { type Load, toGrams } from "../records/load";
import { MINUTE_MS } from "../units/dates";
import { groupBy } from "./groupBy";

export interface Duplicate {
  /** The earlier, then the later. */
  loads: [Load, Load];
  sameTicket: boolean;
}

const REFILL_MS = 30 * MINUTE_MS;

/** Three or more alike are a habit, such as a contract number or a cart's usual weight, and not a slip. */
const pairsBy = (
  loads: readonly Load[],
  keyOf: (load: Load) => string,
): Duplicate["loads"][] =>
  [...groupBy(loads, keyOf).values()]
    .filter((alike): alike is Duplicate["loads"] => alike.length === 2)
    .map((pair) => pair.sort((a, b) => ascending(a.ts, b.ts)));

/** Two loads under one ticket, or with the same gross and tare within half an hour and no tickets to tell them apart. */
export const probableDuplicates = (loads: readonly Load[]): Duplicate[] => [
  ...pairsBy(
    loads.filter((load) => load.ticket),
    (load) => nameKey(load.ticket!),
  ).map((pair) => ({ loads: pair, sameTicket: true })),
  ...pairsBy(
    loads,
    (load) => `${toGrams(load.grossKg)} ${toGrams(load.tareKg)}`,
  )
    .filter(
      ([first, second]) =>
        !(first.ticket && second.ticket) &&
        Date.parse(second.ts) - Date.parse(first.ts) <= REFILL_MS,
    )
    .map((pair) => ({ loads: pair, sameTicket: false })),
];
