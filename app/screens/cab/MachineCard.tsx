import type { Machine } from "@fencerow/core/records/machine";
import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { Card } from "../../components/Card";
import { Pill } from "../../components/Pill";
import { shared } from "../../constants/sharedStyles";
import { palette, space } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";
import { useMachineState } from "./useMachineState";

interface Props {
  machine: Machine;
  /** Given in the fleet list, where the card also stands in for the gauges. */
  onOpen?: () => void;
}

export const MachineCard = ({ machine, onOpen }: Props): ReactElement => {
  const format = useFormat();
  const { sample, online, current, doing, age } = useMachineState(machine.id);
  const model = `${machine.make} ${machine.model}`.trim();
  const silence = machine.hasDeviceKey
    ? "Its device hasn't reported yet"
    : "No device connected";
  const footnote = [onOpen && model, doing && !(onOpen && online) && age]
    .filter(Boolean)
    .join(" · ");
  return (
    <Card style={shared.spread} onPress={onOpen}>
      <View style={[shared.fill, styles.lines]}>
        <Text style={shared.name}>{machine.name}</Text>
        <Text style={shared.detail}>{doing ?? silence}</Text>
        {footnote ? <Text style={shared.caption}>{footnote}</Text> : null}
      </View>
      <View style={styles.state}>
        <View>
          <Pill
            label={online ? "Online" : "Offline"}
            tone={current ? "good" : "neutral"}
          />
        </View>
        {onOpen && sample && (
          <Text
            style={[shared.strong, shared.figures, !current && styles.greyed]}
          >
            {format.speed(sample.speedKph)}
          </Text>
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  lines: { gap: 2 },
  state: { alignItems: "flex-end", gap: space.tight },
  greyed: { color: palette.textFaint, fontWeight: "400" },
});
