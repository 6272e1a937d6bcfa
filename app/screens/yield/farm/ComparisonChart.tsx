import type { Format } from "@fencerow/core/units/format";
import type { CropTable } from "@fencerow/core/yield/table";
import { greatest, least } from "d3-array";
import { type ReactElement, useMemo, useState } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Polygon, Text as SvgText } from "react-native-svg";
import { palette } from "../../../constants/theme";
import { chartLayout } from "../../../reports/yield/chartLayout";
import { CHART_TYPE_SIZE } from "../../../reports/yield/dotNames";
import { FieldLink } from "../FieldLink";

const HEIGHT = 260;

/** Dots are too small for a thumb, so a tap picks the nearest and its field is offered below. */
export const ComparisonChart = ({
  table,
  format,
}: {
  table: CropTable;
  format: Format;
}): ReactElement | null => {
  const [width, setWidth] = useState(HEIGHT);
  const [pickedId, setPickedId] = useState<string>();
  const layout = useMemo(
    () => chartLayout(table, format, width, HEIGHT),
    [table, format, width],
  );
  if (!layout) return null;

  const { bands, rules, dots, texts } = layout;
  const picked =
    dots.find(({ row }) => row.season.id === pickedId) ??
    greatest(dots, ({ row }) => (row.grade ? Math.abs(row.deviationPct!) : 0))!;
  const pick = ({
    nativeEvent: { locationX, locationY },
  }: GestureResponderEvent): void =>
    setPickedId(
      least(dots, ({ x, y }) => Math.hypot(x - locationX, y - locationY))?.row
        .season.id,
    );

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`Weighed against machine yield on ${format.count(dots.length, "field")} of ${table.crop}`}
        style={styles.plot}
        onLayout={({ nativeEvent }) =>
          setWidth(nativeEvent.layout.width || width)
        }
        onStartShouldSetResponder={() => true}
        onResponderRelease={pick}
      >
        <Svg width={width} height={HEIGHT}>
          {bands.map((band) => (
            <Polygon key={band.fill} {...band} />
          ))}
          {rules.map((rule, index) => (
            <Line key={index} {...rule} />
          ))}
          {dots.map(({ row, x, y, radius, ...paint }) => (
            <Circle
              key={row.season.id}
              cx={x}
              cy={y}
              r={radius}
              strokeWidth={1.5}
              {...paint}
            />
          ))}
          <Circle
            cx={picked.x}
            cy={picked.y}
            r={picked.radius + 1.5}
            fill="none"
            stroke={palette.text}
            strokeWidth={1.5}
          />
          {texts.map(({ text, x, y, anchor, colour }, index) => (
            <SvgText
              key={index}
              x={x}
              y={y}
              textAnchor={anchor}
              fill={colour}
              fontSize={CHART_TYPE_SIZE}
              fontFamily="sans-serif"
            >
              {text}
            </SvgText>
          ))}
        </Svg>
      </View>
      <FieldLink row={picked.row} basis={table.basis} format={format} />
    </>
  );
};

const styles = StyleSheet.create({
  plot: { height: HEIGHT, pointerEvents: "box-only" },
});
