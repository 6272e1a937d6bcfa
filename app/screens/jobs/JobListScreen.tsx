import { byUrgency } from "@fencerow/core/jobs/order";
import { isFinished } from "@fencerow/core/jobs/progress";
import {
  choicesOf,
  JOB_STATUS_LABELS,
  JOB_TYPE_LABELS,
} from "@fencerow/core/labels/labels";
import type { Job, JobStatus, JobType } from "@fencerow/core/records/job";
import { type ReactElement, useMemo, useState } from "react";
import { ActionButton } from "../../components/ActionButton";
import { ChipMenu } from "../../components/ChipMenu";
import type { EmptyStateProps } from "../../components/EmptyState";
import { JobCard } from "../../components/JobCard";
import { PageHeading } from "../../components/PageHeading";
import { RecordList } from "../../components/RecordList";
import { Screen } from "../../components/Screen";
import { useCan } from "../../hooks/useMembership";
import { useRecords } from "../../hooks/useRecords";
import { useStack } from "../../navigation/useStack";

type StatusFilter = JobStatus | "open" | "all";

const STATUS_CHOICES = choicesOf<StatusFilter>({
  all: "All statuses",
  open: "Open",
  ...JOB_STATUS_LABELS,
});
const TYPE_CHOICES = choicesOf({ all: "All types", ...JOB_TYPE_LABELS });

const hasStatus = (job: Job, status: StatusFilter): boolean =>
  status === "open"
    ? !isFinished(job)
    : status === "all" || job.status === status;

export const JobListScreen = (): ReactElement => {
  const stack = useStack();
  const mayPlan = useCan("jobs.edit");
  const jobs = useRecords("jobs");
  const [status, setStatus] = useState<StatusFilter>("open");
  const [type, setType] = useState<JobType | "all">("all");
  const shown = useMemo(
    () =>
      jobs
        .filter(
          (job) =>
            hasStatus(job, status) && (type === "all" || job.type === type),
        )
        .sort(byUrgency),
    [jobs, status, type],
  );

  const showAll = (): void => {
    setStatus("all");
    setType("all");
  };
  const empty: EmptyStateProps =
    jobs.length > 0
      ? {
          icon: "clipboard-search-outline",
          title:
            status === "open" && type === "all"
              ? "No open jobs"
              : "No jobs match",
          message: "Other jobs are hidden by the filters.",
          action: { label: "Show all jobs", onPress: showAll },
        }
      : {
          icon: "clipboard-check-outline",
          title: mayPlan ? "Plan your first job" : "No jobs for you yet",
          message: mayPlan
            ? "Choose a field, a machine and a day. Progress fills in as the machine works."
            : "Jobs appear here when a manager assigns them to you.",
        };

  return (
    <Screen
      scroll={false}
      footer={
        mayPlan && (
          <ActionButton
            icon="plus"
            label="New job"
            onPress={() => stack.navigate("JobEditor", {})}
          />
        )
      }
    >
      <RecordList
        kinds={["jobs", "fields"]}
        data={shown}
        renderItem={(job) => <JobCard job={job} />}
        empty={empty}
        header={
          <PageHeading title="Jobs">
            {jobs.length > 0 && (
              <>
                <ChipMenu
                  label="Status"
                  choices={STATUS_CHOICES}
                  value={status}
                  active={status !== "all"}
                  onChange={setStatus}
                />
                <ChipMenu
                  label="Type"
                  choices={TYPE_CHOICES}
                  value={type}
                  active={type !== "all"}
                  onChange={setType}
                />
              </>
            )}
          </PageHeading>
        }
      />
    </Screen>
  );
};
