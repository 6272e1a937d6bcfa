import { CHUNK_CELLS, chunkKey } from "./chunks";
import { cellsOf } from "./footprint";
import { CELL_M, type Ground } from "./ground";
import { layRibbon, ribbonEnd } from "./ribbon";
import { layFootprint, type Sheet } from "./sheet";
import { copySwath, follows, type Swath } from "./swaths";
import { footprintAt, oldestOwnSwath, traceFootprints, wakeOf } from "./wake";

/** The chunks that laying these swaths can change. */
export const chunkKeysOf = (
  ground: Ground,
  swaths: readonly Swath[],
): number[] => {
  const keys = new Set<number>();
  for (const { from, to, widthM } of swaths) {
    const reach = widthM / 2 / CELL_M + 1;
    const first = (axis: 0 | 1): number =>
      Math.max(0, Math.min(from[axis], to[axis]) - reach) & -CHUNK_CELLS;
    const right = Math.min(ground.width, Math.max(from[0], to[0]) + reach);
    const bottom = Math.min(ground.height, Math.max(from[1], to[1]) + reach);
    for (let row = first(1); row < bottom; row += CHUNK_CELLS) {
      for (let column = first(0); column < right; column += CHUNK_CELLS) {
        keys.add(chunkKey(column, row));
      }
    }
  }
  return [...keys];
};

type OnRework = (swath: Swath, share: number) => void;

/** Lays a pass's swaths from `firstNew` on, and returns the oldest that is still its own ground. */
const layPass = (
  sheet: Sheet,
  pass: readonly Swath[],
  firstNew: number,
  onRework?: OnRework,
): number => {
  let oldest = 0;
  for (let next = 1; next <= firstNew; next++)
    oldest = oldestOwnSwath(pass, next, oldest);

  for (let next = firstNew, traced = 0; next < pass.length;) {
    for (traced = Math.max(traced, oldest); traced <= next; traced++)
      traceFootprints(pass, traced);
    const join = footprintAt(2 * next);
    const strip = footprintAt(2 * next + 1);
    // A ribbon can't tell which of its swaths reworked a cell.
    const end = onRework ? next + 1 : ribbonEnd(pass, oldest, next);

    sheet.reworked = 0;
    sheet.wake = wakeOf(2 * oldest, 2 * next);
    layFootprint(sheet, join);
    sheet.wake = wakeOf(2 * oldest, 2 * next + 1);
    if (end > next + 1) layRibbon(sheet, pass, next, end);
    else layFootprint(sheet, strip);
    if (sheet.reworked > 0)
      onRework?.(
        pass[next]!,
        sheet.reworked / (cellsOf(join) + cellsOf(strip)),
      );

    next = end;
    oldest = oldestOwnSwath(pass, next, oldest);
  }
  return oldest;
};

/**
 * Lays swaths, in time order, onto a sheet, which is then to be clipped to the field.
 * Ground that a pass worked within the last width of its own travel is the inside of a bend, not overlap.
 * `onRework` hears what share of a swath's ground an earlier pass had worked.
 * Returns the trail: copies of the last swaths of the pass under way, with which the next call carries it on.
 */
export const laySwaths = (
  sheet: Sheet,
  swaths: readonly Swath[],
  earlierTrail: readonly Swath[] = [],
  onRework?: OnRework,
): Swath[] => {
  let pass = earlierTrail.map(copySwath);
  let firstNew = pass.length;
  let previous = pass.at(-1);
  for (let index = 0; index < swaths.length; index++) {
    const swath = swaths[index]!;
    if (!follows(swath, previous)) {
      layPass(sheet, pass, firstNew, onRework);
      pass = [];
      firstNew = 0;
    }
    if (swath.lengthM > 0) pass.push(swath);
    previous = swath;
  }
  const oldest = layPass(sheet, pass, firstNew, onRework);

  // One more, from which the oldest join can be drawn again.
  const trail = pass.slice(Math.max(0, oldest - 1)).map(copySwath);
  // The pass goes on through a halt.
  if (trail.length > 0) trail.at(-1)!.toMs = previous!.toMs;
  return trail;
};
