import { type LonLat, pointOf } from "@fencerow/core/geometry/shapes";
import { type ReactElement, useEffect, useState } from "react";
import type { Position } from "../../device/usePosition";
import { IconAction } from "../IconAction";
import { toast } from "../toast";

const PROBLEMS = {
  denied: "Allow location in the phone's settings to see your position.",
  off: "No position yet. Check that location is turned on.",
};

interface Props {
  position: Position;
  onFound: (point: LonLat) => void;
}

/** Asks for permission if it must, waits for a fix, and hands it over once. */
export const LocateButton = ({
  position: { status, fix, ask },
  onFound,
}: Props): ReactElement => {
  const [waiting, setWaiting] = useState(false);

  useEffect(() => {
    if (!waiting || status === "locating") return;
    setWaiting(false);
    if (fix) onFound(pointOf(fix));
    else if (status !== "located") toast(PROBLEMS[status], "info");
  }, [waiting, status, fix, onFound]);

  return (
    <IconAction
      floating
      icon="crosshairs-gps"
      label="Show my position"
      active={waiting}
      onPress={() => void ask().then(() => setWaiting(true))}
    />
  );
};
