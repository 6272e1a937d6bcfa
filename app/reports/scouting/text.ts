import { CATEGORY_LABELS } from "@fencerow/core/labels/labels";
import type { Entry, Summary } from "@fencerow/core/scouting/summary";
import {
  applicationText,
  groundText,
  originText,
  OWN_JOBS_NOTE,
  placementText,
  severityText,
} from "@fencerow/core/scouting/wording";
import type { Format } from "@fencerow/core/units/format";
import { zoneName } from "../page";

/** What there is to say of an observation, below its heading. */
export const entryLines = (entry: Entry, format: Format): string[] => {
  const { alert, plantedAt, photoKeys } = entry;
  return [
    entry.note,
    `Seen ${format.dateTime(entry.createdAt)} by ${entry.author}`,
    `${format.coordinates(entry)} · ${placementText(entry, format)}`,
    alert &&
      `${originText(alert, format)}, ${format.dateRange(alert.baselineDate, alert.imageDate)}`,
    plantedAt && `Planted ${format.date(plantedAt)}`,
    ...entry.applications.map(
      (each) => `Applied: ${applicationText(each, format)}`,
    ),
    photoKeys.length > 0 && `${format.count(photoKeys.length, "photo")} taken`,
  ].filter((line): line is string => Boolean(line));
};

export const scoutingText = (summary: Summary, format: Format): string =>
  [
    `Scouting at ${summary.farmName}\n${format.dateRange(summary.from, summary.to)} · ${zoneName(format.timeZone)}`,
    ...summary.sections.flatMap(({ ground, entries }) => [
      groundText(ground, format),
      ...entries.map((entry) =>
        [
          `${entry.number}. ${CATEGORY_LABELS[entry.category]}, ${severityText(entry.severity)}`,
          ...entryLines(entry, format),
        ].join("\n"),
      ),
    ]),
    ...(summary.ownJobsOnly ? [OWN_JOBS_NOTE] : []),
  ].join("\n\n");
