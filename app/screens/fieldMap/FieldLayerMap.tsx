import { contains } from "@fencerow/core/geometry/measure";
import {
  type Bounds,
  boundsAround,
  type LonLat,
  polygonBounds,
} from "@fencerow/core/geometry/shapes";
import { coversBounds } from "@fencerow/core/grid/grid";
import { CATEGORY_LABELS } from "@fencerow/core/labels/labels";
import { severityText } from "@fencerow/core/scouting/wording";
import type { Format } from "@fencerow/core/units/format";
import type { Pin, Scene } from "@fencerow/map/protocol";
import { useIsFocused } from "@react-navigation/native";
import {
  type ReactElement,
  type ReactNode,
  useMemo,
  useRef,
  useState,
} from "react";
import { StyleSheet } from "react-native";
import { LocateButton } from "../../components/map/LocateButton";
import { MapCorner } from "../../components/map/MapCorner";
import { MapNote } from "../../components/map/MapNote";
import {
  type MapHandle,
  MapView,
  type MapViewProps,
} from "../../components/map/MapView";
import { positionMark, zoneMark } from "../../components/map/marks";
import { useMachineMark } from "../../components/map/useMachineMark";
import { severityColour } from "../../constants/severityTones";
import { space, TOUCH_TARGET } from "../../constants/theme";
import { usePosition } from "../../device/usePosition";
import { useFormat } from "../../hooks/useFormat";
import type { ScaledLayer } from "../../layers/fieldLayer";
import { alertsOnMap } from "../../layers/picks";
import { spotText } from "../../layers/readings";
import type { LayerSelection } from "../../layers/selection";
import { useFieldBackdrop, useViewBackdrop } from "../../layers/useBackdrop";
import type { FieldSources } from "../../layers/useFieldSources";
import { useStack } from "../../navigation/useStack";
import { mapLayerOf } from "./mapLayerOf";
import { useLingering } from "./useLingering";
import { useReadiedLayers } from "./useReadiedLayers";

interface Props extends Pick<
  MapViewProps,
  "title" | "style" | "spot" | "ring" | "onTap" | "onRingEdit" | "onViewChange"
> {
  sources: FieldSources;
  /** One layer, or the left and right of a comparison. */
  shown: ScaledLayer[];
  /** The one that the controls change. */
  selection: LayerSelection;
  /** Buttons for the top right. */
  tools: ReactNode;
  /** On a tall map the buttons hide least of the field in a row, and on a wide one in a column. */
  tall?: boolean;
}

const SIDES = ["left", "right"] as const;

const calloutAt = (
  point: LonLat,
  shown: ScaledLayer[],
  format: Format,
): Scene["callout"] => {
  const values = shown
    .filter(
      ({ kind, grid, boundary }) =>
        grid && kind !== "satellite" && contains(boundary, point),
    )
    .map((layer) => spotText(layer, point, format, { withUnit: true }));
  return values.length > 0 ? { point, text: values.join("  |  ") } : null;
};

/** A field's layers with all that is drawn on every one of them. */
export const FieldLayerMap = ({
  sources,
  shown,
  selection,
  tools,
  tall,
  onViewChange,
  ...passed
}: Props): ReactElement => {
  const { field, observations } = sources;
  const stack = useStack();
  const format = useFormat();
  const map = useRef<MapHandle>(null);
  const frame = useMemo(() => polygonBounds(field.boundary), [field.boundary]);
  const position = usePosition({ enabled: useIsFocused() });
  const machine = useMachineMark(
    shown.find(({ job }) => job?.status === "in_progress")?.job,
  );

  const [view, setView] = useState<Bounds>();
  const backdrop = useFieldBackdrop(field);
  const showsBareGround =
    view &&
    (backdrop.layer
      ? !coversBounds(backdrop.layer.grid, view)
      : sources.imagery.data?.state === "searching");
  const surroundings = useViewBackdrop(showsBareGround ? view : null);

  useReadiedLayers(map, sources, selection);

  const drawing = Boolean(passed.ring);
  const pins = useMemo(
    () =>
      observations.map(
        ({ id, lon, lat, category, severity, createdAt }): Pin => ({
          id,
          point: [lon, lat],
          colour: severityColour(severity),
          label: String(severity),
          name: `${CATEGORY_LABELS[category]}, ${severityText(severity)}, ${format.day(createdAt)}`,
          pressable: !drawing,
        }),
      ),
    [observations, format, drawing],
  );

  const slow = useLingering(shown.some(({ loading }) => loading));
  const troubled = shown.find(({ problem }) => problem);

  return (
    <MapView
      {...passed}
      ref={map}
      frame={frame}
      credit={
        sources.images.length > 0
          ? sources.imagery.data?.credit
          : surroundings.credit
      }
      comparing={shown.length > 1}
      layers={[
        surroundings.layer,
        backdrop.layer,
        ...shown.map((layer, index) =>
          mapLayerOf(layer, shown.length > 1 ? SIDES[index] : undefined),
        ),
      ]}
      outlines={[{ id: field.id, boundary: shown.at(-1)!.boundary }]}
      zones={alertsOnMap(sources.alerts, shown).map(zoneMark)}
      callout={passed.spot && calloutAt(passed.spot, shown, format)}
      pins={pins}
      position={positionMark(position.fix)}
      machine={machine}
      onPinPress={(observationId) =>
        stack.navigate("ObservationDetail", { observationId })
      }
      onViewChange={(bounds) => {
        setView(bounds);
        onViewChange?.(bounds);
      }}
    >
      <MapCorner at="topLeft" style={tall && styles.belowTools}>
        {slow && <MapNote busy text="Loading the layer" />}
        {troubled?.problem && (
          <MapNote
            text={troubled.problem}
            action={
              troubled.retry && { label: "Retry", onPress: troubled.retry }
            }
          />
        )}
      </MapCorner>
      <MapCorner at="topRight" style={tall && styles.across}>
        {tools}
        <LocateButton
          position={position}
          onFound={(point) => map.current?.fit(boundsAround([field], [point]))}
        />
      </MapCorner>
    </MapView>
  );
};

const styles = StyleSheet.create({
  across: { flexDirection: "row" },
  belowTools: { marginTop: TOUCH_TARGET + space.between },
});
