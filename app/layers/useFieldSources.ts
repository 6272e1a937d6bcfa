import type { FieldImage, FieldImagery } from "@fencerow/core/api/layers";
import type { HealthAlert } from "@fencerow/core/records/alert";
import type { Field, Season } from "@fencerow/core/records/field";
import type { Job } from "@fencerow/core/records/job";
import type { Observation } from "@fencerow/core/records/observation";
import { latestSeasonFirst } from "@fencerow/core/seasons/order";
import { useMemo } from "react";
import { useCan } from "../hooks/useMembership";
import { useRecords } from "../hooks/useRecords";
import type { ShownReply } from "../hooks/useReply";
import { hasRates, hasYield, latestJobFirst } from "./jobLayers";
import { useFieldImagery } from "./useLayerLists";

/** All that one field's layers can be made from. Jobs and seasons are newest first, images oldest first. */
export interface FieldSources {
  field: Field;
  imagery: ShownReply<FieldImagery>;
  images: readonly FieldImage[];
  alerts: HealthAlert[];
  /** This season's. */
  observations: Observation[];
  seasons: Season[];
  jobs: Job[];
  coverageJobs: Job[];
  rateJobs: Job[];
  yieldSeasons: Season[];
}

const NO_IMAGES: readonly FieldImage[] = [];

export const useFieldSources = (field: Field): FieldSources => {
  const imagery = useFieldImagery(field);
  const allAlerts = useRecords("alerts");
  const allSeasons = useRecords("seasons");
  const allJobs = useRecords("jobs");
  const seesYield = useCan("harvest.read");

  const allObservations = useRecords("observations");
  const observations = useMemo(
    () => allObservations.filter(({ seasonId }) => seasonId === field.seasonId),
    [allObservations, field.seasonId],
  );

  const records = useMemo(() => {
    const isHere = ({ fieldId }: { fieldId: string }): boolean =>
      fieldId === field.id;
    const jobs = allJobs.filter(isHere).sort(latestJobFirst);
    const seasons = allSeasons.filter(isHere).sort(latestSeasonFirst);
    const coverageJobs = jobs.filter((job) => job.layersVersion);
    const harvests = seesYield ? coverageJobs.filter(hasYield) : [];
    return {
      alerts: allAlerts.filter(isHere),
      seasons,
      jobs,
      coverageJobs,
      rateJobs: coverageJobs.filter(hasRates),
      yieldSeasons: seasons.filter(({ id }) =>
        harvests.some((job) => job.seasonId === id),
      ),
    };
  }, [field.id, allAlerts, allSeasons, allJobs, seesYield]);

  return {
    field,
    imagery,
    images: imagery.data?.images ?? NO_IMAGES,
    observations,
    ...records,
  };
};
