import {
  ALERT_SEVERITY_LABELS,
  CATEGORY_LABELS,
  SEVERITY_LABELS,
} from "@fencerow/core/labels/labels";
import type { Entry, Summary } from "@fencerow/core/scouting/summary";
import {
  applicationText,
  OWN_JOBS_NOTE,
} from "@fencerow/core/scouting/wording";
import { roundTo } from "@fencerow/core/units/conversions";
import { clockTimeIn } from "@fencerow/core/units/dates";
import type { Format } from "@fencerow/core/units/format";
import type { CsvCell } from "../csv";

type Column = [heading: string, value: (entry: Entry) => CsvCell];

/** About 10 cm. */
export const roundDegrees = (degrees: number): number => roundTo(degrees, 6);

const OWN_JOBS_COLUMN: Column = ["Caution", () => OWN_JOBS_NOTE];

/** The facts of an observation, as CSV, GeoJSON and KML all give them. */
export const entryColumns = (
  { ownJobsOnly }: Summary,
  format: Format,
): Column[] => {
  const { area, shortDistance } = format.measures;
  return [
    ["Number", (entry) => entry.number],
    ["Field", (entry) => entry.ground.name],
    ["Crop", (entry) => entry.ground.crop],
    ["Season", (entry) => entry.ground.year],
    ["Category", (entry) => CATEGORY_LABELS[entry.category]],
    ["Severity", (entry) => entry.severity],
    ["Severity in words", (entry) => SEVERITY_LABELS[entry.severity]!],
    ["Note", (entry) => entry.note],
    ["Author", (entry) => entry.author],
    ["Date", (entry) => format.calendarDate(entry.createdAt)],
    ["Time", (entry) => clockTimeIn(entry.createdAt, format.timeZone)],
    ["Time zone", () => format.timeZone],
    ["Latitude", (entry) => roundDegrees(entry.lat)],
    ["Longitude", (entry) => roundDegrees(entry.lon)],
    [
      "Position",
      ({ accuracyM }) => (accuracyM === null ? "Placed by hand" : "GPS"),
    ],
    [
      `Accuracy (${shortDistance.unit})`,
      ({ accuracyM }) =>
        accuracyM && roundTo(shortDistance.toDisplay(accuracyM), 1),
    ],
    ["Planted", ({ plantedAt }) => plantedAt && format.calendarDate(plantedAt)],
    [
      "Latest products",
      ({ applications }) =>
        applications.map((each) => applicationText(each, format)).join("; ") ||
        null,
    ],
    ...(ownJobsOnly ? [OWN_JOBS_COLUMN] : []),
    ["Photos", (entry) => entry.photoKeys.length],
    ["Alert", ({ alert }) => alert && ALERT_SEVERITY_LABELS[alert.severity]],
    ["Alert image before", ({ alert }) => alert && alert.baselineDate],
    ["Alert image after", ({ alert }) => alert && alert.imageDate],
    ["Alert index drop", ({ alert }) => alert && roundTo(alert.indexDrop, 3)],
    [
      `Alert area (${area.unit})`,
      ({ alert }) => alert && roundTo(area.toDisplay(alert.areaHa), 2),
    ],
  ];
};
