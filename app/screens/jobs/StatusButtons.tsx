import { NEXT_STATUSES } from "@fencerow/core/jobs/status";
import type { Job, JobStatus } from "@fencerow/core/records/job";
import { type ReactElement, useState } from "react";
import { ActionButton } from "../../components/ActionButton";
import { ConfirmSheet } from "../../components/ConfirmSheet";
import { BackdateSheet } from "./BackdateSheet";
import { moveLabel, useStatusMove } from "./useStatusMove";

/** The two moves that can't be undone. */
const QUESTIONS = {
  done: {
    title: "Complete this job?",
    message:
      "A completed job can't be started again. Pause it if there is more to do.",
    confirmLabel: "Complete job",
    cancelLabel: "Not yet",
  },
  cancelled: {
    title: "Cancel this job?",
    message: "It stays in the list, and can't be started.",
    confirmLabel: "Cancel job",
    cancelLabel: "Keep it",
    destructive: true,
  },
};

interface Props {
  job: Job;
  backdating: boolean;
  onBackdated: () => void;
}

export const StatusButtons = ({
  job,
  backdating,
  onBackdated,
}: Props): ReactElement => {
  const { move, busy, outcome } = useStatusMove(job);
  const [asking, setAsking] = useState<keyof typeof QUESTIONS | null>(null);
  const press = (status: JobStatus): void =>
    status === "done" || status === "cancelled"
      ? setAsking(status)
      : move({ status });
  const isMain = (status: JobStatus): boolean =>
    status === "in_progress" || status === "done";
  const mainLast = [...NEXT_STATUSES[job.status]].sort(
    (a, b) => Number(isMain(a)) - Number(isMain(b)),
  );

  return (
    <>
      {outcome}
      {mainLast.map((status) => (
        <ActionButton
          key={status}
          label={moveLabel(job, status)}
          look={isMain(status) ? "solid" : "outline"}
          disabled={busy}
          onPress={() => press(status)}
        />
      ))}
      {asking && (
        <ConfirmSheet
          {...QUESTIONS[asking]}
          onClose={() => setAsking(null)}
          onConfirm={() => move({ status: asking })}
        />
      )}
      {backdating && (
        <BackdateSheet job={job} onMove={move} onClose={onBackdated} />
      )}
    </>
  );
};
