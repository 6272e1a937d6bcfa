import { progressPct } from "@fencerow/core/jobs/progress";
import type { Job } from "@fencerow/core/records/job";
import { useRecord } from "./useRecords";

interface JobPlace {
  fieldName: string;
  crop: string;
  /** The crop for converting the job's rates. Only grain is shown in bushels. */
  grain: string | null;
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
    grain: job.type === "harvest" ? crop : null,
    areaHa,
    progress: progressPct(job.coveredHa, areaHa),
  };
};
