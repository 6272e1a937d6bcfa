import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { shared } from "../../constants/sharedStyles";
import { palette, space } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";
import type { Sketch } from "./useSketch";

const CROWDED_POINTS = 60;

const hintFor = ({ ring: { points, selected }, midWalk }: Sketch): string => {
  if (midWalk) return "Follow the edge back to where you began.";
  if (selected !== null) return `Tap where point ${selected + 1} should go.`;
  if (points.length > CROWDED_POINTS)
    return "Zoom in to move or remove a point.";
  return points.length < 3
    ? "Tap each corner of the field in turn."
    : "Drag a point to move it, or tap it to remove.";
};

/** The live area, and what to do next. */
export const SketchBar = ({ sketch }: { sketch: Sketch }): ReactElement => {
  const format = useFormat();
  const { ring, areaHa, problem } = sketch;
  const count = format.count(ring.points.length, "point");
  return (
    <View style={[shared.row, styles.band]}>
      <View style={shared.fill}>
        <Text role="status" style={[shared.strong, shared.figures]}>
          {areaHa === null ? count : `${format.area(areaHa)} · ${count}`}
        </Text>
        {problem ? (
          <Text role="alert" style={[shared.detail, styles.problem]}>
            {problem}
          </Text>
        ) : (
          <Text style={shared.detail}>{hintFor(sketch)}</Text>
        )}
      </View>
      {ring.selected !== null && (
        <ActionButton
          destructive
          look="outline"
          label="Remove"
          onPress={sketch.removeSelected}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  band: {
    minHeight: 61,
    paddingHorizontal: space.page,
    paddingVertical: 6,
    backgroundColor: palette.surface,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
  problem: { color: palette.alert },
});
