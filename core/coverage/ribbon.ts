import { ARC_STEP } from "./footprint";
import { CELL_M } from "./ground";
import { closeOutline, drawTo, openOutline } from "./outline";
import type { Sheet } from "./sheet";
import type { Swath } from "./swaths";

// A ribbon is a stretch of a pass that bends so gently that its strips and joins have one simple outline.
// It holds the very cells that they do, so the result doesn't depend on how samples were batched.

/** A sharper join has an arc, where a ribbon has one straight edge. */
const MIN_JOIN_COSINE = Math.cos(0.99 * ARC_STEP);
/** A ribbon keeps within 45° of its first heading, so it never comes back to its own start. */
const MIN_HEADING_COSINE = Math.SQRT1_2;

/** The cosine between two swaths' headings, times both their lengths in metres. */
const dot = (a: Swath, b: Swath): number =>
  ((a.to[0] - a.from[0]) * (b.to[0] - b.from[0]) +
    (a.to[1] - a.from[1]) * (b.to[1] - b.from[1])) *
  (CELL_M * CELL_M);

/** Inside the bend, each strip's corner must end in the nearer half of the other. */
const joinsGently = (previous: Swath, swath: Swath): boolean => {
  const { widthM, lengthM } = swath;
  if (widthM !== previous.widthM) return false;
  const cosine = dot(previous, swath) / (previous.lengthM * lengthM);
  const shorterM = Math.min(previous.lengthM, lengthM);
  return (
    cosine > MIN_JOIN_COSINE &&
    widthM * widthM * (1 - cosine * cosine) < shorterM * shorterM
  );
};

/** Where a ribbon from `first` ends. The wake behind it, from `oldest`, has to bend as gently, or it could reach further in. */
export const ribbonEnd = (
  pass: readonly Swath[],
  oldest: number,
  first: number,
): number => {
  let end = first + 1;
  for (let index = first; index > oldest; index--)
    if (!joinsGently(pass[index - 1]!, pass[index]!)) return end;
  const start = pass[first]!;
  for (; end < pass.length; end++) {
    const swath = pass[end]!;
    if (
      !joinsGently(pass[end - 1]!, swath) ||
      dot(start, swath) < start.lengthM * swath.lengthM * MIN_HEADING_COSINE
    )
      break;
  }
  return end;
};

/** Follows only the outline, so the ends that the swaths share cost nothing. */
export const layRibbon = (
  sheet: Sheet,
  pass: readonly Swath[],
  first: number,
  end: number,
): void => {
  const { from, to, widthM, lengthM } = pass[first]!;
  const radiusSquared = (widthM / 2 / CELL_M) ** 2;
  // From the track to its left side.
  let outX = (to[1] - from[1]) * (widthM / 2 / lengthM);
  let outY = (from[0] - to[0]) * (widthM / 2 / lengthM);
  const outline = openOutline(sheet, from[0] + outX, from[1] + outY);
  const { leftPen: left, rightPen: right } = outline;
  drawTo(outline, right, from[0] - outX, from[1] - outY);

  for (let index = first + 1; index < end; index++) {
    const { from, to, lengthM } = pass[index]!;
    const x = from[0];
    const y = from[1];
    const nextX = (to[1] - y) * (widthM / 2 / lengthM);
    const nextY = (x - to[0]) * (widthM / 2 / lengthM);
    const mitre = radiusSquared / (radiusSquared + outX * nextX + outY * nextY);
    const side = outX * nextY > outY * nextX ? 1 : -1;
    const outer = side > 0 ? left : right;
    drawTo(
      outline,
      side > 0 ? right : left,
      x - side * (outX + nextX) * mitre,
      y - side * (outY + nextY) * mitre,
    );
    drawTo(outline, outer, x + side * outX, y + side * outY);
    drawTo(outline, outer, x + side * nextX, y + side * nextY);
    outX = nextX;
    outY = nextY;
  }

  const last = pass[end - 1]!.to;
  drawTo(outline, left, last[0] + outX, last[1] + outY);
  drawTo(outline, right, last[0] - outX, last[1] - outY);
  closeOutline(outline);
};
