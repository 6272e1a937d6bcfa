import { type LoadInput, loadInputSchema } from "@fencerow/core/records/load";
import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { DateField } from "../../components/form/DateField";
import { type FormOutcome, FormScreen } from "../../components/form/FormScreen";
import { NumberField } from "../../components/form/NumberField";
import { TextField } from "../../components/form/TextField";
import { MissingRecord } from "../../components/MissingRecord";
import { toast, toastSaved } from "../../components/toast";
import { shared } from "../../constants/sharedStyles";
import { type EditTarget, useEditTarget } from "../../hooks/useEditTarget";
import { useFormat } from "../../hooks/useFormat";
import { useOutbox } from "../../hooks/useOutbox";
import { useRecord } from "../../hooks/useRecords";
import { useServices } from "../../hooks/useServices";
import type { ScreenProps, StackRoutes } from "../../types/navigation";
import { LoadDestination } from "./LoadDestination";
import { LoadOrigin } from "./LoadOrigin";
import { LoadWeights } from "./LoadWeights";

interface Props {
  target: EditTarget<"loads">;
  preset: StackRoutes["LoadEditor"];
}

const LoadEditor = ({
  target: { id, record, values, refusal, save },
  preset,
}: Props): ReactElement => {
  const format = useFormat();
  const { now } = useServices();
  const { remove } = useOutbox();
  const presetField = useRecord("fields", preset.fieldId);
  const season = useRecord("seasons", preset.seasonId ?? presetField?.seasonId);
  const form = useForm({
    resolver: zodResolver(loadInputSchema),
    defaultValues: values ?? {
      fieldId: season?.fieldId,
      seasonId: season?.id,
      binId: null,
      source: "manual",
      grossKg: undefined,
      tareKg: undefined,
      moisturePct: null,
      ticket: null,
      ts: undefined,
    },
  });
  const { control } = form;

  const submit = async (load: LoadInput): Promise<FormOutcome> => {
    const result = await save(load);
    if (!result.ok) return result.refusal;
    toastSaved("Load", result);
  };

  const removeLoad = async (): Promise<FormOutcome> => {
    const result = await remove("loads", id);
    return result.ok ? toast("Load deleted") : result.refusal;
  };

  return (
    <FormScreen
      title={preset.loadId ? "Edit load" : "New load"}
      form={form}
      onSubmit={submit}
      refusal={refusal}
      removal={
        preset.loadId && record
          ? {
              title: "Delete this load?",
              message: `Its ${format.weight(record.netKg)} will no longer count for the field or its bin.`,
              onConfirm: removeLoad,
            }
          : undefined
      }
    >
      <LoadOrigin form={form} saved={record} />
      <LoadDestination form={form} />
      <LoadWeights form={form} />
      <View style={shared.pair}>
        <NumberField
          control={control}
          name="moisturePct"
          label="Moisture"
          placeholder="Optional"
          measure={format.measures.percent}
          style={shared.fill}
        />
        <TextField
          control={control}
          name="ticket"
          label="Ticket"
          placeholder="Optional"
          nullable
          autoCorrect={false}
          style={shared.fill}
        />
      </View>
      <DateField
        control={control}
        name="ts"
        label="Weighed"
        mode="datetime"
        placeholder="Now"
        latest={new Date(now())}
      />
    </FormScreen>
  );
};

export const LoadEditorScreen = ({
  route: { params },
}: ScreenProps<"LoadEditor">): ReactElement => {
  const target = useEditTarget("loads", params.loadId);
  // Once open, the form stays even if the load is deleted under it.
  const [opened, setOpened] = useState(!params.loadId);
  if (!opened && target.values) setOpened(true);
  return opened ? (
    <LoadEditor target={target} preset={params} />
  ) : (
    <MissingRecord what="load" />
  );
};
