import { progressPct } from "@fencerow/core/jobs/progress";
import type { Job } from "@fencerow/core/records/job";
import { useRecord } from "./useRecords";

interface JobPlace {
  fieldName: string;
  crop: string;
  areaHa: number;
  progress: number;
}

/** A job that has started keeps its season's crop and area, whatever the field grows now. */
export const useJobPlace = (job: Job): JobPlace => {
  const field = useRecord("fields", job.fieldId);
  const { crop = "", areaHa = 0 } =
    useRecord("seasons", job.seasonId) ?? field ?? {};
  return {
    fieldName: field?.name ?? "Field",
    crop,
    areaHa,
    progress: progressPct(job.coveredHa, areaHa),
  };
};
