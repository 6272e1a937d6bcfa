import type { Refusal } from "../api/envelopes";
import { fieldRefusal } from "../api/invalid";
import type { Bin } from "../records/bin";
import { toGrams, type Load } from "../records/load";

type BinLoad = Pick<Load, "binId" | "netKg" | "ts">;

const GRAMS_PER_TONNE = 1_000_000;

const tonnesToGrams = (tonnes: number): number =>
  Math.round(tonnes * GRAMS_PER_TONNE);

const gramsInBin = (
  bin: Pick<Bin, "id" | "emptiedAt">,
  load: BinLoad | undefined,
): number =>
  load?.binId === bin.id && (!bin.emptiedAt || load.ts > bin.emptiedAt)
    ? toGrams(load.netKg)
    : 0;

/** A bin's `currentT`: its loads since it was last emptied. */
export const binContentT = (
  bin: Pick<Bin, "id" | "emptiedAt">,
  loads: readonly BinLoad[],
): number =>
  loads.reduce((grams, load) => grams + gramsInBin(bin, load), 0) /
  GRAMS_PER_TONNE;

/** Now, unless a load that waits on a phone whose clock ran fast is dated later still. */
export const emptyingTime = (
  bin: Pick<Bin, "id">,
  loads: readonly BinLoad[],
  now: string,
): string =>
  loads.reduce(
    (latest, { binId, ts }) => (binId === bin.id && ts > latest ? ts : latest),
    now,
  );

/** On an edit, `before` is the load as `bin.currentT` counts it now. Exactly full is allowed. */
export const overfillRefusal = (
  bin: Pick<Bin, "id" | "name" | "capacityT" | "currentT" | "emptiedAt">,
  load: BinLoad,
  before?: BinLoad,
): Refusal | null => {
  const added = gramsInBin(bin, load) - gramsInBin(bin, before);
  const room = tonnesToGrams(bin.capacityT) - tonnesToGrams(bin.currentT);
  if (added <= 0 || added <= room) return null;
  return fieldRefusal(
    "bin_over_capacity",
    "binId",
    `This load would put ${bin.name} over its capacity. Choose another bin.`,
  );
};

/** For the bin as an edit would leave it. */
export const capacityRefusal = (
  bin: Pick<Bin, "capacityT" | "currentT">,
): Refusal | null => {
  if (tonnesToGrams(bin.currentT) <= tonnesToGrams(bin.capacityT)) return null;
  return fieldRefusal(
    "bin_over_capacity",
    "capacityT",
    "The capacity can't be less than the grain in the bin.",
  );
};

export const binDeleteRefusal = (
  bin: Pick<Bin, "name" | "currentT">,
): Refusal | null =>
  bin.currentT > 0
    ? {
        code: "bin_not_empty",
        message: `${bin.name} still holds grain. Empty it first.`,
      }
    : null;
