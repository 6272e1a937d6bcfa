import { choicesOf, ROLE_LABELS } from "@fencerow/core/labels/labels";
import { joinFarmSchema } from "@fencerow/core/records/member";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { ChipsField } from "../../components/form/ChipsField";
import { TextField } from "../../components/form/TextField";
import { useClient } from "../../hooks/useServices";
import { DisplayNameField } from "./DisplayNameField";
import { EntranceForm } from "./EntranceForm";
import { EntranceFrame } from "./EntranceFrame";

const JOINING_ROLES = choicesOf(ROLE_LABELS).filter(
  ({ value }) => value !== "manager",
);

export const JoinFarmScreen = ({
  onBack,
}: {
  onBack: () => void;
}): ReactElement => {
  const client = useClient();
  const form = useForm({
    resolver: zodResolver(joinFarmSchema),
    defaultValues: { joinCode: "", role: "operator" as const, displayName: "" },
  });
  const { control } = form;

  return (
    <EntranceFrame>
      <EntranceForm
        title="Join farm"
        intro="The farm's manager finds the code under More, in Team."
        form={form}
        submitLabel="Join farm"
        onSubmit={client.joinFarm}
        back={{ label: "Back", onPress: onBack }}
      >
        {(submit) => (
          <>
            <TextField
              control={control}
              name="joinCode"
              label="Join code"
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
            />
            <ChipsField
              control={control}
              name="role"
              label="Your role"
              hint="Operators drive machines. Scouts walk the fields."
              choices={JOINING_ROLES}
            />
            <DisplayNameField control={control} onSubmitEditing={submit} />
          </>
        )}
      </EntranceForm>
    </EntranceFrame>
  );
};
