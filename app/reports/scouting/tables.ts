import type { Summary } from "@fencerow/core/scouting/summary";
import type { Format } from "@fencerow/core/units/format";
import { toCsv } from "../csv";
import { entryColumns, roundDegrees } from "./columns";

export const scoutingCsv = (summary: Summary, format: Format): string => {
  const columns = entryColumns(summary, format);
  return toCsv([
    columns.map(([heading]) => heading),
    ...summary.entries.map((entry) => columns.map(([, value]) => value(entry))),
  ]);
};

/** "Alert area (ha)" becomes `alert_area_ha`, which a GIS can query without quotes. */
const propertyName = (heading: string): string =>
  heading.toLowerCase().match(/\w+/g)!.join("_");

/** Points only, so that a GIS opens it as one layer. */
export const scoutingGeoJson = (summary: Summary, format: Format): string => {
  const columns = entryColumns(summary, format).map(
    ([heading, value]) => [propertyName(heading), value] as const,
  );
  const features = summary.entries.map((entry) => ({
    type: "Feature",
    geometry: {
      type: "Point",
      coordinates: [entry.lon, entry.lat].map(roundDegrees),
    },
    properties: Object.fromEntries(
      columns.map(([name, value]) => [name, value(entry)]),
    ),
  }));
  return JSON.stringify({ type: "FeatureCollection", features }, null, 1);
};
