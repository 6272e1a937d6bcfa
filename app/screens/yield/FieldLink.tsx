import type { Format } from "@fencerow/core/units/format";
import { type Basis, onBasis } from "@fencerow/core/yield/basis";
import type { FieldYield } from "@fencerow/core/yield/fieldYield";
import { rowName } from "@fencerow/core/yield/wording";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { palette } from "../../constants/theme";
import { useStack } from "../../navigation/useStack";
import { Deviation } from "./Deviation";

interface Props {
  /** One with a deviation. */
  row: FieldYield;
  basis: Basis;
  format: Format;
}

export const FieldLink = ({ row, basis, format }: Props): ReactElement => {
  const stack = useStack();
  const { weighedTPerHa, machineTPerHa } = onBasis(row, basis);
  const measure = format.measures.yield(row.season.crop);
  return (
    <ListRow
      title={rowName(row)}
      detail={
        weighedTPerHa === null
          ? "No moisture on any load"
          : `${format.quantity(weighedTPerHa, measure)}, machine ${format.figure(machineTPerHa!, measure)}`
      }
      trailing={
        <View style={styles.end}>
          <Deviation row={row} format={format} />
          <Icon name="chevron-right" color={palette.textFaint} />
        </View>
      }
      onPress={() => stack.push("FieldYield", { seasonId: row.season.id })}
    />
  );
};

const styles = StyleSheet.create({
  end: { flexDirection: "row", alignItems: "center" },
});
