import { padBounds } from "@fencerow/core/geometry/localPlane";
import { polygonOf } from "@fencerow/core/geometry/rings";
import { boundsOf, type LonLat } from "@fencerow/core/geometry/shapes";
import type { Field } from "@fencerow/core/records/field";
import { type ReactElement, type RefObject, useState } from "react";
import { useWindowDimensions } from "react-native";
import { IconAction } from "../../components/IconAction";
import { LocateButton } from "../../components/map/LocateButton";
import { MapCorner } from "../../components/map/MapCorner";
import { MapNote } from "../../components/map/MapNote";
import { type MapHandle, MapView } from "../../components/map/MapView";
import { positionMark } from "../../components/map/marks";
import { useKeyboardHeight } from "../../hooks/useKeyboardHeight";
import { useOffline } from "../../hooks/useSyncState";
import type { Position } from "../../device/usePosition";
import { useFieldBackdrop } from "../../layers/useBackdrop";
import { frameFor } from "./frameFor";
import { useGround } from "./useGround";
import type { Sketch } from "./useSketch";

/** What the header, the form and the Save button need. */
const ROOM_FOR_FORM = 440;
const SMALLEST_SHARE_OF_SCREEN = 0.42;
/** In a taller view than this a finger covers whole fields, so a tap zooms in. */
const TALLEST_DRAWING_VIEW_DEG = 0.2;
const WORLD_VIEW_DEG = 140;
const ZOOMED_MARGIN_M_PER_DEG = 2000;

interface Props {
  sketch: Sketch;
  field: Field | undefined;
  position: Position;
  map: RefObject<MapHandle | null>;
}

export const SketchMap = ({
  sketch,
  field,
  position,
  map,
}: Props): ReactElement => {
  const { view, backdrop, neighbours, credit, onViewChange } = useGround(
    field?.id,
  );
  const kept = useFieldBackdrop(field);
  const { height } = useWindowDimensions();
  const typing = useKeyboardHeight() > 0;
  const here = positionMark(position.fix);

  const { points } = sketch.ring;
  const [frame, setFrame] = useState(() => points[0] && frameFor(points));
  const shown = view ?? frame;
  const viewDeg = shown ? shown[3] - shown[1] : WORLD_VIEW_DEG;
  const farOut = viewDeg > TALLEST_DRAWING_VIEW_DEG;
  const pictured = Boolean(backdrop.layer ?? kept.layer);
  const whyNoPicture = useOffline()
    ? "The satellite picture needs signal"
    : "No satellite picture here";

  // The farm's fields or a first fix may come late, but never pull the map from under someone's work.
  if (!frame && farOut && !points[0]) {
    const known = neighbours.flatMap(
      ({ boundary }) => boundary.coordinates[0]!,
    );
    if (known[0]) setFrame(frameFor(known));
    else if (here) setFrame(frameFor([here.point]));
  }

  const tap = (point: LonLat): void => {
    if (farOut) {
      const marginM = viewDeg * ZOOMED_MARGIN_M_PER_DEG;
      map.current?.fit(padBounds(boundsOf([point]), marginM));
    } else if (!sketch.midWalk) sketch.place([point]);
  };

  return (
    <MapView
      ref={map}
      title="Boundary map"
      style={{
        height: typing
          ? 0
          : Math.max(height * SMALLEST_SHARE_OF_SCREEN, height - ROOM_FOR_FORM),
      }}
      frame={frame}
      layers={[kept.layer, backdrop.layer]}
      credit={pictured ? (credit ?? kept.credit) : null}
      outlines={
        sketch.midWalk
          ? [
              ...neighbours,
              { id: "track", boundary: polygonOf([sketch.ring.points]) },
            ]
          : neighbours
      }
      ring={sketch.midWalk ? null : sketch.ring}
      position={here}
      onViewChange={onViewChange}
      onTap={tap}
      onRingEdit={sketch.edit}
    >
      <MapCorner at="topLeft">
        {farOut ? (
          <MapNote text="Zoom in to your field" />
        ) : (
          view &&
          !pictured && (
            <MapNote
              busy={backdrop.loading}
              text={backdrop.loading ? "Loading picture" : whyNoPicture}
            />
          )
        )}
      </MapCorner>
      <MapCorner at="topRight">
        <LocateButton
          position={position}
          onFound={(point) => map.current?.centre(point)}
        />
        {!sketch.midWalk && (
          <>
            <IconAction
              floating
              icon="undo"
              label="Undo"
              disabled={!sketch.canUndo}
              onPress={sketch.undo}
            />
            <IconAction
              floating
              icon="eraser"
              label="Clear all points"
              disabled={!sketch.ring.points[0]}
              onPress={sketch.clear}
            />
          </>
        )}
      </MapCorner>
    </MapView>
  );
};
