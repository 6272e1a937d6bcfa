import { choicesOf } from "@fencerow/core/labels/labels";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { Screen } from "../../components/Screen";
import { Segments } from "../../components/Segments";
import { space } from "../../constants/theme";
import { useStack } from "../../navigation/useStack";
import { BinList } from "./BinList";
import { LoadList } from "./LoadList";
import { YieldTable } from "../yield/table/YieldTable";

const SECTION_LABELS = { yield: "Yield", loads: "Loads", bins: "Bins" };

export const HarvestScreen = (): ReactElement => {
  const stack = useStack();
  const [section, setSection] = useState<keyof typeof SECTION_LABELS>("yield");
  return (
    <Screen
      scroll={false}
      top={
        <Segments
          label="Harvest"
          style={styles.sections}
          choices={choicesOf(SECTION_LABELS)}
          value={section}
          onChange={setSection}
        />
      }
      footer={
        section === "bins" ? (
          <ActionButton
            icon="plus"
            label="Add bin"
            onPress={() => stack.navigate("BinEditor", {})}
          />
        ) : (
          <ActionButton
            icon="plus"
            label="Add load"
            onPress={() => stack.navigate("LoadEditor", {})}
          />
        )
      }
    >
      {section === "yield" && <YieldTable />}
      {section === "loads" && <LoadList />}
      {section === "bins" && <BinList />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  sections: { marginHorizontal: space.page, marginTop: 12 },
});
