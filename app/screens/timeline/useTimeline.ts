import {
  timelineSchema,
  type TimelineEvent,
} from "@fencerow/core/api/timeline";
import { fieldEvents } from "@fencerow/core/timeline/fieldEvents";
import { MINUTE_MS } from "@fencerow/core/units/dates";
import { useMemo } from "react";
import { useCan, useFarm } from "../../hooks/useMembership";
import { useRecords } from "../../hooks/useRecords";
import { useReply } from "../../hooks/useReply";

const useOnField = <Kind extends "jobs" | "observations" | "alerts" | "loads">(
  kind: Kind,
  fieldId: string,
) => {
  const records = useRecords(kind);
  return useMemo(
    () => records.filter((record) => record.fieldId === fieldId),
    [records, fieldId],
  );
};

export const useTimeline = (
  fieldId: string,
): { events: TimelineEvent[]; loadsMissing: boolean } => {
  const { timeZone } = useFarm();
  const jobs = useOnField("jobs", fieldId);
  const observations = useOnField("observations", fieldId);
  const alerts = useOnField("alerts", fieldId);
  const ownLoads = useOnField("loads", fieldId);
  // Only a manager's phone holds loads. The others learn from the server that one was taken.
  const { data, error } = useReply(
    useCan("harvest.read") ? null : `/fields/${fieldId}/timeline`,
    timelineSchema,
    { maxAgeMs: MINUTE_MS },
  );

  const events = useMemo(() => {
    const loads =
      data?.items
        .filter(({ kind }) => kind === "load")
        .map(({ refId, ts }) => ({ id: refId, ts })) ?? ownLoads;
    return fieldEvents(
      fieldId,
      { jobs, observations, alerts, loads },
      timeZone,
    );
  }, [fieldId, jobs, observations, alerts, ownLoads, data, timeZone]);

  return { events, loadsMissing: !data && error !== null };
};
