import type { Refusal } from "@fencerow/core/api/envelopes";
import type { Job, JobStatus, StatusRequest } from "@fencerow/core/records/job";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { ConfirmSheet } from "../../components/ConfirmSheet";
import { Notice } from "../../components/Notice";
import { toastSaved } from "../../components/toast";
import { shared } from "../../constants/sharedStyles";
import { useOutbox } from "../../hooks/useOutbox";
import { useRecord } from "../../hooks/useRecords";

const VERBS: Record<JobStatus, string> = {
  planned: "Plan",
  in_progress: "Start",
  paused: "Pause",
  done: "Complete",
  cancelled: "Cancel job",
};

export const moveLabel = (job: Job, to: JobStatus): string =>
  job.status === "paused" ? "Resume" : VERBS[to];

interface StatusMove {
  move: (request: StatusRequest) => void;
  busy: boolean;
  /** The refusal, or the question about starting manually. Render it above the buttons. */
  outcome: ReactNode;
}

export const useStatusMove = (job: Job): StatusMove => {
  const { changeJobStatus } = useOutbox();
  const machine = useRecord("machines", job.machineId);
  const [busy, setBusy] = useState(false);
  const [refused, setRefused] = useState<{
    request: StatusRequest;
    refusal: Refusal;
  } | null>(null);

  const move = async (request: StatusRequest): Promise<void> => {
    setRefused(null);
    setBusy(true);
    const result = await changeJobStatus(job.id, request);
    setBusy(false);
    if (!result.ok) setRefused({ request, refusal: result.refusal });
    else if (!result.sent) toastSaved("Status", result);
  };

  const outcome =
    refused?.refusal.code === "machine_offline" ? (
      <ConfirmSheet
        title="Start manually?"
        message={`${machine?.name ?? "The machine"} is offline. Coverage fills in if its device sends its track later.`}
        confirmLabel="Start manually"
        onClose={() => setRefused(null)}
        onConfirm={() => move({ ...refused.request, manual: true })}
      />
    ) : (
      refused && (
        <View style={shared.wholeRow}>
          <Notice tone="alert">{refused.refusal.message}</Notice>
        </View>
      )
    );
  return { move, busy, outcome };
};
