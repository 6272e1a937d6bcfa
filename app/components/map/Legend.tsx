import { legendTicks } from "@fencerow/core/grid/legend";
import { rampColours } from "@fencerow/core/grid/ramps";
import type { RampScale } from "@fencerow/core/grid/scales";
import { roundTo } from "@fencerow/core/units/conversions";
import type { Measure } from "@fencerow/core/units/measures";
import { memo, type ReactElement, useId, useState } from "react";
import { StyleSheet, Text, useWindowDimensions, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { shared } from "../../constants/sharedStyles";
import { useFormat } from "../../hooks/useFormat";

interface Props {
  scale: RampScale;
  /** Turns the grid's values into the farm's units. Name the unit beside the legend. */
  measure?: Measure;
}

const BAR_HEIGHT = 10;
const NEAR_END = 0.07;
// An end number is not centred on its tick, so it reaches half as far again toward the next.
const ROOM_PER_CHARACTER = 6.5 * 1.5;

const RampBar = memo(({ ramp }: Pick<RampScale, "ramp">): ReactElement => {
  const gradient = useId();
  return (
    <Svg width="100%" height={BAR_HEIGHT}>
      <Defs>
        <LinearGradient id={gradient}>
          {rampColours(ramp).map((colour, index, { length }) => (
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
  );
});

/** A ramp with its numbers. */
export const Legend = ({ scale, measure }: Props): ReactElement => {
  const format = useFormat();
  const factor = measure?.toDisplay(1) ?? 1;
  const { fontScale, width: screenWidth } = useWindowDimensions();
  const [width, setWidth] = useState(screenWidth);

  const write = (value: number, decimals: number): string =>
    (scale.ramp === "change" ? format.signed : format.number)(
      value,
      value === 0 ? 0 : decimals,
    );
  const round = legendTicks(scale, factor);
  const decimals = round[0]?.decimals ?? 0;
  const every = round.map(({ share, value }) => ({
    share,
    text: write(value, decimals),
  }));
  const endsAndMiddle = [0, 0.5, 1].map((share) => {
    const value = roundTo(
      (scale.min + share * (scale.max - scale.min)) * factor,
      decimals + 1,
    );
    return {
      share,
      text: write(
        value,
        decimals +
          Number(Math.abs(value) < 100 && value !== roundTo(value, decimals)),
      ),
    };
  });
  const needed =
    Math.max(...every.map(({ text }) => text.length)) *
    ROOM_PER_CHARACTER *
    fontScale;
  const ticks = needed * (every.length - 1) <= width ? every : endsAndMiddle;

  return (
    <View
      accessible
      role="img"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      aria-label={`Colours from ${ticks[0]?.text} to ${ticks.at(-1)?.text} ${measure?.unit ?? ""}`.trim()}
    >
      <RampBar ramp={scale.ramp} />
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
