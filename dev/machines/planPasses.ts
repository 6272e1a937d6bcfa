import { localPlane } from "@fencerow/core/geometry/localPlane";
import {
  boundsOf,
  centreOf,
  type LonLat,
  type Point,
  type Polygon,
  polygonBounds,
} from "@fencerow/core/geometry/shapes";
import type {
  Activity,
  RateUnit,
  SampleInput,
} from "@fencerow/core/records/sample";
import { SAMPLE_INTERVAL_MS } from "@fencerow/core/telemetry/online";
import { roundTo, KPH_PER_MPS } from "@fencerow/core/units/conversions";
import { bisectLeft, cumsum, least, pairs, range } from "d3-array";
import { randomLcg, randomNormal } from "d3-random";
import {
  between,
  distance,
  fieldRoute,
  headlandRounds,
  LAP_M,
  type Leg,
} from "./fieldRoute";
import { insetField } from "./insetField";

export interface PassPlan {
  boundary: Polygon;
  widthM: number;
  speedKph: number;
  activity: Activity;
  startMs: number;
  /** The rate applied, or the crop's true yield, at a place. */
  rate?: { unit: RateUnit; at: (point: LonLat) => number };
  /** An integer. It moves the noise, the skips and the overlaps, and never the route. */
  seed: number;
}

const STEP_S = SAMPLE_INTERVAL_MS / 1000;
const TURN_SPEED_SHARE = 0.6;
const DRIFT_CHANCE = 0.15;
const GPS_NOISE_M = 0.04;
const SPIKE_CHANCE = 0.004;
const FUEL_PCT_PER_SAMPLE = 0.011;

const rotate = ([x, y]: Point, angle: number): Point => [
  x * Math.cos(angle) - y * Math.sin(angle),
  x * Math.sin(angle) + y * Math.cos(angle),
];

/** The heading of whichever long side takes the fewest passes. */
const passAngle = (outer: Point[]): number => {
  const angles = pairs(outer)
    .sort((a, b) => distance(...b) - distance(...a))
    .slice(0, 12)
    .map(([from, to]) => Math.atan2(to[1] - from[1], to[0] - from[0]));
  return least(angles, (angle) => {
    const [, bottom, , top] = boundsOf(
      outer.map((point) => rotate(point, -angle)),
    );
    return top - bottom;
  })!;
};

/** Where a machine is at the end of each step, given the steps' relative lengths. */
const stopsAlong = (
  points: Point[],
  stepM: number,
  pace: (step: number, steps: number) => number,
): Point[] => {
  const marks = [0, ...cumsum(pairs(points, distance))];
  const lengthM = marks.at(-1)!;
  const steps = Math.ceil(lengthM / stepM);
  const reached = [...cumsum(range(steps), (step) => pace(step, steps))];
  return reached.map((part) => {
    const mark = (part / reached.at(-1)!) * lengthM;
    const next = bisectLeft(marks, mark);
    const share = (mark - marks[next - 1]!) / (marks[next]! - marks[next - 1]!);
    return between(points[next - 1]!, points[next]!, share);
  });
};

/** Every 5 s sample of one machine working a whole field. */
export const planPasses = ({
  boundary,
  widthM,
  speedKph,
  activity,
  startMs,
  rate,
  seed,
}: PassPlan): SampleInput[] => {
  const random = randomLcg(seed);
  const noise = randomNormal.source(random)(0, 1);
  const plane = localPlane(centreOf(polygonBounds(boundary)));
  const rings = boundary.coordinates.map((ring) => ring.map(plane.toMetres));
  const angle = passAngle(rings[0]!);
  const headlandM = headlandRounds(widthM) * (widthM - LAP_M);
  const field = insetField(
    rings.map((ring) => ring.map((point) => rotate(point, -angle))),
    headlandM,
  );
  const toLonLat = (point: Point): LonLat =>
    plane.toLonLat(rotate(point, angle));

  const stopsOf = ({ kind, points }: Leg): Point[] => {
    const phase = random() * 2 * Math.PI;
    const stepM =
      (speedKph / KPH_PER_MPS) *
      STEP_S *
      (kind === "turn" ? TURN_SPEED_SHARE : 1);
    const stops = stopsAlong(points, stepM, (step, steps) =>
      step === 0 || step === steps - 1
        ? 0.7
        : 1 + 0.04 * Math.sin(phase + step / 4),
    );
    if (kind !== "pass" || random() > DRIFT_CHANCE) return stops;
    // Wandering off the line leaves a skip on one side and an overlap on the other.
    const middle = stops.length * (0.2 + 0.6 * random());
    const offM = widthM * (0.15 + 0.15 * random()) * (random() < 0.5 ? -1 : 1);
    return stops.map(([x, y], step) => [
      x,
      y + offM * Math.exp(-((((step - middle) * stepM) / 50) ** 2)),
    ]);
  };

  /** A yield monitor reads only the standing crop under the header, late, and with the odd spike. */
  const monitorShare = (leg: Leg, [x, y]: Point, step: number): number => {
    const across = [-0.4, -0.2, 0, 0.2, 0.4];
    const standing = across.filter(
      (side) =>
        leg.kind === "headland" ||
        field.depthAt([x, y + side * widthM]) > headlandM - 1,
    );
    const spike = random() < SPIKE_CHANCE ? 2 * Math.round(random()) : 1;
    return (
      (standing.length / across.length) *
      (1 - LAP_M / widthM) *
      (step === 0 ? 0.6 : 1) *
      spike *
      (1 + 0.035 * noise())
    );
  };

  const samples: SampleInput[] = [];
  const report = (
    point: Point,
    kph: number,
    working: boolean,
    reading: number | null,
  ): void => {
    const [lon, lat] = toLonLat([
      point[0] + GPS_NOISE_M * noise(),
      point[1] + GPS_NOISE_M * noise(),
    ]);
    samples.push({
      ts: new Date(startMs + samples.length * SAMPLE_INTERVAL_MS).toISOString(),
      lat: roundTo(lat, 7),
      lon: roundTo(lon, 7),
      speedKph: roundTo(kph, 2),
      activity: working ? activity : "idle",
      appliedRate: reading === null ? null : roundTo(Math.max(0, reading), 3),
      rateUnit: reading === null ? null : rate!.unit,
      fuelPct: roundTo(94 - ((samples.length * FUEL_PCT_PER_SAMPLE) % 75), 1),
      engineRpm: Math.round((working ? 2050 : 1500) + 25 * noise()),
      widthM: null,
    });
  };

  const legs = fieldRoute(field, widthM);
  let here = legs[0]?.points[0];
  if (!here) return [];
  report(here, 0, false, null);
  for (const leg of legs) {
    const working = leg.kind !== "turn";
    for (const [step, stop] of stopsOf(leg).entries()) {
      const middle = between(here, stop, 0.5);
      const share =
        activity === "harvesting"
          ? monitorShare(leg, middle, step)
          : 1 + 0.015 * noise();
      const reading =
        working && rate ? rate.at(toLonLat(middle)) * share : null;
      report(
        stop,
        (distance(here, stop) / STEP_S) * KPH_PER_MPS,
        working,
        reading,
      );
      here = stop;
    }
  }
  return samples;
};
