import { orBlank } from "@fencerow/core/labels/text";
import type { Sky } from "@fencerow/core/weather/forecast";
import type { ReactElement } from "react";
import { StyleSheet, Text, useWindowDimensions, View } from "react-native";
import { Card } from "../../components/Card";
import { shared } from "../../constants/sharedStyles";
import { palette, space } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";
import { SkyIcon } from "./SkyIcon";

export interface ForecastRow {
  when: string;
  sky: Sky | null;
  /** One for an hour; the high and the low for a day. */
  temperaturesC: (number | null)[];
  windKph: number | null;
  rainChancePct: number | null;
  rainMm: number | null;
}

/** With less room, or larger text, the figures go under their time. */
const ONE_LINE_WIDTH = 340;

export const ForecastTable = ({
  title,
  rows,
}: {
  title: string;
  rows: ForecastRow[];
}): ReactElement | null => {
  const { measures, figure, percent } = useFormat();
  const { width, fontScale } = useWindowDimensions();
  if (rows.length === 0) return null;
  const when = width / fontScale < ONE_LINE_WIDTH ? styles.above : styles.when;

  const headings = [
    `Temp.\n${measures.temperature.unit}`,
    `Wind\n${measures.speed.unit}`,
    "Rain\nchance",
    `Rain\n${measures.rain.unit}`,
  ];
  const cellsOf = (row: ForecastRow): string[] => [
    row.temperaturesC
      .map((celsius) =>
        orBlank(celsius, (value) => figure(value, measures.temperature)),
      )
      .join("/"),
    orBlank(row.windKph, (kph) => figure(kph, measures.speed)),
    orBlank(row.rainChancePct, percent),
    orBlank(row.rainMm, (mm) => figure(mm, measures.rain)),
  ];

  return (
    <Card title={title}>
      <View role="table" aria-label={title}>
        <View role="row" style={styles.cells}>
          <Text role="columnheader" style={[shared.caption, when]}>
            When
          </Text>
          {headings.map((words) => (
            <Text
              key={words}
              role="columnheader"
              style={[shared.caption, styles.cell]}
            >
              {words}
            </Text>
          ))}
        </View>
        {rows.map((row, index) => (
          <View
            key={index}
            accessible
            role="row"
            style={[styles.cells, styles.ruled]}
          >
            <View role="rowheader" style={[when, styles.withSky]}>
              <SkyIcon sky={row.sky} size={22} />
              <Text style={[shared.detail, shared.fill]}>{row.when}</Text>
            </View>
            {cellsOf(row).map((words, column) => (
              <Text
                key={column}
                role="cell"
                style={[
                  shared.detail,
                  shared.figures,
                  styles.cell,
                  styles.reading,
                ]}
              >
                {words}
              </Text>
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  cells: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingVertical: 7,
  },
  ruled: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.border,
  },
  when: { flex: 2.5 },
  above: { width: "100%" },
  withSky: { flexDirection: "row", alignItems: "center", gap: space.tight + 2 },
  cell: { flex: 1, textAlign: "right" },
  reading: { color: palette.text },
});
