import { joinWords } from "@fencerow/core/labels/text";
import { type ReactElement, useState } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { Icon } from "../../components/Icon";
import { Legend } from "../../components/map/Legend";
import { Swatches } from "../../components/map/Swatches";
import { shared } from "../../constants/sharedStyles";
import { palette, TOUCH_TARGET } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";
import { coverageClasses, coverageKey } from "../../layers/coverageClasses";
import type { ScaledLayer } from "../../layers/fieldLayer";
import { layerCaption, layerNote } from "../../layers/layerWords";
import { areaClasses, wholeFieldText } from "../../layers/readings";
import { ClassAreasSheet } from "./ClassAreasSheet";

// Not one `layer`: React's development build logs changed props three levels deep, which would list every cell.
interface Props {
  shown: ScaledLayer[];
  side: number;
}

/** A layer's name, date and legend. It opens to the area in each class. */
export const LayerKey = ({ shown, side }: Props): ReactElement => {
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const layer = shown[side]!;
  // The sides of a comparison are named on their tabs.
  const narrow = shown.length > 1;
  const { kind, grid, scale, measure, areas } = layer;
  const caption = layerCaption(layer, format);
  const note = layerNote(layer, format);
  const hasClasses = Boolean(grid) && kind !== "satellite";

  const content = (
    <>
      {!narrow && (
        <View style={styles.name}>
          <Text style={[shared.caption, styles.words]}>{caption}</Text>
          {hasClasses && (
            <Icon name="chevron-down" size={16} color={palette.primary} />
          )}
        </View>
      )}
      {grid && scale.kind === "ramp" && (
        <Legend scale={scale} measure={measure} />
      )}
      {kind === "coverage" && areas && (
        <Swatches
          items={
            narrow
              ? coverageClasses(areas).slice(0, 3)
              : coverageKey(areas, format)
          }
        />
      )}
      {note !== "" && <Text style={shared.caption}>{note}</Text>}
    </>
  );

  return hasClasses ? (
    <>
      <Pressable
        role="button"
        accessibilityHint="Opens the area in each class"
        onPress={() => setOpen(true)}
        style={({ pressed }) => [styles.key, pressed && shared.pressed]}
      >
        {content}
      </Pressable>
      {open && (
        <ClassAreasSheet
          caption={joinWords(
            caption,
            `${kind === "coverage" ? "" : "mean "}${wholeFieldText(layer, format)}`,
          )}
          classes={areaClasses(layer, format)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  ) : (
    <View style={styles.key}>{content}</View>
  );
};

const styles = StyleSheet.create({
  key: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    gap: 3,
    justifyContent: "center",
  },
  name: { flexDirection: "row", alignItems: "center", gap: 2 },
  words: { flexShrink: 1, fontWeight: "600", color: palette.text },
});
