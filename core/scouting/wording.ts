import {
  CATEGORY_LABELS,
  cropAndSeason,
  JOB_TYPE_LABELS,
  SEVERITY_LABELS,
} from "../labels/labels";
import type { HealthAlert } from "../records/alert";
import type { Observation } from "../records/observation";
import type { Format } from "../units/format";
import type { Application } from "./cropHistory";
import type { Entry, Ground } from "./summary";

export const OWN_JOBS_NOTE =
  "Planting dates and products come only from the sender's own jobs, so some may be missing.";

/** 4 of 5 · heavy */
export const severityText = (severity: number): string =>
  `${severity} of 5 · ${SEVERITY_LABELS[severity]!.toLowerCase()}`;

/** Disease in Mill Pond */
export const entryTitle = ({ category, ground }: Entry): string =>
  `${CATEGORY_LABELS[category]} in ${ground.name}`;

/** Mill Pond · Corn 2026 · 7.2 ha */
export const groundText = (ground: Ground, format: Format): string =>
  `${ground.name} · ${cropAndSeason(ground)} · ${format.area(ground.areaHa)}`;

export const placementText = (
  { accuracyM }: Pick<Observation, "accuracyM">,
  format: Format,
): string =>
  accuracyM === null
    ? "Placed by hand"
    : `GPS, within ${format.distance(Math.max(1, accuracyM))}`;

/** Glyphosate 2 L/ha, 9 Jun 2026 */
export const applicationText = (
  { type, product, rate, at }: Application,
  format: Format,
): string =>
  `${product || JOB_TYPE_LABELS[type]}${rate ? ` ${format.rate(rate.value, rate.unit)}` : ""}, ${format.date(at)}`;

/** Index down 0.18 on 0.5 ha */
export const dropText = (alert: HealthAlert, format: Format): string => {
  // Cut off, not rounded: a low alert's 0.147 must not read as 0.15, which is medium.
  const drop = Math.floor(Math.round(alert.indexDrop * 1000) / 10) / 100;
  return `${alert.wholeField ? "Whole field: index" : "Index"} down ${format.number(drop, 2)} on ${format.area(alert.areaHa)}`;
};

/** From a medium alert · Index down 0.18 on 0.5 ha */
export const originText = (alert: HealthAlert, format: Format): string =>
  `From a ${alert.severity} alert · ${dropText(alert, format)}`;

export type Fact = [name: string, lines: string[]];

export const entryFacts = (entry: Entry, format: Format): Fact[] => [
  ["Seen", [format.dateTime(entry.createdAt), `by ${entry.author}`]],
  ["Where", [format.coordinates(entry), placementText(entry, format)]],
  [
    "Crop",
    [
      cropAndSeason(entry.ground),
      entry.plantedAt
        ? `Planted ${format.date(entry.plantedAt)}`
        : "No planting recorded",
    ],
  ],
  [
    "Latest products applied",
    entry.applications.length > 0
      ? entry.applications.map((each) => applicationText(each, format))
      : ["None recorded"],
  ],
];

const NO_BREAK_SPACE = "\u00a0";

/** Yesterday, 09:14 · 4 photos · waiting to send */
export const listLine = (
  { createdAt, photoKeys }: Observation,
  { waiting, now }: { waiting: boolean; now: number },
  format: Format,
): string =>
  [
    `${format.relativeDay(createdAt, now)}, ${format.time(createdAt)}`,
    photoKeys.length > 0 && format.count(photoKeys.length, "photo"),
    waiting && "waiting to send",
  ]
    .flatMap((part) => (part ? part.replace(/ /g, NO_BREAK_SPACE) : []))
    .join(" · ");

const DISMISSED_FOR = {
  stale: "dismissed, as the image was old",
  harvest: "dismissed, as harvest had begun",
};

export const alertStateText = ({
  status,
  dismissedReason,
}: HealthAlert): string => {
  if (status === "open") return "not scouted yet";
  return status === "dismissed" && dismissedReason
    ? DISMISSED_FOR[dismissedReason]
    : status;
};
