import { localPlane } from "../geometry/localPlane";

const plane = localPlane([-97.995, 50.005]);

export const START_MS = Date.parse("2026-09-01T15:00:00Z");

/** Metres east and north of the middle of `squareField`. */
export const place = (east, north) => plane.toLonLat([east, north]);

/** An idle sample where the drive begins, then a harvesting one every 10 m and 5 s. */
export const drive = ({
  from = [0, 0],
  headingDeg = 0,
  metres = 100,
  startMs = START_MS,
  ...values
} = {}) =>
  Array.from({ length: metres / 10 + 1 }, (_, step) => {
    const heading = (headingDeg * Math.PI) / 180;
    const [lon, lat] = place(
      from[0] + 10 * step * Math.sin(heading),
      from[1] + 10 * step * Math.cos(heading),
    );
    return {
      ts: new Date(startMs + step * 5000).toISOString(),
      lon,
      lat,
      speedKph: 7.2,
      activity: "harvesting",
      appliedRate: 10,
      rateUnit: "t/ha",
      widthM: null,
      ...values,
      ...(step === 0 && { activity: "idle" }),
    };
  });

export const asTrack = (samples) =>
  samples.map((sample) => ({ ...sample, ms: Date.parse(sample.ts) }));
