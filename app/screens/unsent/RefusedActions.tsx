import { can, type Permission } from "@fencerow/core/access/roles";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { ConfirmSheet } from "../../components/ConfirmSheet";
import { shared } from "../../constants/sharedStyles";
import { useMember } from "../../hooks/useMembership";
import { useOpenFarm } from "../../hooks/useServices";
import { useStack } from "../../navigation/useStack";
import { isWrite, type Change } from "../../services/outbox/change";

export const RefusedActions = ({
  change,
}: {
  change: Change;
}): ReactElement => {
  const { outbox } = useOpenFarm();
  const { role } = useMember();
  const { navigate } = useStack();
  const [discarding, setDiscarding] = useState(false);
  const { id } = change;

  const editors: { [K in Change["kind"]]?: [Permission, () => void] } = {
    fields: ["fields.edit", () => navigate("FieldEditor", { fieldId: id })],
    machines: [
      "machines.edit",
      () => navigate("MachineEditor", { machineId: id }),
    ],
    jobs: ["jobs.edit", () => navigate("JobEditor", { jobId: id })],
    observations: [
      "observations.add",
      () => navigate("ObservationEditor", { observationId: id }),
    ],
    bins: ["harvest.edit", () => navigate("BinEditor", { binId: id })],
    loads: ["harvest.edit", () => navigate("LoadEditor", { loadId: id })],
  };

  const remedy = (): { label: string; onPress: () => void } => {
    const editor = isWrite(change) && editors[change.kind];
    if (editor && can(role, editor[0]))
      return { label: "Correct", onPress: editor[1] };
    if (
      change.action === "status" &&
      change.refusal?.code === "machine_offline"
    ) {
      const manually = { ...change, move: { ...change.move, manual: true } };
      return { label: "Start manually", onPress: () => outbox.retry(manually) };
    }
    return { label: "Try again", onPress: () => outbox.retry(change) };
  };

  return (
    <View style={[shared.wrap, styles.atEnd]}>
      <ActionButton
        destructive
        look="text"
        label="Discard"
        onPress={() => setDiscarding(true)}
      />
      {change.refusal?.code !== "deleted" && (
        <ActionButton style={styles.main} {...remedy()} />
      )}
      {discarding && (
        <ConfirmSheet
          destructive
          title="Discard this?"
          message="It exists only on this phone, so it can't be brought back."
          confirmLabel="Discard"
          onConfirm={() => void outbox.discard(change)}
          onClose={() => setDiscarding(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  atEnd: { justifyContent: "flex-end" },
  main: { minWidth: 120 },
});
