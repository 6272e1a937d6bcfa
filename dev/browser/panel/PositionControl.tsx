import { localPlane } from "@fencerow/core/geometry/localPlane";
import type { LonLat, Point } from "@fencerow/core/geometry/shapes";
import { type ReactElement, useEffect, useState } from "react";
import type { Place } from "../../workbenchState";
import { readSwitches, setSwitches, useSwitch } from "../switches";
import { callWorkbench } from "../workbenchClient";

const STEP_M = 25;
const STEPS: Record<string, Point> = {
  north: [0, STEP_M],
  east: [STEP_M, 0],
  south: [0, -STEP_M],
  west: [-STEP_M, 0],
};

const standAt = (at: LonLat | undefined): void =>
  setSwitches({
    position: at ? { lon: at[0], lat: at[1], accuracyM: 4 } : null,
  });

const loadPlaces = async (): Promise<Place[]> =>
  (await callWorkbench("/places")).json();

export const PositionControl = (): ReactElement => {
  const position = useSwitch("position");
  const [places, setPlaces] = useState<Place[]>([]);
  const placeIndex = places.findIndex(
    ({ at }) => at[0] === position?.lon && at[1] === position.lat,
  );

  useEffect(() => {
    void loadPlaces().then((loaded) => {
      setPlaces(loaded);
      if (!readSwitches().position) standAt(loaded[0]?.at);
    });
  }, []);

  return (
    <>
      <label className="setting">
        Position
        <select
          value={position ? placeIndex : "none"}
          onFocus={() => void loadPlaces().then(setPlaces)}
          onChange={(event) => standAt(places[Number(event.target.value)]?.at)}
        >
          <option value="none">No GPS fix</option>
          <option value={-1} hidden>
            {position?.lat.toFixed(5)}, {position?.lon.toFixed(5)}
          </option>
          {places.map(({ name }, index) => (
            <option key={index} value={index}>
              {name}
            </option>
          ))}
        </select>
      </label>
      <div className="setting">
        Walk {STEP_M} m
        <span className="steps">
          {Object.entries(STEPS).map(([direction, step]) => (
            <button
              key={direction}
              disabled={!position}
              onClick={() =>
                position &&
                standAt(localPlane([position.lon, position.lat]).toLonLat(step))
              }
            >
              {direction}
            </button>
          ))}
        </span>
      </div>
    </>
  );
};
