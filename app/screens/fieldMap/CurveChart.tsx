import type { CurvePoint, SeasonCurve } from "@fencerow/core/grid/seasonCurve";
import { addCalendarDays } from "@fencerow/core/units/dates";
import { extent, least, range } from "d3-array";
import { scaleLinear } from "d3-scale";
import { curveMonotoneX, line } from "d3-shape";
import { memo, type ReactElement, useMemo, useState } from "react";
import {
  type GestureResponderEvent,
  StyleSheet,
  Text,
  View,
} from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { shared } from "../../constants/sharedStyles";
import { palette } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";
import { CURVE_LINES, type CurveEvent, EVENT_MARKS } from "./curveMarks";

interface Props {
  curve: SeasonCurve;
  events: CurveEvent[];
  date: string | undefined;
  onPick: (date: string) => void;
}

const HEIGHT = 112;
const PLOT = { left: 26, right: 8, top: 8, bottom: HEIGHT - 22 };
const LEVELS = [0, 0.5, 1];
const MONTH_LABEL_WIDTH = 40;

export const CurveChart = memo(
  ({ curve, events, date, onPick }: Props): ReactElement => {
    const format = useFormat();
    const [width, setWidth] = useState(0);

    // All but the picked date's dot, which is the only part that changes with the map.
    const { points, x, y, lines, labels } = useMemo(() => {
      const points = [...curve.previous, ...curve.current];
      const [first = 0, last = 0] = extent(
        [...points, ...events],
        ({ day }) => day,
      );
      const x = scaleLinear([first, last], [PLOT.left + 6, width - PLOT.right]);
      const y = scaleLinear([0, 1], [PLOT.bottom, PLOT.top]).clamp(true);
      const trace = line<CurvePoint>(
        ({ day }) => x(day),
        ({ index }) => y(index),
      )
        .curve(curveMonotoneX)
        .digits(1);
      const months = range(first, last + 1).filter((day) =>
        addCalendarDays(curve.start, day).endsWith("-01"),
      );
      const stride = Math.ceil((months.length * MONTH_LABEL_WIDTH) / width);
      const lines = (
        <>
          <Path
            d={LEVELS.map((level) => `M${PLOT.left} ${y(level)}H${width}`).join(
              "",
            )}
            stroke={palette.track}
          />
          {curve.previous.length > 0 && (
            <Path d={trace(curve.previous)!} {...CURVE_LINES.previous} />
          )}
          {curve.current.length > 0 && (
            <Path d={trace(curve.current)!} {...CURVE_LINES.current} />
          )}
          {events.map(({ kind, day }, index) => (
            <Path
              key={index}
              transform={`translate(${x(day)} ${PLOT.bottom - (kind === "alert" ? 12 : 0)})`}
              {...EVENT_MARKS[kind]}
            />
          ))}
        </>
      );
      const labels = (
        <>
          {LEVELS.map((level) => (
            <Text
              key={level}
              allowFontScaling={false}
              style={[shared.caption, styles.level, { top: y(level) - 8 }]}
            >
              {format.number(level, level === 0 ? 0 : 1)}
            </Text>
          ))}
          {months
            .filter((_, index) => index % stride === 0)
            .map((day) => (
              <Text
                key={day}
                allowFontScaling={false}
                style={[
                  shared.caption,
                  styles.month,
                  { left: x(day) - MONTH_LABEL_WIDTH / 2 },
                ]}
              >
                {format.month(addCalendarDays(curve.start, day))}
              </Text>
            ))}
        </>
      );
      return { points, x, y, lines, labels };
    }, [curve, events, width, format]);

    const place = points.findIndex((point) => point.date === date);
    const picked = points[place];
    const choose = (point: CurvePoint | undefined): void =>
      point && onPick(point.date);
    const chooseNearest = ({
      nativeEvent: { locationX, locationY },
    }: GestureResponderEvent): void =>
      // Height counts for little: enough to tell the two seasons apart.
      choose(
        least(points, ({ day, index }) =>
          Math.hypot(x(day) - locationX, (y(index) - locationY) / 4),
        ),
      );

    return (
      <View
        accessible
        // iOS makes nothing of role="slider", which a browser still gets from this.
        accessibilityRole="adjustable"
        aria-label="Date on the season curve"
        aria-valuemin={0}
        aria-valuemax={points.length - 1}
        aria-valuenow={Math.max(0, place)}
        aria-valuetext={
          picked &&
          `${format.date(picked.date)}, index ${format.number(picked.index, 2)}`
        }
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          choose(
            points[place + (nativeEvent.actionName === "increment" ? 1 : -1)],
          )
        }
        onStartShouldSetResponder={() => true}
        onResponderRelease={chooseNearest}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.plot}
      >
        {width > 0 && (
          <>
            <Svg width={width} height={HEIGHT}>
              {lines}
              {picked && (
                <Circle
                  cx={x(picked.day)}
                  cy={y(picked.index)}
                  r={6}
                  fill={palette.primary}
                  stroke={palette.surface}
                  strokeWidth={2}
                />
              )}
            </Svg>
            {labels}
          </>
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  // Touches are measured from the view that takes them, so the children take none.
  plot: { height: HEIGHT, pointerEvents: "box-only" },
  level: { position: "absolute", left: 0, lineHeight: 16 },
  month: {
    position: "absolute",
    bottom: 0,
    width: MONTH_LABEL_WIDTH,
    textAlign: "center",
  },
});
