import {
  cropAndSeason,
  JOB_TYPE_LABELS,
  seasonLabel,
} from "@fencerow/core/labels/labels";
import type { Format } from "@fencerow/core/units/format";
import type { FieldImage } from "@fencerow/core/api/layers";
import type { Season } from "@fencerow/core/records/field";
import type { Job } from "@fencerow/core/records/job";
import { weakMapMemoize } from "@reduxjs/toolkit";
import { type ReactElement, useCallback } from "react";
import { useFormat } from "../../hooks/useFormat";
import { jobDay } from "../../layers/jobLayers";
import { picksFor } from "../../layers/picks";
import type { SelectionProps } from "./selectionProps";
import { type Stop, Strip } from "./Strip";
import { useMissingDates } from "./useMissingDates";

const dateStops = weakMapMemoize(
  (
    images: readonly FieldImage[],
    missing: ReadonlySet<string>,
    format: Format,
  ): Stop[] =>
    images
      .map(({ date, cloudy }) => ({
        id: date,
        // Worded only when drawn: a year of daily images is slow to format on a phone.
        get label() {
          return format.day(date);
        },
        get name() {
          return `${format.date(date)}${cloudy ? ", cloudy" : ""}${missing.has(date) ? ", not saved" : ""}`;
        },
        detail: cloudy
          ? "cloudy"
          : missing.has(date)
            ? "not saved"
            : date.slice(0, 4),
        cloudy,
        faint: cloudy || missing.has(date),
      }))
      .reverse(),
);

const jobStops = weakMapMemoize((jobs: Job[], format: Format): Stop[] =>
  jobs.map((job) => {
    const label = JOB_TYPE_LABELS[job.type];
    const detail =
      job.status === "in_progress" ? "running now" : format.date(jobDay(job));
    return { id: job.id, label, detail, name: `${label}, ${detail}` };
  }),
);

const seasonStops = weakMapMemoize((seasons: Season[]): Stop[] =>
  seasons.map((season) => ({
    id: season.id,
    label: seasonLabel(season),
    detail: season.crop,
    name: cropAndSeason(season),
  })),
);

/** Picks what the layer shows: a date for imagery, a job for coverage and rate, a season for yield. */
export const SubjectStrip = ({
  sources,
  selection,
  onChange,
}: SelectionProps): ReactElement | null => {
  const format = useFormat();
  const { kind, image, job, season } = picksFor(selection, sources);
  const missing = useMissingDates(sources.images);
  const picks = image ? "date" : job ? "jobId" : "seasonId";
  const onChoose = useCallback(
    (id: string) => onChange({ [picks]: id }),
    [onChange, picks],
  );

  if (image) {
    return (
      <Strip
        label="Image date"
        stops={dateStops(sources.images, missing, format)}
        stopWidth={68}
        chosenId={image.date}
        onChoose={onChoose}
      />
    );
  }
  if (job) {
    const jobs = kind === "rate" ? sources.rateJobs : sources.coverageJobs;
    return (
      <Strip
        label="Job"
        stops={jobStops(jobs, format)}
        stopWidth={100}
        chosenId={job.id}
        onChoose={onChoose}
      />
    );
  }
  return season ? (
    <Strip
      label="Season"
      stops={seasonStops(sources.yieldSeasons)}
      stopWidth={100}
      chosenId={season.id}
      onChoose={onChoose}
    />
  ) : null;
};
