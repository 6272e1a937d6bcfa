import { choicesOf } from "@fencerow/core/labels/labels";
import type { ObservationFilter } from "@fencerow/core/scouting/filter";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { Screen } from "../../components/Screen";
import { Segments } from "../../components/Segments";
import { space } from "../../constants/theme";
import { useStack } from "../../navigation/useStack";
import { AlertList } from "./AlertList";
import { ObservationList } from "./ObservationList";

const LISTS = { alerts: "Alerts", observations: "Observations" };

export const ScoutingScreen = (): ReactElement => {
  const stack = useStack();
  const [shown, setShown] = useState<keyof typeof LISTS>("alerts");
  const [filter, setFilter] = useState<ObservationFilter>({});
  return (
    <Screen
      title="Scouting"
      scroll={false}
      footer={
        <>
          <ActionButton
            look="outline"
            icon="share-variant"
            label="Share"
            onPress={() => stack.navigate("ShareObservations", filter)}
          />
          <ActionButton
            icon="plus"
            label="New observation"
            onPress={() =>
              stack.navigate("ObservationEditor", { fieldId: filter.fieldId })
            }
          />
        </>
      }
    >
      <Segments
        label="Show"
        choices={choicesOf(LISTS)}
        value={shown}
        onChange={setShown}
        style={styles.switcher}
      />
      {shown === "alerts" ? (
        <AlertList />
      ) : (
        <ObservationList filter={filter} onChange={setFilter} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  switcher: { marginHorizontal: space.page, marginTop: 12 },
});
