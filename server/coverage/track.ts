import type { TrackPoint } from "@fencerow/core/coverage/swaths";
import type { Activity, RateUnit } from "@fencerow/core/records/sample";
import { HOUR_MS } from "@fencerow/core/units/dates";
import { sql } from "kysely";
import type { Db } from "../database/tables";
import { type Period, timestampOf } from "../telemetry/samples";
import { meanwhile } from "./meanwhile";

/** About 2,000 samples, which take a few milliseconds to lay. */
const PAGE_MS = 3 * HOUR_MS;
const POINTS_AT_ONCE = 360;

/** Where PostgreSQL's binary timestamps count from. */
const POSTGRES_EPOCH_MS = Date.UTC(2000, 0);

/** Samples by column, which is several times faster to read than by row. A point or circle packs two or three doubles in one call. */
interface Page {
  times: Buffer;
  placesAndSpeeds: Buffer;
  ratesAndWidths: Buffer;
  /** Null when the page has no samples. */
  activities: string | null;
  rateUnits: string;
  nextTs: string | null;
}

const readPage = async (
  db: Db,
  machineId: string,
  periods: readonly Period[],
  fromMs: number,
): Promise<Page> => {
  const wanted = sql`machine_id = ${machineId} and (${sql.join(
    periods.map(
      ({ fromMs, toMs }) =>
        sql`ts between ${timestampOf(fromMs)} and ${timestampOf(toMs)}`,
    ),
    sql` or `,
  )})`;
  const end = timestampOf(fromMs + PAGE_MS);
  const { rows } = await sql<Page>`
    select
      string_agg(timestamptz_send(ts), null) as times,
      string_agg(circle_send(circle(point(lon, lat), speed_kph)), null) as places_and_speeds,
      string_agg(point_send(point(coalesce(applied_rate, 'NaN'), coalesce(width_m, 'NaN'))), null) as rates_and_widths,
      string_agg(activity, ',') || ',' as activities,
      string_agg(coalesce(rate_unit, ''), ',') || ',' as rate_units,
      (select min(ts) from samples where ${wanted} and ts >= ${end}) as next_ts
    from (
      select * from samples where ${wanted} and ts >= ${timestampOf(fromMs)} and ts < ${end} order by ts
    ) as page`.execute(db);
  return rows[0]!;
};

const viewOf = ({ buffer, byteOffset, length }: Buffer): DataView =>
  new DataView(buffer, byteOffset, length);

const orNull = (value: number): number | null =>
  Number.isNaN(value) ? null : value;

/** Gives a list's words in turn, each of which ends in a comma. Most repeat the one before, and share its string. */
const wordsIn = (list: string): (() => string) => {
  let at = 0;
  let word = "";
  return () => {
    if (list[at + word.length] !== "," || !list.startsWith(word, at))
      word = list.slice(at, list.indexOf(",", at));
    at += word.length + 1;
    return word;
  };
};

const blankPoint = (): TrackPoint => ({
  lon: NaN,
  lat: NaN,
  ms: NaN,
  speedKph: NaN,
  appliedRate: null,
  widthM: null,
  activity: "idle",
  rateUnit: null,
});

export const copyPoint = (point: TrackPoint): TrackPoint =>
  Object.assign(blankPoint(), point);

/** Each batch is written over the one before, in `stock`. */
function* batchesOf(page: Page, stock: TrackPoint[]): Generator<TrackPoint[]> {
  if (page.activities === null) return;
  const times = viewOf(page.times);
  const placesAndSpeeds = viewOf(page.placesAndSpeeds);
  const ratesAndWidths = viewOf(page.ratesAndWidths);
  const nextActivity = wordsIn(page.activities);
  const nextRateUnit = wordsIn(page.rateUnits);
  let count = 0;
  for (let at = 0, end = page.times.length; at < end; at += 8) {
    if (count === POINTS_AT_ONCE) {
      yield stock;
      count = 0;
    }
    const point = (stock[count++] ??= blankPoint());
    const micros = times.getInt32(at) * 2 ** 32 + times.getUint32(at + 4);
    point.ms = POSTGRES_EPOCH_MS + Math.round(micros / 1000);
    point.lon = placesAndSpeeds.getFloat64(3 * at);
    point.lat = placesAndSpeeds.getFloat64(3 * at + 8);
    point.speedKph = placesAndSpeeds.getFloat64(3 * at + 16);
    point.appliedRate = orNull(ratesAndWidths.getFloat64(2 * at));
    point.widthM = orNull(ratesAndWidths.getFloat64(2 * at + 8));
    point.activity = nextActivity() as Activity;
    point.rateUnit = (nextRateUnit() as RateUnit | "") || null;
  }
  yield stock.slice(0, count);
}

/**
 * Hands over a machine's samples in time order, a page at a time, while the database reads the next.
 * So a long job never holds up live samples for more than a page.
 * The points are written over once `take` is done, so it copies any that it keeps.
 */
export const followTrack = async (
  db: Db,
  machineId: string | null,
  periods: readonly Period[],
  take: (points: TrackPoint[]) => unknown,
): Promise<void> => {
  if (!machineId || !periods[0]) return;
  const stock: TrackPoint[] = [];
  let page: Page | null = await readPage(
    db,
    machineId,
    periods,
    periods[0].fromMs,
  );
  while (page) {
    const read: Page = page;
    [page] = await meanwhile(
      read.nextTs
        ? readPage(db, machineId, periods, Date.parse(read.nextTs))
        : null,
      async () => {
        for (const points of batchesOf(read, stock)) await take(points);
      },
    );
  }
};

export const readTrack = async (
  db: Db,
  machineId: string | null,
  periods: readonly Period[],
): Promise<TrackPoint[]> => {
  const track: TrackPoint[] = [];
  await followTrack(db, machineId, periods, (points) =>
    track.push(...points.map(copyPoint)),
  );
  return track;
};
