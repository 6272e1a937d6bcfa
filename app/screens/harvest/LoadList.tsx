import type { Load } from "@fencerow/core/records/load";
import { descending, sort } from "d3-array";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, Text, View } from "react-native";
import { Card } from "../../components/Card";
import { Pill } from "../../components/Pill";
import { RecordList } from "../../components/RecordList";
import { shared } from "../../constants/sharedStyles";
import { space } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";
import { useRecord, useRecords, useWaitingIds } from "../../hooks/useRecords";
import { useServices } from "../../hooks/useServices";
import { useStack } from "../../navigation/useStack";

const LoadCard = ({ load }: { load: Load }): ReactElement => {
  const stack = useStack();
  const format = useFormat();
  const { now } = useServices();
  const field = useRecord("fields", load.fieldId);
  const bin = useRecord("bins", load.binId);
  const waiting = useWaitingIds().has(load.id);

  return (
    <Card
      style={styles.lines}
      onPress={() => stack.navigate("LoadEditor", { loadId: load.id })}
    >
      <View style={shared.spread}>
        <Text style={[shared.name, shared.fill]}>{field?.name}</Text>
        <Text style={[shared.strong, shared.figures]}>
          {format.weight(load.netKg)}
        </Text>
      </View>
      <View style={shared.spread}>
        <Text style={[shared.detail, shared.fill]}>
          {bin ? `To ${bin.name}` : "Off the farm"}
        </Text>
        {load.moisturePct !== null && (
          <Text style={[shared.detail, shared.figures]}>
            {format.percent(load.moisturePct, 1)} moisture
          </Text>
        )}
      </View>
      <View style={shared.spread}>
        <Text style={[shared.caption, shared.fill]}>
          {format.relativeDay(load.ts, now())}, {format.time(load.ts)}
          {load.ticket ? ` · Ticket ${load.ticket}` : ""}
        </Text>
        {waiting && <Pill label="Waiting" tone="neutral" />}
      </View>
    </Card>
  );
};

export const LoadList = (): ReactElement => {
  const loads = useRecords("loads");
  const newestFirst = useMemo(
    () => sort(loads, (a, b) => descending(a.ts, b.ts)),
    [loads],
  );
  return (
    <RecordList
      kinds={["loads", "fields", "bins"]}
      data={newestFirst}
      renderItem={(load) => <LoadCard load={load} />}
      empty={{
        icon: "truck-outline",
        title: "No loads yet",
        message:
          "Add each truck or cart as it is weighed, from the scale or typed in.",
      }}
    />
  );
};

const styles = StyleSheet.create({ lines: { gap: space.tight } });
