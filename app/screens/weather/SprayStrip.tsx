import type { ForecastHour } from "@fencerow/core/weather/forecast";
import { sprayObstacles } from "@fencerow/core/weather/spray";
import { OBSTACLE_LABELS } from "@fencerow/core/weather/wording";
import { greatest } from "d3-array";
import type { ReactElement } from "react";
import {
  ScrollView,
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
} from "react-native";
import { Icon } from "../../components/Icon";
import { shared } from "../../constants/sharedStyles";
import { palette, radius } from "../../constants/theme";
import { useFirstDrawing } from "../../hooks/useFirstDrawing";
import { useFormat } from "../../hooks/useFormat";

/** "6:00 AM" is shortened to "6 AM", and "06:00" stays. */
const ZERO_MINUTES = /:00(?=\s)/;

const HOUR_WIDTH = 54;

export const SprayStrip = ({
  hours,
}: {
  hours: readonly ForecastHour[];
}): ReactElement => {
  const format = useFormat();
  const inSight = useWindowDimensions().width / HOUR_WIDTH;
  const drawn = useFirstDrawing() ? inSight : hours.length;
  // It is drawn from the start wherever it lies, so that the strip keeps one height.
  const tallest = greatest(hours, (hour) => sprayObstacles(hour).length);
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Spray window by hour"
      tabIndex={0}
      contentContainerStyle={styles.strip}
    >
      {hours.map((hour, index) => {
        if (index >= drawn && hour !== tallest) return null;
        const reasons = sprayObstacles(hour).map(
          (obstacle) => OBSTACLE_LABELS[obstacle],
        );
        const green = reasons.length === 0;
        const weekday = format.weekday(hour.at);
        const before = hours[index - 1];
        const verdict = green
          ? "good to spray"
          : `don't spray, ${reasons.join(", ").toLowerCase()}`;
        return (
          <View
            key={hour.at}
            accessible
            role="img"
            aria-label={`${weekday} ${format.time(hour.at)}: ${verdict}`}
            style={styles.hour}
          >
            <Text style={[shared.caption, styles.day]}>
              {before && format.weekday(before.at) === weekday ? " " : weekday}
            </Text>
            <Text style={[shared.caption, styles.time]}>
              {format.time(hour.at).replace(ZERO_MINUTES, "")}
            </Text>
            <View
              style={[
                styles.light,
                { backgroundColor: green ? palette.good : palette.alert },
              ]}
            >
              <Icon
                name={green ? "check" : "close"}
                size={20}
                color={palette.onSolid}
              />
              <Text style={[shared.caption, shared.centred, styles.verdict]}>
                {green ? "Good" : reasons.join("\n")}
              </Text>
            </View>
          </View>
        );
      })}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  strip: { gap: 3, paddingBottom: 4 },
  hour: { minWidth: HOUR_WIDTH, gap: 2 },
  day: { fontWeight: "700", color: palette.text, textAlign: "center" },
  time: { paddingHorizontal: 3, textAlign: "center" },
  light: {
    flexGrow: 1,
    alignItems: "center",
    padding: 5,
    borderRadius: radius.control,
  },
  verdict: { fontWeight: "600", color: palette.onSolid },
});
