import type { FieldImage } from "@fencerow/core/api/layers";
import type { HealthAlert } from "@fencerow/core/records/alert";
import type { Season } from "@fencerow/core/records/field";
import type { Job } from "@fencerow/core/records/job";
import { clearImageBefore, latestClearImage } from "./images";
import type { LayerKind, LayerSelection } from "./selection";
import type { FieldSources } from "./useFieldSources";

type Choosable = Pick<
  FieldSources,
  "images" | "seasons" | "coverageJobs" | "rateJobs" | "yieldSeasons"
>;

/** Rate and yield are offered only where there is something to show. */
export const offeredLayers = ({
  rateJobs,
  yieldSeasons,
}: Choosable): LayerKind[] => [
  "satellite",
  "index",
  "change",
  "coverage",
  ...(rateJobs.length > 0 ? (["rate"] as const) : []),
  ...(yieldSeasons.length > 0 ? (["yield"] as const) : []),
];

/** The records behind one layer. Those that its kind has no use for are left out. */
export interface Picks {
  kind: LayerKind;
  image?: FieldImage;
  baseline?: FieldImage;
  job?: Job;
  season?: Season;
}

export const pickedImage = (
  images: readonly FieldImage[],
  date: string | undefined,
): FieldImage | undefined =>
  images.find((image) => image.date === date) ??
  latestClearImage(images) ??
  images.at(-1);

export const picksFor = (
  selection: LayerSelection,
  sources: Choosable,
): Picks => {
  const { kind } = selection;
  if (kind === "yield") {
    const seasons = sources.yieldSeasons;
    return {
      kind,
      season: seasons.find(({ id }) => id === selection.seasonId) ?? seasons[0],
    };
  }
  if (kind === "coverage" || kind === "rate") {
    const jobs = kind === "rate" ? sources.rateJobs : sources.coverageJobs;
    const job = jobs.find(({ id }) => id === selection.jobId) ?? jobs[0];
    return {
      kind,
      job,
      season: sources.seasons.find(({ id }) => id === job?.seasonId),
    };
  }
  const { images } = sources;
  const image = pickedImage(images, selection.date);
  if (kind !== "change" || !image) return { kind, image };
  const baseline =
    images.find(
      ({ date }) => date === selection.baseline && date < image.date,
    ) ?? clearImageBefore(images, image.date);
  return { kind, image, baseline };
};

/** The dates on either side, then the other layers. */
export const oneTapFrom = (
  selection: LayerSelection,
  sources: Choosable,
): Picks[] => {
  const { images } = sources;
  const { image } = picksFor(selection, sources);
  const dates = image
    ? [-1, 1].flatMap((step) => images[images.indexOf(image) + step] ?? [])
    : [];
  return [
    ...dates.map(({ date }) => ({ date })),
    ...offeredLayers(sources)
      .filter((kind) => kind !== selection.kind)
      .map((kind) => ({ kind })),
  ].map((change) => picksFor({ ...selection, ...change }, sources));
};

/** What a comparison opens with on the left: the same layer one clear image earlier, else the vegetation or the ground. */
export const counterpartOf = (
  selection: LayerSelection,
  sources: Choosable,
): LayerSelection => {
  const { kind, image } = picksFor(selection, sources);
  const earlier =
    image && kind !== "change" && clearImageBefore(sources.images, image.date);
  return earlier
    ? { ...selection, date: earlier.date }
    : { ...selection, kind: kind === "index" ? "satellite" : "index" };
};

/** Open alerts, and scouted ones that were raised by an image being shown. */
export const alertsOnMap = (
  alerts: readonly HealthAlert[],
  shown: readonly Picks[],
): HealthAlert[] =>
  alerts.filter(
    ({ status, imageDate }) =>
      status === "open" ||
      (status === "scouted" &&
        shown.some(({ image }) => image?.date === imageDate)),
  );
