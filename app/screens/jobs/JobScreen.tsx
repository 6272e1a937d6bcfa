import { can, canMoveJob } from "@fencerow/core/access/roles";
import { isFinished } from "@fencerow/core/jobs/progress";
import { cropAndSeason, JOB_TYPE_LABELS } from "@fencerow/core/labels/labels";
import { type ReactElement, useState } from "react";
import { Card } from "../../components/Card";
import { IconAction } from "../../components/IconAction";
import { JobStatusPill } from "../../components/JobStatusPill";
import { ListRow } from "../../components/ListRow";
import { JobCoverageMap } from "./JobCoverageMap";
import { MissingRecord } from "../../components/MissingRecord";
import { Screen } from "../../components/Screen";
import { useMember } from "../../hooks/useMembership";
import { useRecord } from "../../hooks/useRecords";
import { useRefresh } from "../../hooks/useSyncState";
import type { ScreenProps } from "../../types/navigation";
import { JobProgress } from "./JobProgress";
import { JobRecords } from "./JobRecords";
import { StatusButtons } from "./StatusButtons";
import { StatusHistory } from "./StatusHistory";

export const JobScreen = ({
  route,
  navigation,
}: ScreenProps<"JobDetail">): ReactElement => {
  const member = useMember();
  const job = useRecord("jobs", route.params.jobId);
  const field = useRecord("fields", job?.fieldId);
  const season = useRecord("seasons", job?.seasonId ?? field?.seasonId);
  const refresh = useRefresh();
  const [backdating, setBackdating] = useState(false);
  if (!job || !field) return <MissingRecord what="job" />;
  const movable = canMoveJob(member, job) && !isFinished(job);

  return (
    <Screen
      title={JOB_TYPE_LABELS[job.type]}
      refresh={refresh}
      actions={
        can(member.role, "jobs.edit") && (
          <IconAction
            icon="pencil-outline"
            label="Edit job"
            onPress={() => navigation.navigate("JobEditor", { jobId: job.id })}
          />
        )
      }
      footer={
        movable && (
          <StatusButtons
            job={job}
            backdating={backdating}
            onBackdated={() => setBackdating(false)}
          />
        )
      }
    >
      <Card>
        <ListRow
          title={field.name}
          detail={season && cropAndSeason(season)}
          trailing={<JobStatusPill status={job.status} />}
          onPress={
            field.deletedAt
              ? undefined
              : () => navigation.navigate("FieldDetail", { fieldId: field.id })
          }
        />
        {job.status !== "cancelled" && (
          <JobProgress job={job} caption="Progress" />
        )}
      </Card>
      <JobCoverageMap job={job} field={field} />
      <JobRecords job={job} />
      <StatusHistory
        job={job}
        onBackdate={movable ? () => setBackdating(true) : undefined}
      />
    </Screen>
  );
};
