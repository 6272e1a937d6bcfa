import { type LonLat, pointOf } from "@fencerow/core/geometry/shapes";
import { isGoodFix, isStep } from "@fencerow/core/geometry/walk";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { ActionButton } from "../../components/ActionButton";
import { ButtonRow } from "../../components/ButtonRow";
import { Notice } from "../../components/Notice";
import { useDevice } from "../../device/DeviceContext";
import { useKeepAwake } from "../../device/useKeepAwake";
import type { Position } from "../../device/usePosition";
import { useFormat } from "../../hooks/useFormat";
import type { Sketch } from "./useSketch";

const WalkStatus = ({ status, fix }: Position): ReactElement => {
  const format = useFormat();
  const { settings } = useDevice();
  if (status === "locating") return <Notice>Waiting for a GPS fix…</Notice>;
  if (!fix) {
    return (
      <Notice
        tone="watch"
        action={{ label: "Settings", onPress: settings.open }}
      >
        Walking needs location to be on and allowed.
      </Notice>
    );
  }
  const accuracy =
    fix.accuracyM === null ? "unknown" : format.distance(fix.accuracyM);
  return isGoodFix(fix.accuracyM) ? (
    <Notice icon="walk">Recording. GPS accuracy {accuracy}.</Notice>
  ) : (
    <Notice tone="watch">
      GPS accuracy {accuracy}. Wait here for a better fix.
    </Notice>
  );
};

interface Props {
  sketch: Sketch;
  position: Position;
  /** A restored walk waits, since the walker may have moved on meanwhile. */
  startPaused: boolean;
  onStep: (point: LonLat) => void;
  onFinish: () => void;
}

export const WalkPanel = ({
  sketch,
  position,
  startPaused,
  onStep,
  onFinish,
}: Props): ReactElement => {
  const [paused, setPaused] = useState(startPaused);
  const { fix } = position;
  useKeepAwake(!paused);

  const record = useEffectEvent((point: LonLat) => {
    if (!isStep(sketch.ring.points, point)) return;
    sketch.stepTo(point);
    onStep(point);
  });
  useEffect(() => {
    if (!paused && fix && isGoodFix(fix.accuracyM)) record(pointOf(fix));
  }, [paused, fix]);

  return (
    <>
      <ButtonRow>
        <ActionButton
          look="outline"
          icon={paused ? "play" : "pause"}
          label={paused ? "Resume" : "Pause"}
          onPress={() => {
            if (paused) void position.ask();
            setPaused(!paused);
          }}
        />
        <ActionButton
          icon="flag-checkered"
          label="Finish walk"
          onPress={onFinish}
        />
      </ButtonRow>
      {paused ? (
        <Notice icon="pause">
          Paused. A straight line will join your last point to where you resume.
        </Notice>
      ) : (
        <WalkStatus {...position} />
      )}
    </>
  );
};
