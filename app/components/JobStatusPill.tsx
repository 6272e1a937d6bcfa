import { JOB_STATUS_LABELS } from "@fencerow/core/labels/labels";
import type { JobStatus } from "@fencerow/core/records/job";
import type { ReactElement } from "react";
import type { Tone } from "../constants/theme";
import { Pill } from "./Pill";

const TONES: Record<JobStatus, Tone> = {
  planned: "neutral",
  in_progress: "primary",
  paused: "watch",
  done: "good",
  cancelled: "neutral",
};

export const JobStatusPill = ({
  status,
}: {
  status: JobStatus;
}): ReactElement => (
  <Pill label={JOB_STATUS_LABELS[status]} tone={TONES[status]} />
);
