import { type ReactElement, useEffect, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Chip } from "../../components/Chip";
import { space } from "../../constants/theme";
import { offeredLayers } from "../../layers/picks";
import { LAYER_LABELS } from "../../layers/selection";
import type { SelectionProps } from "./selectionProps";

export const LayerChips = ({
  sources,
  selection,
  onChange,
}: SelectionProps): ReactElement => {
  const row = useRef<ScrollView>(null);
  const kinds = offeredLayers(sources);
  const isFarAlong = kinds.indexOf(selection.kind) >= kinds.length / 2;
  useEffect(() => {
    if (isFarAlong) row.current?.scrollToEnd();
    else row.current?.scrollTo({ x: 0 });
  }, [isFarAlong]);

  return (
    <ScrollView
      ref={row}
      horizontal
      role="radiogroup"
      aria-label="Layer"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
      onContentSizeChange={() =>
        isFarAlong && row.current?.scrollToEnd({ animated: false })
      }
    >
      {kinds.map((kind) => (
        <Chip
          key={kind}
          label={LAYER_LABELS[kind]}
          selected={kind === selection.kind}
          onPress={() => onChange({ kind })}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: { flexGrow: 0 },
  chips: { paddingHorizontal: space.page, gap: 6 },
});
