import { NEXT_STATUSES } from "@fencerow/core/jobs/status";
import {
  type Job,
  type StatusRequest,
  statusRequestSchema,
} from "@fencerow/core/records/job";
import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { Text } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { ChipsField } from "../../components/form/ChipsField";
import { DateField } from "../../components/form/DateField";
import { Sheet } from "../../components/Sheet";
import { shared } from "../../constants/sharedStyles";
import { useServices } from "../../hooks/useServices";
import { moveLabel } from "./useStatusMove";

interface Props {
  job: Job;
  onMove: (request: StatusRequest) => void;
  onClose: () => void;
}

export const BackdateSheet = ({
  job,
  onMove,
  onClose,
}: Props): ReactElement => {
  const services = useServices();
  const [latest] = useState(() => new Date(services.now()));
  const moves = NEXT_STATUSES[job.status];
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(statusRequestSchema),
    defaultValues: { status: moves[0], at: latest.toISOString() },
  });
  const lastChange = job.statusChanges.at(-1);
  const times = {
    control,
    mode: "datetime",
    earliest: lastChange && new Date(lastChange.at),
    latest,
  } as const;
  const submit = handleSubmit((request) => {
    onClose();
    onMove(request);
  });

  return (
    <Sheet
      title="Record an earlier time"
      closeLabel="Cancel"
      onClose={onClose}
      actions={<ActionButton label="Record" onPress={submit} />}
    >
      <Text style={shared.detail}>
        Coverage is worked out again from the machine's track.
      </Text>
      {job.status === "in_progress" ? (
        <>
          <ChipsField
            control={control}
            name="status"
            label="Change"
            choices={moves.map((value) => ({
              value,
              label: moveLabel(job, value),
            }))}
          />
          <DateField {...times} name="at" label="Work stopped" />
        </>
      ) : (
        <>
          <DateField {...times} name="at" label="Work began" />
          <DateField
            {...times}
            name="until"
            label="Job completed"
            placeholder="Still running"
          />
        </>
      )}
    </Sheet>
  );
};
