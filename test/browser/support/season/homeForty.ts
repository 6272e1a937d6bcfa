import { localPlane } from "@fencerow/core/geometry/localPlane";
import { pixelCorner } from "@fencerow/server/test/scenes";
import { range } from "d3-array";

const plane = localPlane(pixelCorner(58, 60));
const atFeet = (east, north) => plane.toLonLat([east * 0.3048, north * 0.3048]);
export const corners = (west, south, east, north) => [
  atFeet(west, south),
  atFeet(east, south),
  atFeet(east, north),
  atFeet(west, north),
];

/** Up and down the 1,320 ft square of Home Forty, with a sample every 5 s. */
export const passes = (startMs, { widthFt, mph, ...values }) => {
  const steps = Math.round(1320 / ((mph * 5280 * 5) / 3600));
  return range(1320 / widthFt).flatMap((pass) =>
    range(steps + 1).map((step) => {
      const along = (1320 * step) / steps - 660;
      const [lon, lat] = atFeet(
        (pass + 0.5) * widthFt - 660,
        pass % 2 ? -along : along,
      );
      return {
        ts: new Date(
          startMs + (pass * (steps + 1) + step) * 5000,
        ).toISOString(),
        lon,
        lat,
        speedKph: mph * 1.609344,
        fuelPct: 64,
        ...values,
        ...(step === 0 && { activity: "idle" }),
      };
    }),
  );
};
