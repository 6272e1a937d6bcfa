import { memo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { shared } from "../../constants/sharedStyles";
import { CURVE_LINES, type CurveEvent, EVENT_MARKS } from "./curveMarks";

const STROKE = "M-8 0H8";

const Entry = ({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement => (
  <View style={styles.entry}>
    <Svg width={16} height={12} viewBox="-8 -6 16 12">
      {children}
    </Svg>
    <Text style={shared.caption}>{label}</Text>
  </View>
);

interface Props {
  current: string;
  previous: string | false;
  events: CurveEvent[];
}

export const CurveKey = memo(
  ({ current, previous, events }: Props): ReactElement => (
    <View style={shared.wrap}>
      <Entry label={current}>
        <Path d={STROKE} {...CURVE_LINES.current} />
      </Entry>
      {previous && (
        <Entry label={previous}>
          <Path d={STROKE} {...CURVE_LINES.previous} />
        </Entry>
      )}
      {events.some(({ kind }) => kind === "job") && (
        <Entry label="Job">
          <Path {...EVENT_MARKS.job} />
        </Entry>
      )}
      {events.some(({ kind }) => kind === "alert") && (
        <Entry label="Alert">
          <Path {...EVENT_MARKS.alert} />
        </Entry>
      )}
    </View>
  ),
);

const styles = StyleSheet.create({
  entry: { flexDirection: "row", alignItems: "center", gap: 3 },
});
