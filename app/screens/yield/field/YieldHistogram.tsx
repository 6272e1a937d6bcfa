import { gridMean, histogram } from "@fencerow/core/grid/statistics";
import type { Format } from "@fencerow/core/units/format";
import type { ShownMap } from "@fencerow/core/yield/mapViews";
import { greatest, sum } from "d3-array";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, Text, View } from "react-native";
import { Legend } from "../../../components/map/Legend";
import { shared } from "../../../constants/sharedStyles";
import { space } from "../../../constants/theme";

interface Props {
  shown: ShownMap;
  crop: string;
  format: Format;
}

/** Stands on the legend, which is its axis. */
export const YieldHistogram = ({
  shown: { grid, scale },
  crop,
  format,
}: Props): ReactElement => {
  const [bins, mean] = useMemo(
    () => [histogram(grid, scale), gridMean(grid)],
    [grid, scale],
  );
  const measure = format.measures.yield(crop);
  const tallest = greatest(bins, ({ areaHa }) => areaHa)!;
  return (
    <View style={styles.chart}>
      <View style={[shared.wrap, styles.apart]}>
        <Text style={shared.caption}>Area by yield, {measure.unit}</Text>
        {mean !== null && (
          <Text style={shared.caption}>
            Mean {format.quantity(mean, measure)} on{" "}
            {format.area(sum(bins, ({ areaHa }) => areaHa))}
          </Text>
        )}
      </View>
      <View
        accessible
        role="img"
        aria-label={`Histogram. The commonest yield is ${format.figure(tallest.from, measure)} to ${format.quantity(tallest.to, measure)}, on ${format.area(tallest.areaHa)}`}
        style={styles.bins}
      >
        {bins.map(({ from, areaHa, colour }) => (
          <View
            key={from}
            style={[
              styles.bin,
              {
                height: `${(areaHa / (tallest.areaHa || 1)) * 100}%`,
                backgroundColor: colour,
              },
            ]}
          />
        ))}
      </View>
      <Legend scale={scale} measure={measure} />
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { gap: space.tight },
  apart: { justifyContent: "space-between", rowGap: 0 },
  bins: { height: 56, gap: 1, flexDirection: "row", alignItems: "flex-end" },
  bin: { flex: 1, borderTopLeftRadius: 2, borderTopRightRadius: 2 },
});
