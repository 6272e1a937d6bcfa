import {
  type Bounds,
  boundsAround,
  pointOf,
} from "@fencerow/core/geometry/shapes";
import { CATEGORY_LABELS } from "@fencerow/core/labels/labels";
import type { Observation } from "@fencerow/core/records/observation";
import { PDF_LIMITS } from "@fencerow/core/scouting/shareLimits";
import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { MapCorner } from "../../../components/map/MapCorner";
import { MapNote } from "../../../components/map/MapNote";
import { MapView } from "../../../components/map/MapView";
import { zoneMark } from "../../../components/map/marks";
import { severityColour } from "../../../constants/severityTones";
import { radius } from "../../../constants/theme";
import { useRecordsById } from "../../../hooks/useRecords";
import { useFieldBackdrop, useViewBackdrop } from "../../../layers/useBackdrop";

const MOST_PINS = PDF_LIMITS.observations;
/** More numbered discs than this would hide the ground on a phone. */
const MOST_NUMBERED = 30;

interface Props {
  /** These set the view, so that it holds still while rows are ticked. */
  matching: readonly Observation[];
  chosen: readonly Observation[];
}

export const ChosenMap = ({ matching, chosen }: Props): ReactElement => {
  const fieldsById = useRecordsById("fields");
  const alerts = useRecordsById("alerts");
  const [view, setView] = useState<Bounds>();
  const { fields, frame } = useMemo(() => {
    const ids = new Set(matching.map(({ fieldId }) => fieldId));
    const fields = [...ids].flatMap((id) => fieldsById[id] ?? []);
    return { fields, frame: boundsAround(fields, matching.map(pointOf)) };
  }, [matching, fieldsById]);
  const onlyField = fields.length === 1 ? fields[0] : undefined;
  const ofField = useFieldBackdrop(onlyField);
  const ofView = useViewBackdrop(onlyField ? null : view);
  const pinned = chosen.slice(0, MOST_PINS);
  const alertIds = new Set(pinned.map(({ alertId }) => alertId ?? ""));

  return (
    <MapView
      title="Observations to share"
      style={styles.map}
      frame={frame}
      onViewChange={setView}
      credit={ofField.credit}
      layers={[ofView.layer, ofField.layer]}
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
    </MapView>
  );
};

const styles = StyleSheet.create({
  map: { height: 200, borderRadius: radius.panel },
});
