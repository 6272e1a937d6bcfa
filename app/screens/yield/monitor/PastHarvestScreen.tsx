import { statusRefusal } from "@fencerow/core/jobs/status";
import type { Season } from "@fencerow/core/records/field";
import type { StrayCut } from "@fencerow/core/records/job";
import {
  likelyCuttingTime,
  type PastHarvest,
  pastHarvestSchema,
} from "@fencerow/core/yield/monitorForms";
import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { Text } from "react-native";
import { DateField } from "../../../components/form/DateField";
import {
  type FormOutcome,
  FormScreen,
} from "../../../components/form/FormScreen";
import { PickerField } from "../../../components/form/PickerField";
import { MissingRecord } from "../../../components/MissingRecord";
import { toast } from "../../../components/toast";
import { shared } from "../../../constants/sharedStyles";
import { useChoices } from "../../../hooks/useChoices";
import { useFormat } from "../../../hooks/useFormat";
import { useOutbox } from "../../../hooks/useOutbox";
import { useRecord } from "../../../hooks/useRecords";
import { useServices } from "../../../hooks/useServices";
import { newId } from "../../../services/ids";
import type { ScreenProps } from "../../../types/navigation";
import { useLoadsBySeason } from "../useLedger";
import { TotalField } from "./TotalField";

const PastHarvestForm = ({
  season,
  stray,
}: {
  season: Season;
  stray?: StrayCut;
}): ReactElement => {
  const services = useServices();
  const format = useFormat();
  const { save, changeJobStatus } = useOutbox();
  const machines = useChoices("machines");
  const loads = useLoadsBySeason().get(season.id) ?? [];
  const [id] = useState(newId);
  const form = useForm({
    resolver: zodResolver(
      pastHarvestSchema({ hasReadings: stray !== undefined }),
    ),
    defaultValues: {
      machineId: stray?.machineId,
      monitorTotalT: null,
      ...likelyCuttingTime(stray, loads, services.now()),
    },
  });

  const submit = async ({
    at,
    until,
    ...chosen
  }: PastHarvest): Promise<FormOutcome> => {
    const job = {
      ...chosen,
      type: "harvest",
      fieldId: season.fieldId,
      seasonId: season.id,
      scheduledFor: format.calendarDate(at),
    } as const;
    const change = { status: "in_progress", manual: true, at, until } as const;
    // Asked first, so that refused times don't leave a planned job behind.
    const refusal = statusRefusal(
      {
        ...job,
        id,
        status: "planned",
        statusChanges: [],
        startedAt: null,
        completedAt: null,
      },
      change,
      {
        nowMs: services.now(),
        lastSeenAt: null,
        jobs: services.records("jobs"),
        fieldName: (fieldId) => services.record("fields", fieldId)?.name,
      },
    );
    if (refusal) return refusal;

    const saved = await save("jobs", id, job);
    const result = saved.ok ? await changeJobStatus(id, change) : saved;
    return result.ok ? toast("Harvest job recorded") : result.refusal;
  };

  return (
    <FormScreen
      title={stray ? "Record the job" : "Add a combine's total"}
      form={form}
      onSubmit={submit}
    >
      <Text style={shared.detail}>
        This records a finished harvest job on{" "}
        {services.record("fields", season.fieldId)?.name}.
        {stray &&
          " The readings that the combine sent in that time will then count."}
      </Text>
      <PickerField
        control={form.control}
        name="machineId"
        label="Combine"
        choices={[...machines, { value: null, label: "Not one of the farm's" }]}
      />
      {!stray && <TotalField control={form.control} />}
      <DateField
        control={form.control}
        name="at"
        label="Started"
        mode="datetime"
      />
      <DateField
        control={form.control}
        name="until"
        label="Finished"
        mode="datetime"
      />
    </FormScreen>
  );
};

export const PastHarvestScreen = ({
  route,
}: ScreenProps<"PastHarvest">): ReactElement => {
  const season = useRecord("seasons", route.params.seasonId);
  // Saving makes the stray cut go, and the form must not change under the user's thumb.
  const [stray] = useState(useRecord("strays", route.params.strayId));
  return season ? (
    <PastHarvestForm season={season} stray={stray} />
  ) : (
    <MissingRecord what="season" />
  );
};
