import { nameKey } from "../records/common";
import { KG_PER_LB } from "./conversions";

export interface Crop {
  key: string;
  name: string;
  lbPerBu: number;
  standardMoisturePct: number;
  otherNames: string[];
}

const crop = (
  name: string,
  lbPerBu: number,
  standardMoisturePct: number,
  ...otherNames: string[]
): Crop => ({
  key: nameKey(name),
  name,
  lbPerBu,
  standardMoisturePct,
  otherNames,
});

/** Crops with a trade bushel weight and moisture. A field may grow any other. */
export const CROPS: readonly Crop[] = [
  crop("Corn", 56, 15.5, "maize"),
  crop("Soybeans", 60, 13, "soybean", "soy", "soya", "soy beans", "soya beans"),
  crop("Wheat", 60, 13.5),
  crop("Barley", 48, 14.5),
  crop("Oats", 32, 14, "oat"),
  crop("Canola", 50, 8.5, "rapeseed", "oilseed rape"),
  crop("Sorghum", 56, 14, "milo", "grain sorghum"),
  crop("Rye", 56, 14),
  crop("Rice", 45, 12),
];

const CROP_BY_NAME = new Map(
  CROPS.flatMap((known) =>
    [known.key, ...known.otherNames].map((name) => [name, known] as const),
  ),
);

/** The form in which two crops count as the same: "Maize", "corn " and "Corn" all give "corn". */
export const cropKey = (name: string): string => {
  const key = nameKey(name);
  return CROP_BY_NAME.get(key)?.key ?? key;
};

/** The heading under which a crop's fields are grouped. */
export const cropName = (name: string): string =>
  CROP_BY_NAME.get(nameKey(name))?.name ?? name.trim();

/** Winter and spring wheat are averaged apart, but both are traded as wheat. */
const tradedAs = (name: string): Crop | undefined =>
  CROP_BY_NAME.get(nameKey(name).replace(/^(winter|spring|fall|durum) /, ""));

/** Null for a crop that is not traded by the bushel. */
export const kgPerBushel = (name: string): number | null => {
  const traded = tradedAs(name);
  return traded ? traded.lbPerBu * KG_PER_LB : null;
};

/** The farm's own standard, else the trade's, else null. */
export const standardMoisturePct = (
  name: string,
  farmStandards: Record<string, number> = {},
): number | null => {
  const traded = tradedAs(name);
  const own = new Map(
    Object.entries(farmStandards).map(([key, pct]) => [cropKey(key), pct]),
  );
  return (
    own.get(cropKey(name)) ??
    (traded ? (own.get(traded.key) ?? traded.standardMoisturePct) : null)
  );
};
