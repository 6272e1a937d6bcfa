import { joinWords } from "@fencerow/core/labels/text";
import isEqual from "fast-deep-equal";
import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { shared } from "../../constants/sharedStyles";
import { palette } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";
import type { FieldLayer } from "../../layers/fieldLayer";
import { layerSubject } from "../../layers/layerWords";
import { offeredLayers, picksFor } from "../../layers/picks";
import { LAYER_LABELS, type LayerSelection } from "../../layers/selection";
import type { FieldSources } from "../../layers/useFieldSources";
import { useLayer } from "../../layers/useLayer";

interface Props {
  label: string;
  sources: FieldSources;
  /** What is on the map. These come first, then every other layer. */
  selections: readonly LayerSelection[];
  headings: string[];
  /** A loaded layer's figures, one for each heading. Null leaves the layer out. */
  read: (layer: FieldLayer) => string[] | null;
}

// A line may break after a dash even with a fixed space behind it, unless they are joined.
const unbroken = (words: string): string =>
  words.replaceAll(" ", "\u00a0").replaceAll("–", "–\u2060");

const ReadingRow = ({
  sources,
  selection,
  read,
}: Pick<Props, "sources" | "read"> & {
  selection: LayerSelection;
}): ReactElement | null => {
  const format = useFormat();
  const layer = useLayer(sources, selection);
  const figures = layer.grid
    ? read(layer)
    : [layer.loading ? "Loading" : "Not available"];
  if (!figures) return null;
  return (
    <View role="row" accessible style={[styles.cells, styles.ruled]}>
      <Text role="rowheader" style={[shared.caption, styles.subject]}>
        <Text style={[shared.detail, styles.kind]}>
          {LAYER_LABELS[layer.kind]}
        </Text>{" "}
        {unbroken(
          joinWords(layerSubject(layer, format)?.short, layer.measure?.unit),
        )}
      </Text>
      {figures.map((figure, column) => (
        <Text
          key={column}
          role="cell"
          style={[
            shared.detail,
            column === 0 && layer.grid && styles.first,
            styles.figure,
          ]}
        >
          {figure}
        </Text>
      ))}
    </View>
  );
};

/** A row of figures for each of a field's layers. */
export const ReadingTable = ({
  label,
  sources,
  selections,
  headings,
  read,
}: Props): ReactElement => {
  const candidates = [
    ...selections,
    ...offeredLayers(sources).map((kind) => ({ ...selections.at(-1), kind })),
  ];
  const picks = candidates.map((selection) => picksFor(selection, sources));
  const rows = candidates.filter(({ kind }, index) => {
    const { image, baseline, job, season } = picks[index]!;
    const exists = kind === "change" ? baseline : (image ?? job ?? season);
    return (
      kind !== "satellite" &&
      exists &&
      picks.findIndex((other) => isEqual(other, picks[index])) === index
    );
  });

  if (rows.length === 0)
    return (
      <Text style={shared.detail}>This field has no layers to read yet.</Text>
    );
  return (
    <View role="table" aria-label={label}>
      <View role="row" style={styles.cells}>
        <Text role="columnheader" style={[shared.caption, styles.subject]}>
          Layer
        </Text>
        {headings.map((heading) => (
          <Text
            key={heading}
            role="columnheader"
            style={[shared.caption, styles.figure]}
          >
            {heading}
          </Text>
        ))}
      </View>
      {rows.map((selection, index) => (
        <ReadingRow
          key={
            rows.find(({ kind }) => kind === selection.kind) === selection
              ? selection.kind
              : index
          }
          sources={sources}
          selection={selection}
          read={read}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  cells: {
    paddingVertical: 4,
    gap: 6,
    flexDirection: "row",
    alignItems: "center",
  },
  ruled: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.border,
  },
  subject: { flex: 4.6 },
  first: { color: palette.text, fontWeight: "700" },
  kind: { color: palette.text, fontWeight: "500" },
  figure: { flex: 3, textAlign: "right", fontVariant: ["tabular-nums"] },
});
