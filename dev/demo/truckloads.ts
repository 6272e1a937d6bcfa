import { M2_PER_HA } from "@fencerow/core/geometry/measure";
import type { SampleInput } from "@fencerow/core/records/sample";
import { HOUR_MS } from "@fencerow/core/units/dates";
import { pairs } from "d3-array";

export interface Truckload {
  ts: string;
  netKg: number;
}

const SCALE_STEP_KG = 20;

/** Fills trucks with the grain that really came off a track, which the monitor read `monitorBias` times too high. */
export const fillTrucks = (
  track: SampleInput[],
  widthM: number,
  monitorBias: number,
  capacityKg: () => number,
): Truckload[] => {
  const trucks: Truckload[] = [];
  let room = 0;
  for (const [before, sample] of pairs(track)) {
    const metres =
      (sample.speedKph *
        1000 *
        (Date.parse(sample.ts) - Date.parse(before.ts))) /
      HOUR_MS;
    const kg =
      (((sample.appliedRate ?? 0) / monitorBias) * 1000 * metres * widthM) /
      M2_PER_HA;
    if (kg === 0) continue;
    if (room <= 0) {
      trucks.push({ ts: sample.ts, netKg: 0 });
      room = capacityKg();
    }
    const truck = trucks.at(-1)!;
    truck.ts = sample.ts;
    truck.netKg += kg;
    room -= kg;
  }
  return trucks.map(({ ts, netKg }) => ({
    ts,
    netKg: Math.ceil(netKg / SCALE_STEP_KG) * SCALE_STEP_KG,
  }));
};
