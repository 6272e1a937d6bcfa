import { can } from "@fencerow/core/access/roles";
import { DEFAULT_WIDTH_M } from "@fencerow/core/coverage/swaths";
import { RATE_UNITS_OF_JOB } from "@fencerow/core/jobs/jobTypes";
import {
  choicesOf,
  cropAndSeason,
  JOB_TYPE_LABELS,
} from "@fencerow/core/labels/labels";
import {
  type JobInput,
  jobInputSchema,
  type JobType,
} from "@fencerow/core/records/job";
import type { RateUnit } from "@fencerow/core/records/sample";
import { rateUnitIn } from "@fencerow/core/units/rates";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { View } from "react-native";
import { ChipsField } from "../../components/form/ChipsField";
import { DateField } from "../../components/form/DateField";
import { type FormOutcome, FormScreen } from "../../components/form/FormScreen";
import { NumberField } from "../../components/form/NumberField";
import { PickerField } from "../../components/form/PickerField";
import { TextField } from "../../components/form/TextField";
import { NoFieldsNotice } from "../../components/NoFieldsNotice";
import { toast, toastSaved } from "../../components/toast";
import { shared } from "../../constants/sharedStyles";
import { useEditTarget } from "../../hooks/useEditTarget";
import { choicesFrom, useChoices } from "../../hooks/useChoices";
import { useFormat } from "../../hooks/useFormat";
import { useOutbox } from "../../hooks/useOutbox";
import { useAllRecords, useRecord } from "../../hooks/useRecords";
import { useServices } from "../../hooks/useServices";
import type { ScreenProps } from "../../types/navigation";
import { DayForecast } from "../weather/DayForecast";

export const JobEditorScreen = ({
  route,
  navigation,
}: ScreenProps<"JobEditor">): ReactElement => {
  const format = useFormat();
  const services = useServices();
  const { remove } = useOutbox();
  const { id, record, values, refusal, save } = useEditTarget(
    "jobs",
    route.params.jobId,
  );
  const usualUnit = (type: JobType): RateUnit | null =>
    RATE_UNITS_OF_JOB[type].find(
      (unit) => rateUnitIn(unit, format.units) === unit,
    ) ?? null;
  const form = useForm({
    resolver: zodResolver(jobInputSchema),
    defaultValues: values ?? {
      type: "spraying",
      fieldId: route.params.fieldId ?? "",
      scheduledFor: format.calendarDate(services.now()),
      machineId: null,
      operatorId: null,
      product: null,
      targetRate: null,
      rateUnit: usualUnit("spraying"),
      widthM: null,
    },
  });
  const { control, setValue } = form;
  const [type, fieldId, machineId, operatorId, scheduledFor] = useWatch({
    control,
    name: ["type", "fieldId", "machineId", "operatorId", "scheduledFor"],
  });

  const fields = useChoices("fields", fieldId);
  const machines = useChoices("machines", machineId);
  const operators = choicesFrom(
    useAllRecords("members")
      .filter(
        (member) => can(member.role, "jobs.move") || member.id === operatorId,
      )
      .map((member) => ({ ...member, name: member.displayName })),
    operatorId,
  );
  const seasons = choicesFrom(
    useAllRecords("seasons")
      .filter((season) => season.fieldId === fieldId)
      .map((season) => ({ id: season.id, name: cropAndSeason(season) })),
  );
  const machine = useRecord("machines", machineId);
  const keptWidthM =
    machineId === record?.machineId ? record?.keptWidthM : null;
  const machineWidthM = keptWidthM ?? machine?.widthM;
  const units = RATE_UNITS_OF_JOB[type];

  const fitToType = (chosen: JobType): void => {
    setValue("targetRate", null);
    setValue("rateUnit", usualUnit(chosen));
    setValue(
      "monitorTotalT",
      chosen === "harvest" ? (values?.monitorTotalT ?? null) : null,
    );
  };

  const submit = async (input: JobInput): Promise<FormOutcome> => {
    const result = await save(input);
    if (!result.ok) return result.refusal;
    toastSaved("Job", result);
  };

  const removeJob = async (): Promise<FormOutcome> => {
    const result = await remove("jobs", id);
    if (!result.ok) return result.refusal;
    toast("Job deleted");
    return () => navigation.popTo("Home");
  };

  return (
    <FormScreen
      title={route.params.jobId ? "Edit job" : "New job"}
      form={form}
      refusal={refusal}
      onSubmit={submit}
      removal={
        route.params.jobId && record
          ? {
              title: "Delete this job?",
              message: "Its history, coverage and machine figures go with it.",
              onConfirm: removeJob,
            }
          : undefined
      }
    >
      <NoFieldsNotice />
      <ChipsField
        control={control}
        name="type"
        label="Type"
        choices={choicesOf(JOB_TYPE_LABELS)}
        onChosen={fitToType}
      />
      <PickerField
        control={control}
        name="fieldId"
        label="Field"
        choices={fields}
        onChosen={() => setValue("seasonId", record?.seasonId ?? null)}
      />
      {record?.seasonId && fieldId === record.fieldId && seasons.length > 1 && (
        <PickerField
          control={control}
          name="seasonId"
          label="Season"
          choices={seasons}
        />
      )}
      <DateField control={control} name="scheduledFor" label="Date" />
      {fieldId ? (
        <DayForecast
          fieldId={fieldId}
          date={scheduledFor}
          spraying={type === "spraying"}
        />
      ) : null}
      <PickerField
        control={control}
        name="machineId"
        label="Machine"
        choices={[{ value: null, label: "None" }, ...machines]}
      />
      <PickerField
        control={control}
        name="operatorId"
        label="Operator"
        choices={[{ value: null, label: "Not assigned" }, ...operators]}
      />
      <TextField nullable control={control} name="product" label="Product" />
      {units.length > 0 && (
        <View style={shared.pair}>
          <NumberField
            control={control}
            name="targetRate"
            label={type === "harvest" ? "Target yield" : "Target rate"}
            style={shared.fill}
          />
          <PickerField
            control={control}
            name="rateUnit"
            label="Unit"
            choices={units.map((unit) => ({ value: unit, label: unit }))}
            style={shared.fill}
          />
        </View>
      )}
      <NumberField
        control={control}
        name="widthM"
        label="Working width"
        measure={format.measures.width}
        hint={`Leave it blank for ${machineWidthM ? "the machine's " : ""}${format.width(machineWidthM ?? DEFAULT_WIDTH_M)}.`}
      />
    </FormScreen>
  );
};
