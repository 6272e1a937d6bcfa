import type { Format } from "@fencerow/core/units/format";
import {
  type SortColumn,
  type Sorting,
  sortingAfterTap,
} from "@fencerow/core/yield/sorting";
import type { CropTable } from "@fencerow/core/yield/table";
import { basisLabel } from "@fencerow/core/yield/wording";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Stats } from "../../../components/Stats";
import { shared } from "../../../constants/sharedStyles";
import { palette, TOUCH_TARGET } from "../../../constants/theme";
import { cropHeadlines, cropNote } from "../../../reports/yield/headlines";
import { tableStyles, useColumnWidths } from "./columns";

interface Props {
  table: CropTable;
  format: Format;
  sorting: Sorting;
  onSort: (sorting: Sorting) => void;
}

export const CropHeading = ({
  table,
  format,
  sorting,
  onSort,
}: Props): ReactElement => {
  const widths = useColumnWidths();
  const { unit } = format.measures.yield(table.crop);

  const heading = (
    column: SortColumn,
    name: string,
    under?: string,
  ): ReactElement => {
    const sorted = sorting.column === column;
    const order = sorting.descending ? "descending" : "ascending";
    const ink = [shared.caption, sorted && styles.sorted];
    return (
      <Pressable
        role="button"
        aria-label={`Sort ${table.crop} by ${name}${under ? `, ${under}` : ""}${sorted ? `, now ${order}` : ""}`}
        onPress={() => onSort(sortingAfterTap(sorting, column))}
        style={({ pressed }) => [
          styles.sorter,
          under ? styles.toRight : tableStyles.nameCell,
          { flexBasis: widths[column] },
          pressed && shared.pressed,
        ]}
      >
        {under && <Text style={ink}>{name}</Text>}
        <View style={styles.withArrow}>
          {sorted && (
            <Icon
              name={sorting.descending ? "arrow-down" : "arrow-up"}
              size={13}
              color={palette.primary}
            />
          )}
          <Text style={ink}>{under ?? name}</Text>
        </View>
      </Pressable>
    );
  };

  return (
    <View role="group" aria-label={`${table.crop} summary`}>
      <Card style={styles.openBelow}>
        <View style={shared.spread}>
          <Text role="heading" style={[shared.name, shared.fill]}>
            {table.crop}
          </Text>
          <Text style={shared.caption}>
            {basisLabel(table.terms, table.basis, format)}
          </Text>
        </View>
        {table.totalT > 0 && <Stats items={cropHeadlines(table, format)} />}
        <Text style={shared.caption}>{cropNote(table, format)}</Text>
      </Card>
      <View style={[tableStyles.band, tableStyles.cells]}>
        {heading("field", "Field")}
        {heading("weighed", "Weighed", unit)}
        {heading("machine", "Machine", unit)}
        {heading("deviation", "Deviation", "%")}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  openBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  sorter: { minHeight: TOUCH_TARGET, justifyContent: "center" },
  toRight: { alignItems: "flex-end" },
  withArrow: { flexDirection: "row", alignItems: "center", gap: 2 },
  sorted: { fontWeight: "700", color: palette.primary },
});
