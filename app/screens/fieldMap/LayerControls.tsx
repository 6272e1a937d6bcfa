import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "../../components/Chip";
import { palette, space } from "../../constants/theme";
import type { ScaledLayer } from "../../layers/fieldLayer";
import { BaselineChip } from "./BaselineChip";
import { LayerSwitcher } from "./LayerSwitcher";
import { LayerKey } from "./LayerKey";
import type { SelectionProps } from "./selectionProps";
import { SubjectStrip } from "./SubjectStrip";
import { useContrast } from "./useContrast";

interface Props extends SelectionProps {
  shown: ScaledLayer[];
  /** Between the legend and the choices. */
  children?: ReactNode;
}

/** The band under a field's map: the legend, then the choice of layer and of date. */
export const LayerControls = ({
  shown,
  children,
  ...choice
}: Props): ReactElement => {
  const [contrast, setContrast] = useContrast();
  const { kind } = choice.selection;
  const comparing = shown.length > 1;
  const option =
    kind === "index" && choice.sources.images.length > 0 ? (
      <Chip
        role="checkbox"
        label="Contrast"
        selected={contrast}
        onPress={() => setContrast(!contrast)}
      />
    ) : (
      kind === "change" && <BaselineChip {...choice} />
    );

  return (
    <View style={styles.band}>
      <View style={styles.keys}>
        {shown.map((_, side) => (
          <LayerKey key={side} shown={shown} side={side} />
        ))}
        {!comparing && option}
      </View>
      {children}
      <LayerSwitcher {...choice} />
      <View style={styles.foot}>
        <View style={styles.strip}>
          <SubjectStrip {...choice} />
        </View>
        {comparing && option && <View style={styles.option}>{option}</View>}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  band: {
    paddingTop: 4,
    gap: 4,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
    backgroundColor: palette.surface,
  },
  keys: {
    minHeight: 64,
    paddingHorizontal: space.page,
    gap: 14,
    flexDirection: "row",
    alignItems: "center",
  },
  foot: { flexDirection: "row", alignItems: "flex-end" },
  strip: { flex: 1, minWidth: 0 },
  option: { paddingLeft: 8, paddingRight: space.page, paddingBottom: 4 },
});
