import type { SummarySource } from "@fencerow/core/scouting/summary";
import { useMemo } from "react";
import { useFarm, useMember } from "../../../hooks/useMembership";
import { useRecords, useRecordsById } from "../../../hooks/useRecords";

export const useSummarySource = (): SummarySource => {
  const farmName = useFarm().name;
  const ownJobsOnly = useMember().role === "operator";
  const fields = useRecordsById("fields");
  const seasons = useRecordsById("seasons");
  const members = useRecordsById("members");
  const alerts = useRecordsById("alerts");
  const jobs = useRecords("jobs");
  return useMemo(
    () => ({ farmName, ownJobsOnly, fields, seasons, members, alerts, jobs }),
    [farmName, ownJobsOnly, fields, seasons, members, alerts, jobs],
  );
};
