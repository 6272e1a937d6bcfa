import type { ReactElement } from "react";
import { IconAction } from "../../components/IconAction";
import { MissingRecord } from "../../components/MissingRecord";
import { useRecord } from "../../hooks/useRecords";
import type { ScreenProps } from "../../types/navigation";
import { CabPanel } from "./CabPanel";
import { DeviceKeyCard } from "./DeviceKeyCard";

export const MachineScreen = ({
  route,
  navigation,
}: ScreenProps<"Machine">): ReactElement => {
  const machine = useRecord("machines", route.params.machineId);
  if (!machine || machine.deletedAt) return <MissingRecord what="machine" />;
  return (
    <CabPanel
      machineId={machine.id}
      title={`${machine.make} ${machine.model}`.trim() || "Machine"}
      actions={
        <IconAction
          icon="pencil-outline"
          label="Edit machine"
          onPress={() => navigation.navigate("MachineEditor", route.params)}
        />
      }
    >
      <DeviceKeyCard machine={machine} firstKeyOnly />
    </CabPanel>
  );
};
