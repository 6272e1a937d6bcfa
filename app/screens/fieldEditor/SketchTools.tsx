import { type ReactElement, type RefObject, useState } from "react";
import { ActionButton } from "../../components/ActionButton";
import { ButtonRow } from "../../components/ButtonRow";
import { ConfirmSheet } from "../../components/ConfirmSheet";
import type { MapHandle } from "../../components/map/MapView";
import type { Position } from "../../device/usePosition";
import { CoordinatesSheet } from "./CoordinatesSheet";
import { frameFor } from "./frameFor";
import type { Sketch } from "./useSketch";
import { WalkPanel } from "./WalkPanel";

interface Props {
  sketch: Sketch;
  position: Position;
  map: RefObject<MapHandle | null>;
}

/** The ways to make a boundary other than tapping. */
export const SketchTools = ({ sketch, position, map }: Props): ReactElement => {
  const [sheet, setSheet] = useState<"coordinates" | "walk" | null>(null);
  const [typed, setTyped] = useState("");
  const [justBegun, setJustBegun] = useState(false);
  const { points } = sketch.ring;
  const close = (): void => setSheet(null);

  if (sketch.midWalk) {
    return (
      <WalkPanel
        sketch={sketch}
        position={position}
        startPaused={!justBegun}
        onStep={(point) => map.current?.centre(point)}
        onFinish={() => {
          setJustBegun(false);
          sketch.endWalk();
          if (points[0]) map.current?.fit(frameFor(points));
        }}
      />
    );
  }

  const beginWalk = (): void => {
    void position.ask();
    setJustBegun(true);
    sketch.beginWalk();
  };

  return (
    <>
      <ButtonRow>
        <ActionButton
          look="outline"
          icon="walk"
          label="Walk it"
          onPress={points[0] ? () => setSheet("walk") : beginWalk}
        />
        <ActionButton
          look="outline"
          icon="keyboard-outline"
          label="Coordinates"
          onPress={() => setSheet("coordinates")}
        />
      </ButtonRow>
      {sheet === "walk" && (
        <ConfirmSheet
          title="Walk a new boundary?"
          message="Your track will replace the points on the map."
          confirmLabel="Start walking"
          onConfirm={beginWalk}
          onClose={close}
        />
      )}
      {sheet === "coordinates" && (
        <CoordinatesSheet
          text={typed}
          onType={setTyped}
          onClose={close}
          onGo={(places) => map.current?.fit(frameFor(places))}
          onAdd={(added) => {
            setTyped("");
            sketch.place(added);
            map.current?.fit(frameFor([...points, ...added]));
          }}
        />
      )}
    </>
  );
};
