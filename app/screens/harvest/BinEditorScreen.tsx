import { binInputSchema } from "@fencerow/core/records/bin";
import { cropName, CROPS } from "@fencerow/core/units/crops";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import type { z } from "zod";
import { type FormOutcome, FormScreen } from "../../components/form/FormScreen";
import { NumberField } from "../../components/form/NumberField";
import { PickerField } from "../../components/form/PickerField";
import { TextField } from "../../components/form/TextField";
import { toast, toastSaved } from "../../components/toast";
import { useEditTarget } from "../../hooks/useEditTarget";
import { useFormat } from "../../hooks/useFormat";
import { useOutbox } from "../../hooks/useOutbox";
import { useRecords } from "../../hooks/useRecords";
import type { ScreenProps } from "../../types/navigation";
import { BinContents } from "./BinContents";

// Left out so that saving the form can't undo an emptying made while it was open.
const binFormSchema = binInputSchema.omit({ emptiedAt: true });

export const BinEditorScreen = ({
  route: { params },
}: ScreenProps<"BinEditor">): ReactElement => {
  const { measures } = useFormat();
  const { remove } = useOutbox();
  const { id, record, values, refusal, save } = useEditTarget(
    "bins",
    params.binId,
  );
  const bin = params.binId ? record : undefined;
  const form = useForm({
    resolver: zodResolver(binFormSchema),
    defaultValues: values ?? { name: "", crop: null, capacityT: undefined },
  });
  const { control } = form;
  const crop = useWatch({ control, name: "crop" });
  const grown = useRecords("fields").map((field) => cropName(field.crop));
  const crops = new Set([
    ...grown.sort(),
    ...CROPS.map(({ name }) => name),
    ...(crop ? [crop] : []),
  ]);

  // A 30,000 bushel bin is still one when it changes from corn to soybeans.
  const keepBushels = (nextCrop: string | null): void => {
    const [before, after] = [measures.mass(crop), measures.mass(nextCrop)];
    const capacityT = form.getValues("capacityT");
    if (capacityT && before.unit === after.unit)
      form.setValue("capacityT", after.toStored(before.toDisplay(capacityT)));
  };

  const submit = async (
    input: z.infer<typeof binFormSchema>,
  ): Promise<FormOutcome> => {
    const result = await save(input);
    return result.ok ? toastSaved("Bin", result) : result.refusal;
  };

  const removeBin = async (): Promise<FormOutcome> => {
    const result = await remove("bins", id);
    return result.ok ? toast("Bin deleted") : result.refusal;
  };

  return (
    <FormScreen
      title={params.binId ? "Edit bin" : "New bin"}
      form={form}
      onSubmit={submit}
      refusal={refusal}
      removal={
        bin && {
          title: `Delete ${bin.name}?`,
          message: "Its past loads stay, and still count for yield.",
          onConfirm: removeBin,
        }
      }
    >
      {bin && <BinContents bin={bin} />}
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
      />
      <PickerField
        control={control}
        name="crop"
        label="Crop"
        choices={[
          { value: null, label: "Any crop" },
          ...[...crops].map((name) => ({ value: name, label: name })),
        ]}
        onChosen={keepBushels}
      />
      <NumberField
        control={control}
        name="capacityT"
        label="Capacity"
        measure={measures.mass(crop)}
      />
    </FormScreen>
  );
};
