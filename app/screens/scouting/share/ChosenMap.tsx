import { boundsAround, pointOf } from "@fencerow/core/geometry/shapes";
import { CATEGORY_LABELS } from "@fencerow/core/labels/labels";
import type { Observation } from "@fencerow/core/records/observation";
import { PDF_LIMITS } from "@fencerow/core/scouting/shareLimits";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Deferred } from "../../../components/Deferred";
import { MapCorner } from "../../../components/map/MapCorner";
import { MapNote } from "../../../components/map/MapNote";
import { zoneMark } from "../../../components/map/marks";
import { severityColour } from "../../../constants/severityTones";
import { palette, radius } from "../../../constants/theme";
import { useRecordsById } from "../../../hooks/useRecords";
import { ScoutingMap } from "../ScoutingMap";

const MOST_PINS = PDF_LIMITS.observations;
/** More numbered discs than this would hide the ground on a phone. */
const MOST_NUMBERED = 30;

interface Props {
  /** These set the view, so that it holds still while rows are ticked. */
  matching: readonly Observation[];
  chosen: readonly Observation[];
}

const PinnedMap = ({ matching, chosen }: Props): ReactElement => {
  const fieldsById = useRecordsById("fields");
  const alerts = useRecordsById("alerts");

  const { fields, frame } = useMemo(() => {
    const ids = new Set(matching.map(({ fieldId }) => fieldId));
    const fields = [...ids].flatMap((id) => fieldsById[id] ?? []);
    return { fields, frame: boundsAround(fields, matching.map(pointOf)) };
  }, [matching, fieldsById]);

  const pinned = chosen.slice(0, MOST_PINS);
  const alertIds = new Set(pinned.map(({ alertId }) => alertId ?? ""));

  return (
    <ScoutingMap
      title="Observations to share"
      style={styles.map}
      frame={frame}
      field={fields.length === 1 ? fields[0] : undefined}
      outlines={fields.map(({ id, boundary }) => ({ id, boundary }))}
      zones={[...alertIds].flatMap((id) => alerts[id] ?? []).map(zoneMark)}
      pins={pinned.map((observation, index) => ({
        id: observation.id,
        point: pointOf(observation),
        colour: severityColour(observation.severity),
        label: pinned.length <= MOST_NUMBERED ? String(index + 1) : undefined,
        name: `${index + 1}: ${CATEGORY_LABELS[observation.category]}`,
      }))}
    >
      {chosen.length > MOST_PINS && (
        <MapCorner at="topLeft">
          <MapNote text={`The first ${MOST_PINS} are pinned`} />
        </MapCorner>
      )}
    </ScoutingMap>
  );
};

/** Finding the bounds of thousands of observations takes a while, and the map is blank until its page loads. */
export const ChosenMap = (props: Props): ReactElement => (
  <Deferred placeholder={<View style={styles.map} />}>
    <PinnedMap {...props} />
  </Deferred>
);

const styles = StyleSheet.create({
  map: {
    height: 200,
    borderRadius: radius.panel,
    backgroundColor: palette.track,
  },
});
