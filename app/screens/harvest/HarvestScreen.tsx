import type { ReactElement } from "react";
import { ActionButton } from "../../components/ActionButton";
import { Screen } from "../../components/Screen";
import { useStack } from "../../navigation/useStack";
import { YieldTable } from "../yield/table/YieldTable";

export const HarvestScreen = (): ReactElement => {
  const stack = useStack();
  return (
    <Screen
      scroll={false}
      footer={
        <ActionButton
          icon="plus"
          label="Add load"
          onPress={() => stack.navigate("LoadEditor", {})}
        />
      }
    >
      <YieldTable />
    </Screen>
  );
};
