import { sortByName } from "@fencerow/core/labels/nameOrder";
import { type ReactElement, useMemo } from "react";
import { ActionButton } from "../../components/ActionButton";
import { PageHeading } from "../../components/PageHeading";
import { RecordList } from "../../components/RecordList";
import { Screen } from "../../components/Screen";
import { useCan } from "../../hooks/useMembership";
import { useRecords } from "../../hooks/useRecords";
import { useStack } from "../../navigation/useStack";
import { CabPanel } from "./CabPanel";
import { LinkNotice } from "./LinkNotice";
import { MachineCard } from "./MachineCard";

const Fleet = (): ReactElement => {
  const stack = useStack();
  const machines = useRecords("machines");
  const sorted = useMemo(() => sortByName(machines), [machines]);
  return (
    <Screen
      scroll={false}
      footer={
        <ActionButton
          icon="plus"
          label="Add machine"
          onPress={() => stack.navigate("MachineEditor", {})}
        />
      }
    >
      <RecordList
        kinds={["machines", "fields"]}
        data={sorted}
        renderItem={(machine) => (
          <MachineCard
            machine={machine}
            onOpen={() => stack.navigate("Machine", { machineId: machine.id })}
          />
        )}
        header={
          <>
            <PageHeading title="Fleet" />
            {machines.length > 0 && <LinkNotice />}
          </>
        }
        empty={{
          icon: "tractor-variant",
          title: "Add your first machine",
          message:
            "Any make will do. With a telemetry device plugged in, it shows here live.",
        }}
      />
    </Screen>
  );
};

export const InCabScreen = (): ReactElement =>
  useCan("machines.edit") ? <Fleet /> : <CabPanel />;
