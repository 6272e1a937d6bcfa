import { BLANK } from "@fencerow/core/labels/text";
import type { Format } from "@fencerow/core/units/format";
import type { CropTable, TableLine } from "@fencerow/core/yield/table";
import { GRADE_LABELS, rowName } from "@fencerow/core/yield/wording";
import type { ReactElement } from "react";
import {
  type DimensionValue,
  Pressable,
  StyleSheet,
  Text,
  View,
} from "react-native";
import { shared } from "../../../constants/sharedStyles";
import { palette, radius, space, tones } from "../../../constants/theme";
import { gradeTone } from "../../../reports/yield/headlines";
import { rowNotes } from "../../../reports/yield/rowNotes";
import { Deviation } from "../Deviation";
import { tableStyles, useColumnWidths } from "./columns";

interface Props {
  line: TableLine;
  table: CropTable;
  format: Format;
  /** A change that touches this row is not yet on the server. */
  waiting: boolean;
  onPress: () => void;
}

const WAITING = "Waiting to send";

export const YieldRow = ({
  line,
  table,
  format,
  waiting,
  onPress,
}: Props): ReactElement => {
  const widths = useColumnWidths();
  const { row } = line;
  const { weighedTPerHa: weighed, machineTPerHa: machine } = line.figures;
  const measure = format.measures.yield(table.crop);
  const figure = (tPerHa: number | null): string =>
    tPerHa === null ? BLANK : format.figure(tPerHa, measure);
  const along = (tPerHa: number): DimensionValue =>
    `${(tPerHa / table.topTPerHa) * 100}%`;

  const { loadCount } = row.weighing;
  const facts = [
    format.area(row.season.areaHa),
    loadCount > 0 && format.count(loadCount, "load"),
  ].filter(Boolean);
  const notes = rowNotes(line, table.basis, format);
  const spoken = (column: string, tPerHa: number | null): string =>
    `${column} ${tPerHa === null ? "none" : format.quantity(tPerHa, measure)},`;

  return (
    <Pressable
      role="button"

      onPress={onPress}
      style={({ pressed }) => [
        tableStyles.band,
        styles.entry,
        line === table.lines.at(-1) && styles.closing,
        pressed && styles.held,
      ]}
    >
      <View style={tableStyles.cells}>
        <Text
          style={[
            shared.strong,
            tableStyles.nameCell,
            { flexBasis: widths.field },
          ]}
        >
          {rowName(row)}
        </Text>
        <Text
          aria-label={spoken("weighed", weighed)}
          style={[
            shared.strong,
            shared.figures,
            tableStyles.figureCell,
            { minWidth: widths.weighed },
          ]}
        >
          {figure(weighed)}
        </Text>
        <Text
          aria-label={spoken("machine", machine)}
          style={[
            shared.body,
            shared.figures,
            tableStyles.figureCell,
            { minWidth: widths.machine },
          ]}
        >
          {figure(machine)}
        </Text>
        <Deviation
          row={row}
          format={format}
          style={[tableStyles.figureCell, { minWidth: widths.deviation }]}
        />
      </View>
      <View style={[shared.spread, styles.fromTop]}>
        <Text style={[shared.caption, shared.fill]}>
          {[facts.join(" · "), notes.join(" · ")]
            .filter(Boolean)
            .join(notes.length > 1 ? "\n" : " · ")}
          {waiting && <Text style={styles.waiting}> · {WAITING}</Text>}
        </Text>
        {row.grade && (
          <Text
            style={[
              shared.caption,
              { color: tones[gradeTone(row.grade)].solid },
            ]}
          >
            {GRADE_LABELS[row.grade]}
          </Text>
        )}
      </View>
      {(weighed ?? machine) !== null && (
        <View style={styles.track}>
          <View
            style={[
              styles.weighedBar,
              row.stage !== "finished" && styles.soFar,
              { width: along(weighed ?? 0) },
            ]}
          />
          {machine !== null && (
            <View style={[styles.machineTick, { left: along(machine) }]} />
          )}
        </View>
      )}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  entry: { paddingTop: 10, paddingBottom: 12, gap: 2 },
  closing: {
    marginBottom: space.between,
    borderBottomLeftRadius: radius.panel,
    borderBottomRightRadius: radius.panel,
  },
  held: { backgroundColor: palette.primaryTint },
  fromTop: { alignItems: "flex-start" },
  waiting: { fontWeight: "600", color: palette.watch },
  track: {
    height: 6,
    marginTop: 6,
    borderRadius: 3,
    backgroundColor: palette.track,
  },
  weighedBar: { height: 6, borderRadius: 3, backgroundColor: palette.primary },
  soFar: { backgroundColor: palette.controlBorder },
  machineTick: {
    position: "absolute",
    top: -3,
    width: 4,
    height: 12,
    marginLeft: -2,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.surface,
    backgroundColor: palette.text,
  },
});
