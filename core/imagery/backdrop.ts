import { z } from "zod";
import type { Bounds } from "../geometry/shapes";
import { calendarDateSchema } from "../records/common";

const MAX_SPAN_DEG = 1;
const FINEST_STEP_DEG = 2 ** -7;
const MAX_LATITUDE = 84;

const isServed = ([west, south, east, north]: Bounds): boolean =>
  west < east &&
  south < north &&
  Math.max(east - west, north - south) <= MAX_SPAN_DEG &&
  Math.max(-west, east) <= 180 &&
  Math.max(-south, north) <= MAX_LATITUDE;

export const backdropQuerySchema = z.object({
  bounds: z
    .string()
    .transform((text) => text.split(",").map(Number))
    .pipe(z.tuple([z.number(), z.number(), z.number(), z.number()]))
    .refine(isServed, "Give west,south,east,north, one degree across at most."),
  /** The picture is made from the last clear scenes up to this day. */
  date: calendarDateSchema,
});

/**
 * Where to get a true-colour grid that covers a map view, or null when the view is too wide.
 * The bounds are snapped outward, so that small pans and zooms name the same file.
 */
export const backdropPath = (view: Bounds, date: string): string | null => {
  const span = Math.max(view[2] - view[0], view[3] - view[1]);
  const step = Math.max(FINEST_STEP_DEG, 2 ** Math.floor(Math.log2(span / 3)));
  const down = (degrees: number) => Math.floor(degrees / step) * step;
  const bounds: Bounds = [
    down(view[0]),
    down(view[1]),
    down(view[2]) + step,
    down(view[3]) + step,
  ];
  return isServed(bounds)
    ? `/backdrop?bounds=${bounds.join()}&date=${date}`
    : null;
};

/** The reply of `GET /backdrop/credit`. It is null on a server with no imagery feed. */
export const backdropCreditSchema = z.object({ credit: z.string().nullable() });
