import { choicesOf, UNIT_SYSTEM_LABELS } from "@fencerow/core/labels/labels";
import { newFarmSchema } from "@fencerow/core/records/farm";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { ChipsField } from "../../components/form/ChipsField";
import { TextField } from "../../components/form/TextField";
import { useDevice } from "../../device/DeviceContext";
import { useClient } from "../../hooks/useServices";
import { DisplayNameField } from "./DisplayNameField";
import { EntranceForm } from "./EntranceForm";
import { EntranceFrame } from "./EntranceFrame";

export const CreateFarmScreen = ({
  onBack,
}: {
  onBack: () => void;
}): ReactElement => {
  const client = useClient();
  const { timeZone } = useDevice().region;
  const form = useForm({
    resolver: zodResolver(newFarmSchema),
    defaultValues: {
      name: "",
      units: "metric" as const,
      timeZone,
      displayName: "",
    },
  });
  const { control } = form;

  return (
    <EntranceFrame>
      <EntranceForm
        title="Create farm"
        intro="You can change its name and units later."
        form={form}
        submitLabel="Create farm"
        onSubmit={client.createFarm}
        back={{ label: "Back", onPress: onBack }}
      >
        {(submit) => (
          <>
            <TextField
              control={control}
              name="name"
              label="Farm name"
              autoCapitalize="words"
            />
            <ChipsField
              control={control}
              name="units"
              label="Units"
              hint="Hectares and tonnes, or acres and bushels."
              choices={choicesOf(UNIT_SYSTEM_LABELS)}
            />
            <DisplayNameField control={control} onSubmitEditing={submit} />
          </>
        )}
      </EntranceForm>
    </EntranceFrame>
  );
};
