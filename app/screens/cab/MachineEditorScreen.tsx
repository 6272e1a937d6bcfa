import { DEFAULT_WIDTH_M } from "@fencerow/core/coverage/swaths";
import {
  type MachineInput,
  machineInputSchema,
} from "@fencerow/core/records/machine";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { type FormOutcome, FormScreen } from "../../components/form/FormScreen";
import { NumberField } from "../../components/form/NumberField";
import { TextField } from "../../components/form/TextField";
import { toast, toastSaved } from "../../components/toast";
import { useEditTarget } from "../../hooks/useEditTarget";
import { useFormat } from "../../hooks/useFormat";
import { useOutbox } from "../../hooks/useOutbox";
import type { ScreenProps } from "../../types/navigation";
import { DeviceKeyCard } from "./DeviceKeyCard";
import { ScanSerial } from "./ScanSerial";

const BLANK: MachineInput = {
  name: "",
  make: "",
  model: "",
  deviceSerial: null,
  widthM: null,
};

export const MachineEditorScreen = ({
  route,
  navigation,
}: ScreenProps<"MachineEditor">): ReactElement => {
  const format = useFormat();
  const { remove } = useOutbox();
  const { id, record, values, refusal, save } = useEditTarget(
    "machines",
    route.params.machineId,
  );
  const saved = route.params.machineId ? record : undefined;
  const form = useForm({
    resolver: zodResolver(machineInputSchema),
    defaultValues: values ?? BLANK,
  });
  const { control } = form;

  const submit = async (input: MachineInput): Promise<FormOutcome> => {
    const result = await save(input);
    if (!result.ok) return result.refusal;
    toastSaved("Machine", result);
    if (!saved) return () => navigation.replace("Machine", { machineId: id });
  };

  const removeMachine = async (): Promise<FormOutcome> => {
    const result = await remove("machines", id);
    if (!result.ok) return result.refusal;
    toast("Machine deleted");
    return () => navigation.popTo("Home");
  };

  return (
    <FormScreen
      title={saved ? "Edit machine" : "New machine"}
      form={form}
      refusal={refusal}
      onSubmit={submit}
      removal={
        saved && {
          title: `Delete ${saved.name}?`,
          message:
            "Its device key stops working. Its past jobs keep their records.",
          onConfirm: removeMachine,
        }
      }
    >
      <TextField control={control} name="name" label="Name" />
      <TextField
        control={control}
        name="make"
        label="Make"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="model"
        label="Model"
        autoCorrect={false}
      />
      <NumberField
        control={control}
        name="widthM"
        label="Working width"
        measure={format.measures.width}
        hint={`Leave it blank for ${format.width(DEFAULT_WIDTH_M)}. Finished jobs keep theirs.`}
      />
      <TextField
        nullable
        control={control}
        name="deviceSerial"
        label="Device serial"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ScanSerial
        onScanned={(serial) =>
          form.setValue("deviceSerial", serial, {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
      {saved && <DeviceKeyCard machine={saved} />}
    </FormScreen>
  );
};
