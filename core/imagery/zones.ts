import { M2_PER_HA } from "../geometry/measure";
import type { AlertSeverity, HealthAlert } from "../records/alert";
import type { FieldFrame } from "./fieldFrame";
import { ALERT_DROP, toThousandths } from "./thresholds";
import { zoneOutline } from "./zoneOutline";

const MIN_ZONE_M2 = 2000;
const WHOLE_FIELD_PCT = 70;

export type Drop = Pick<
  HealthAlert,
  "zone" | "areaHa" | "wholeField" | "indexDrop" | "severity"
>;

const severityOf = (indexDrop: number): AlertSeverity => {
  if (indexDrop >= 0.25) return "high";
  return indexDrop >= 0.15 ? "medium" : "low";
};

/** Takes out of `pending` the cells that touch `start` side by side. */
const takePatch = (
  pending: Uint8Array,
  width: number,
  start: number,
): number[] => {
  const patch: number[] = [];
  const take = (cell: number): void => {
    if (!pending[cell]) return;
    pending[cell] = 0;
    patch.push(cell);
  };
  take(start);
  // The frame has a margin, so no field cell is on its edge.
  for (const cell of patch) {
    take(cell - 1);
    take(cell + 1);
    take(cell - width);
    take(cell + width);
  }
  return patch;
};

const cellsThatFell = (
  spans: Int32Array,
  before: Float32Array,
  after: Float32Array,
): Uint8Array => {
  const fell = new Uint8Array(after.length);
  for (let at = 0; at < spans.length; at += 2) {
    for (let cell = spans[at]!, end = spans[at + 1]!; cell < end; cell++) {
      const drop = before[cell]! - after[cell]!;
      if (drop >= ALERT_DROP && Number.isFinite(drop)) fell[cell] = 1;
    }
  }
  return fell;
};

/** The zones, clear on both dates, where the index fell enough over enough ground to raise an alert. */
export const findDrops = (
  { spans, cellCount, lattice, window }: FieldFrame,
  before: Float32Array,
  after: Float32Array,
): Drop[] => {
  const fell = cellsThatFell(spans, before, after);
  const drops: Drop[] = [];
  for (let at = fell.indexOf(1); at >= 0; at = fell.indexOf(1, at)) {
    const patch = takePatch(fell, lattice.width, at);
    const areaM2 = patch.length * window.cellM ** 2;
    if (areaM2 < MIN_ZONE_M2) continue;
    let total = 0;
    for (const cell of patch) total += before[cell]! - after[cell]!;
    const indexDrop = toThousandths(total / patch.length);
    drops.push({
      zone: zoneOutline(lattice, patch),
      areaHa: areaM2 / M2_PER_HA,
      wholeField: patch.length * 100 >= cellCount * WHOLE_FIELD_PCT,
      indexDrop,
      severity: severityOf(indexDrop),
    });
  }
  return drops;
};
