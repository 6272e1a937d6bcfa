import type { Job } from "@fencerow/core/records/job";
import { sentReadings } from "@fencerow/core/yield/cutting";
import { monitorTotalSchema } from "@fencerow/core/yield/monitorForms";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { Card } from "../../../components/Card";
import {
  type FormOutcome,
  FormScreen,
} from "../../../components/form/FormScreen";
import { ListRow } from "../../../components/ListRow";
import { MissingRecord } from "../../../components/MissingRecord";
import { Notice } from "../../../components/Notice";
import { toastSaved } from "../../../components/toast";
import { useOutbox } from "../../../hooks/useOutbox";
import { useRecord } from "../../../hooks/useRecords";
import { useStack } from "../../../navigation/useStack";
import type { ScreenProps } from "../../../types/navigation";
import { useYieldSources } from "../useYieldSources";
import { TotalField } from "./TotalField";

const MonitorTotalForm = ({ job }: { job: Job }): ReactElement => {
  const stack = useStack();
  const { save } = useOutbox();
  const { format, machineName } = useYieldSources();
  const field = useRecord("fields", job.fieldId);
  const form = useForm({
    resolver: zodResolver(monitorTotalSchema),
    defaultValues: { monitorTotalT: job.monitorTotalT },
  });

  const submit = async (
    values: Pick<Job, "monitorTotalT">,
  ): Promise<FormOutcome> => {
    const result = await save("jobs", job.id, values);
    return result.ok ? toastSaved("Monitor total", result) : result.refusal;
  };

  return (
    <FormScreen title="Monitor total" form={form} onSubmit={submit}>
      <Card>
        <ListRow
          title={machineName(job.machineId)}
          detail={`Harvest job on ${field?.name}, ${format.date(job.startedAt ?? job.scheduledFor)}`}
          onPress={() => stack.navigate("JobDetail", { jobId: job.id })}
        />
      </Card>
      <TotalField control={form.control} />
      {sentReadings(job) && (
        <Notice>
          A typed total replaces the sum of this job's readings. Leave it blank
          to use them.
        </Notice>
      )}
      {job.status !== "done" && (
        <Notice>The field is graded once this job is complete.</Notice>
      )}
    </FormScreen>
  );
};

export const MonitorTotalScreen = ({
  route,
}: ScreenProps<"MonitorTotal">): ReactElement => {
  const job = useRecord("jobs", route.params.jobId);
  return job ? <MonitorTotalForm job={job} /> : <MissingRecord what="job" />;
};
