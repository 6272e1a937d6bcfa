import { byUrgency } from "@fencerow/core/jobs/order";
import { isFinished } from "@fencerow/core/jobs/progress";
import {
  JOB_STATUS_LABELS,
  JOB_TYPE_LABELS,
} from "@fencerow/core/labels/labels";
import type { Job } from "@fencerow/core/records/job";
import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useMemo, useState } from "react";
import { ActionButton } from "../../components/ActionButton";
import { AwaitingSync } from "../../components/AwaitingSync";
import { Card } from "../../components/Card";
import { ChoiceSheet } from "../../components/ChoiceSheet";
import { EmptyState } from "../../components/EmptyState";
import { type FrameProps, Screen } from "../../components/Screen";
import { useKeepAwake } from "../../device/useKeepAwake";
import { useFormat } from "../../hooks/useFormat";
import {
  useListsReady,
  useRecord,
  useRecords,
  useRecordsById,
} from "../../hooks/useRecords";
import { useRefresh } from "../../hooks/useSyncState";
import { useStack } from "../../navigation/useStack";
import { JobProgress } from "../jobs/JobProgress";
import { SprayCard } from "../weather/SprayCard";
import { WeatherCard } from "../weather/WeatherCard";
import { Gauges } from "./Gauges";
import { JobToggle } from "./JobToggle";
import { LinkNotice } from "./LinkNotice";
import { MachineCard } from "./MachineCard";

interface Props extends Pick<FrameProps, "title" | "actions" | "children"> {
  /** Left out for an operator, whose machine is that of their job. */
  machineId?: string;
}

export const CabPanel = ({
  machineId,
  children,
  ...frame
}: Props): ReactElement => {
  const stack = useStack();
  const format = useFormat();
  const ready = useListsReady("jobs", "machines", "fields");
  const allJobs = useRecords("jobs");
  const fields = useRecordsById("fields");
  const [chosenId, setChosenId] = useState<string>();
  const [choosing, setChoosing] = useState(false);
  const jobs = useMemo(
    () =>
      allJobs
        .filter(
          (job) =>
            !isFinished(job) && (!machineId || job.machineId === machineId),
        )
        .sort(byUrgency),
    [allJobs, machineId],
  );
  const job = jobs.find(({ id }) => id === chosenId) ?? jobs[0];
  // Pausing a job moves it down the order, and the panel must not jump to another under the thumb.
  const running = jobs.find(({ status }) => status === "in_progress");
  const [lastRunningId, setLastRunningId] = useState<string>();
  if (running && running.id !== lastRunningId) {
    setLastRunningId(running.id);
    setChosenId(running.id);
  }
  const machine = useRecord("machines", machineId ?? job?.machineId);
  const field = job && fields[job.fieldId];
  useKeepAwake(useIsFocused() && running !== undefined);
  const nameOf = ({ type, fieldId }: Job): string =>
    `${JOB_TYPE_LABELS[type]}, ${fields[fieldId]?.name}`;

  return (
    <Screen
      {...frame}
      refresh={useRefresh()}
      footer={ready && job && <JobToggle key={job.id} job={job} />}
    >
      {!ready ? (
        <AwaitingSync />
      ) : (
        <>
          {machine && (
            <>
              <LinkNotice />
              <MachineCard machine={machine} />
              {children}
              <Gauges machineId={machine.id} job={job} />
            </>
          )}
          {job && (
            <Card
              onPress={() => stack.navigate("JobDetail", { jobId: job.id })}
            >
              <JobProgress job={job} caption={nameOf(job)} />
            </Card>
          )}
          {field &&
            (job.type === "spraying" ? (
              <SprayCard fieldId={field.id} />
            ) : (
              <WeatherCard field={field} />
            ))}
          {jobs.length > 1 && (
            <ActionButton
              look="outline"
              icon="swap-horizontal"
              label="Choose another job"
              onPress={() => setChoosing(true)}
            />
          )}
          {!machine && !job && (
            <EmptyState
              icon="tractor-variant"
              title="No job to drive"
              message="Your machine's gauges appear here when a manager assigns you a job."
            />
          )}
        </>
      )}
      {choosing && (
        <ChoiceSheet
          label="Job"
          value={job?.id}
          choices={jobs.map((option) => ({
            value: option.id,
            label: `${nameOf(option)} · ${option.startedAt ? JOB_STATUS_LABELS[option.status] : format.day(option.scheduledFor)}`,
          }))}
          onChange={setChosenId}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
};
