import { memo, type ReactElement } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { Icon, type IconName } from "../../components/Icon";
import { shared } from "../../constants/sharedStyles";
import { palette, radius, TOUCH_TARGET } from "../../constants/theme";
import { offeredLayers } from "../../layers/picks";
import { LAYER_LABELS, type LayerKind } from "../../layers/selection";
import type { SelectionProps } from "./selectionProps";

const ICONS: Record<LayerKind, IconName> = {
  satellite: "satellite-variant",
  index: "leaf",
  change: "plus-minus-variant",
  coverage: "tractor-variant",
  rate: "gauge",
  yield: "barley",
};

interface OptionProps extends Pick<SelectionProps, "onChange"> {
  kind: LayerKind;
  chosen: boolean;
}

const LayerOption = memo(
  ({ kind, chosen, onChange }: OptionProps): ReactElement => {
    const ink = chosen ? palette.onSolid : palette.text;
    return (
      <Pressable
        role="radio"
        aria-checked={chosen}
        onPress={() => onChange({ kind })}
        style={({ pressed }) => [
          styles.option,
          chosen && styles.chosen,
          pressed && shared.pressed,
        ]}
      >
        <Icon name={ICONS[kind]} size={20} color={ink} />
        <Text style={[shared.caption, styles.word, { color: ink }]}>
          {LAYER_LABELS[kind]}
        </Text>
      </Pressable>
    );
  },
);

/** All six fit across the narrowest phone, which a row of chips would not. */
export const LayerSwitcher = ({
  sources,
  selection,
  onChange,
}: SelectionProps): ReactElement => (
  <View role="radiogroup" aria-label="Layer" style={styles.options}>
    {offeredLayers(sources).map((kind) => (
      <LayerOption
        key={kind}
        kind={kind}
        chosen={kind === selection.kind}
        onChange={onChange}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  options: {
    marginHorizontal: 12,
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: radius.panel,
    backgroundColor: palette.ground,
  },
  option: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 5,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.panel,
  },
  chosen: { backgroundColor: palette.primary },
  word: { fontWeight: "500" },
});
