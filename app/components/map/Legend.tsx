import { legendTicks } from "@fencerow/core/grid/legend";
import { rampColours } from "@fencerow/core/grid/ramps";
import type { RampScale } from "@fencerow/core/grid/scales";
import type { Measure } from "@fencerow/core/units/measures";
import { type ReactElement, useId } from "react";
import { StyleSheet, Text, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { shared } from "../../constants/sharedStyles";
import { useFormat } from "../../hooks/useFormat";

interface Props {
  scale: RampScale;
  /** Turns the grid's values into the farm's units. Name the unit beside the legend. */
  measure?: Measure;
  /** For half the screen's width. */
  narrow?: boolean;
}

const BAR_HEIGHT = 10;
const NEAR_END = 0.07;

/** A ramp with its numbers. */
export const Legend = ({ scale, measure, narrow }: Props): ReactElement => {
  const format = useFormat();
  const gradient = useId();
  const factor = measure?.toDisplay(1) ?? 1;
  const longNumbers = Math.abs(scale.max * factor) >= 1000;
  const most = (narrow ? 3 : 7) - (longNumbers && !narrow ? 2 : 0);
  const all = legendTicks(scale, factor);
  const stride = Math.ceil((all.length - 1) / (most - 1));
  const ticks = all
    .filter((_, index) => index % stride === 0)
    .map(({ share, value, decimals }) => ({
      share,
      text: (scale.ramp === "change" ? format.signed : format.number)(
        value,
        value === 0 ? 0 : decimals,
      ),
    }));

  return (
    <View
      accessible
      role="img"
      aria-label={`Colours from ${ticks[0]?.text} to ${ticks.at(-1)?.text} ${measure?.unit ?? ""}`.trim()}
    >
      <Svg width="100%" height={BAR_HEIGHT}>
        <Defs>
          <LinearGradient id={gradient}>
            {rampColours(scale.ramp).map((colour, index, { length }) => (
              <Stop
                key={index}
                offset={index / (length - 1)}
                stopColor={colour}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect
          width="100%"
          height={BAR_HEIGHT}
          rx={BAR_HEIGHT / 2}
          fill={`url(#${gradient})`}
        />
      </Svg>
      <View style={styles.numbers}>
        {ticks.map(({ share, text }) => (
          <Text
            key={share}
            style={[
              shared.caption,
              shared.figures,
              styles.tick,
              share > 1 - NEAR_END
                ? styles.last
                : share >= NEAR_END && [
                    shared.centred,
                    { left: `${share * 100 - 50}%` },
                  ],
            ]}
          >
            {text}
          </Text>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  numbers: { marginTop: 2, flexDirection: "row", overflow: "hidden" },
  // Each number spans the row and takes no room in it, so the row still grows with large text.
  tick: { width: "100%", marginRight: "-100%", flexShrink: 0 },
  last: { textAlign: "right" },
});
