import { JOB_STATUS_LABELS } from "@fencerow/core/labels/labels";
import type { Job } from "@fencerow/core/records/job";
import type { ReactElement } from "react";
import { Text } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { Card } from "../../components/Card";
import { FactRow } from "../../components/FactRow";
import { shared } from "../../constants/sharedStyles";
import { useFormat } from "../../hooks/useFormat";

const describe = (
  { status, manual }: Job["statusChanges"][number],
  index: number,
): string => {
  if (status === "done") return "Completed";
  if (status !== "in_progress") return JOB_STATUS_LABELS[status];
  return `${index === 0 ? "Started" : "Resumed"}${manual ? " manually" : ""}`;
};

export const StatusHistory = ({
  job,
  onBackdate,
}: {
  job: Job;
  onBackdate?: () => void;
}): ReactElement => {
  const format = useFormat();
  return (
    <Card title="History">
      {job.statusChanges.length === 0 && (
        <Text style={shared.detail}>Not started yet.</Text>
      )}
      {job.statusChanges.map((change, index) => (
        <FactRow
          key={index}
          label={describe(change, index)}
          value={format.dateTime(change.at)}
        />
      ))}
      {onBackdate && (
        <ActionButton
          look="outline"
          icon="history"
          label="Record an earlier time"
          onPress={onBackdate}
        />
      )}
    </Card>
  );
};
