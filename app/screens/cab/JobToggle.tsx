import type { Job } from "@fencerow/core/records/job";
import { type ReactElement, useState } from "react";
import { Text } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { Sheet } from "../../components/Sheet";
import { shared } from "../../constants/sharedStyles";
import { moveLabel, useStatusMove } from "../jobs/useStatusMove";

export const JobToggle = ({ job }: { job: Job }): ReactElement => {
  const { move, busy, outcome } = useStatusMove(job);
  const [stopping, setStopping] = useState(false);
  const close = (): void => setStopping(false);
  const stop = (status: "paused" | "done"): void => {
    close();
    move({ status });
  };

  return (
    <>
      {outcome}
      {job.status === "in_progress" ? (
        <ActionButton
          large
          busy={busy}
          icon="stop-circle-outline"
          label="Stop job"
          onPress={() => setStopping(true)}
        />
      ) : (
        <ActionButton
          large
          busy={busy}
          icon="play-circle-outline"
          label={`${moveLabel(job, "in_progress")} job`}
          onPress={() => move({ status: "in_progress" })}
        />
      )}
      {stopping && (
        <Sheet title="Stop this job?" closeLabel="Keep working" onClose={close}>
          <Text style={shared.body}>
            Pause it to go on later. Complete it when the field is finished.
          </Text>
          <ActionButton
            large
            look="outline"
            icon="pause"
            label="Pause"
            onPress={() => stop("paused")}
          />
          <ActionButton
            large
            icon="check"
            label="Complete"
            onPress={() => stop("done")}
          />
        </Sheet>
      )}
    </>
  );
};
