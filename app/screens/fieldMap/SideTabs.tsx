import { joinWords } from "@fencerow/core/labels/text";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Segments } from "../../components/Segments";
import { space } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";
import type { FieldLayer } from "../../layers/fieldLayer";
import { layerSubject } from "../../layers/layerWords";
import { LAYER_LABELS } from "../../layers/selection";

const SIDE_NAMES = ["Left", "Right"];

interface Props {
  shown: FieldLayer[];
  side: number;
  onChoose: (side: number) => void;
}

/** Names the two sides of a comparison, and picks the one that the choices below it change. */
export const SideTabs = ({ shown, side, onChoose }: Props): ReactElement => {
  const format = useFormat();
  return (
    <Segments
      label="Side to change"
      style={styles.inset}
      value={side}
      onChange={onChoose}
      choices={shown.map((layer, value) => ({
        value,
        label: `${SIDE_NAMES[value]}: ${LAYER_LABELS[layer.kind]}\n${joinWords(layerSubject(layer, format)?.short, layer.measure?.unit)}`,
      }))}
    />
  );
};

const styles = StyleSheet.create({ inset: { marginHorizontal: space.page } });
