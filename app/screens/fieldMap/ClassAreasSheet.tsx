import { sum } from "d3-array";
import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { Swatch } from "../../components/map/Swatches";
import { Sheet } from "../../components/Sheet";
import { shared } from "../../constants/sharedStyles";
import { palette } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";
import type { AreaClass } from "../../layers/coverageClasses";

interface Props {
  caption: string;
  classes: AreaClass[];
  onClose: () => void;
}

export const ClassAreasSheet = ({
  caption,
  classes,
  onClose,
}: Props): ReactElement => {
  const format = useFormat();
  const totalHa = sum(classes, ({ areaHa }) => areaHa);

  return (
    <Sheet title="Area in each class" closeLabel="Close" onClose={onClose}>
      <Text style={shared.detail}>{caption}</Text>
      <View role="list" style={shared.stack}>
        {classes.map(({ label, colour, areaHa }) => {
          const pct = totalHa > 0 ? (areaHa / totalHa) * 100 : 0;
          return (
            <View key={label} accessible role="listitem" style={styles.entry}>
              <View style={shared.row}>
                <Swatch colour={colour} />
                <Text style={[shared.body, shared.fill]}>{label}</Text>
                <Text style={[shared.strong, shared.figures]}>
                  {format.area(areaHa)}
                </Text>
                <Text style={[shared.detail, shared.figures, styles.share]}>
                  {format.percent(pct)}
                </Text>
              </View>
              <View style={styles.track}>
                <View style={[styles.level, { width: `${pct}%` }]} />
              </View>
            </View>
          );
        })}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  entry: { gap: 4 },
  share: { minWidth: 38, textAlign: "right" },
  track: { marginLeft: 22, borderRadius: 2, backgroundColor: palette.track },
  level: { height: 4, borderRadius: 2, backgroundColor: palette.textFaint },
});
