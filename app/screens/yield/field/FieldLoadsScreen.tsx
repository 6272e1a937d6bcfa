import { seasonLabel } from "@fencerow/core/labels/labels";
import { sort, sum } from "d3-array";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, Text } from "react-native";
import { ActionButton } from "../../../components/ActionButton";
import { Card } from "../../../components/Card";
import { MissingRecord } from "../../../components/MissingRecord";
import { RecordList } from "../../../components/RecordList";
import { Screen } from "../../../components/Screen";
import { shared } from "../../../constants/sharedStyles";
import { useRecord } from "../../../hooks/useRecords";
import type { ScreenProps } from "../../../types/navigation";
import { useLoadsBySeason } from "../useLedger";
import { useYieldSources } from "../useYieldSources";
import { LoadLine } from "./LoadLine";

/** Oldest first, to be read against a pile of tickets. */
export const FieldLoadsScreen = ({
  route,
  navigation,
}: ScreenProps<"FieldLoads">): ReactElement => {
  const { seasonId } = route.params;
  const season = useRecord("seasons", seasonId);
  const field = useRecord("fields", season?.fieldId);
  const sources = useYieldSources();
  const unsorted = useLoadsBySeason().get(seasonId);
  const loads = useMemo(() => sort(unsorted ?? [], ({ ts }) => ts), [unsorted]);
  if (!season || !field) return <MissingRecord what="season" />;

  const { format } = sources;
  return (
    <Screen
      title={`${field.name} ${seasonLabel(season)}`}
      scroll={false}
      footer={
        <ActionButton
          icon="plus"
          label="Add load"
          onPress={() =>
            navigation.navigate("LoadEditor", { fieldId: field.id, seasonId })
          }
        />
      }
    >
      <RecordList
        kinds={["loads", "bins"]}
        data={loads}
        header={
          loads.length > 0 && (
            <Text role="heading" style={shared.strong}>
              {format.count(loads.length, "load")},{" "}
              {format.weight(sum(loads, ({ netKg }) => netKg))} net
            </Text>
          )
        }
        empty={{
          icon: "truck-outline",
          title: "No loads yet",
          message: "Add each load as it crosses the scale.",
        }}
        renderItem={(load) => (
          <Card style={styles.slim}>
            <LoadLine load={load} sources={sources} />
          </Card>
        )}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ slim: { paddingVertical: 6 } });
