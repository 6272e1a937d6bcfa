import type { TrackPoint } from "@fencerow/core/coverage/swaths";
import {
  rateUnitSchema,
  sampleInputSchema,
} from "@fencerow/core/records/sample";
import { sql } from "kysely";
import type { Db } from "../database/tables";
import { type Period, timestampOf } from "../telemetry/samples";
import { meanwhile } from "./meanwhile";

/** Pages double in size. The first is small, so that work on it starts soon, and the largest takes a few milliseconds to lay. */
export const FIRST_PAGE_SAMPLES = 1000;
const MAX_PAGE_SAMPLES = 4000;
const POINTS_AT_ONCE = 360;

/** Where PostgreSQL's binary timestamps count from. */
const POSTGRES_EPOCH_MS = Date.UTC(2000, 0);

/** No width's eight bytes begin with this one. */
const NO_WIDTH = 0xff;

/**
 * Samples by column, which is several times faster to read than by row. With no samples, the columns are null.
 * Numbers come in base64, which is a third shorter than the hex that bytes are sent as.
 */
interface Page {
  samples: number;
  times: string;
  /** Longitude, latitude, speed and rate. A line segment packs four doubles in one call. */
  readings: string;
  widths: string;
  activities: string;
  rateUnits: string;
}

/** The limit is a subquery so that the planner follows the index and never sorts, whatever it expects to find. */
const readPage = async (
  db: Db,
  machineId: string,
  { fromMs, toMs }: Period,
  limit: number,
): Promise<Page> => {
  const { rows } = await sql<Page>`
    select
      count(*) as samples,
      encode(string_agg(timestamptz_send(ts), null), 'base64') as times,
      encode(string_agg(lseg_send(lseg(point(lon, lat), point(speed_kph, coalesce(applied_rate, 'NaN')))), null), 'base64') as readings,
      encode(string_agg(coalesce(float8send(width_m), '\\xff'), null), 'base64') as widths,
      string_agg(activity, ',') || ',' as activities,
      string_agg(coalesce(rate_unit, ''), ',') || ',' as rate_units
    from (
      select ts, lon, lat, speed_kph, applied_rate, width_m, activity, rate_unit from samples
      where machine_id = ${machineId} and ts between ${timestampOf(fromMs)} and ${timestampOf(toMs)}
      order by ts limit (select ${sql.lit(limit)})
    ) as page`.execute(db);
  return rows[0]!;
};

const viewOf = (base64: string): DataView => {
  const { buffer, byteOffset, length } = Buffer.from(base64, "base64");
  return new DataView(buffer, byteOffset, length);
};

const msAt = (times: DataView, index: number): number => {
  const micros =
    times.getInt32(8 * index) * 2 ** 32 + times.getUint32(8 * index + 4);
  return POSTGRES_EPOCH_MS + Math.round(micros / 1000);
};

const orNull = (value: number): number | null =>
  Number.isNaN(value) ? null : value;

/** Gives a list's words in turn, each of which ends in a comma. Most repeat the one before, so they are read a run at a time. */
const wordsIn = <Word extends string>(
  list: string,
  known: readonly Word[],
): (() => Word | null) => {
  const runs = /([^,]*),(?:\1,)*/y;
  let word: Word | null = null;
  let repeats = 0;
  return () => {
    if (repeats === 0) {
      const [run, text = ""] = runs.exec(list)!;
      word = known.find((candidate) => candidate === text) ?? null;
      repeats = run.length / (text.length + 1);
    }
    repeats--;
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

/** Gives a page's points a batch at a time, and then none. Each batch is written over the one before, in `stock`. */
const batchesOf = (page: Page, stock: TrackPoint[]): (() => TrackPoint[]) => {
  const times = viewOf(page.times);
  const readings = viewOf(page.readings);
  const widths = viewOf(page.widths);
  const nextActivity = wordsIn(
    page.activities,
    sampleInputSchema.shape.activity.options,
  );
  const nextRateUnit = wordsIn(page.rateUnits, rateUnitSchema.options);
  let given = 0;
  let widthAt = 0;
  return () => {
    const count = Math.min(POINTS_AT_ONCE, page.samples - given);
    for (let index = 0; index < count; index++, given++) {
      const point = (stock[index] ??= blankPoint());
      const hasWidth = widths.getUint8(widthAt) !== NO_WIDTH;
      point.ms = msAt(times, given);
      point.lon = readings.getFloat64(32 * given);
      point.lat = readings.getFloat64(32 * given + 8);
      point.speedKph = readings.getFloat64(32 * given + 16);
      point.appliedRate = orNull(readings.getFloat64(32 * given + 24));
      point.widthM = hasWidth ? widths.getFloat64(widthAt) : null;
      point.activity = nextActivity()!;
      point.rateUnit = nextRateUnit();
      widthAt += hasWidth ? 8 : 1;
    }
    return stock.slice(0, count);
  };
};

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
  if (!machineId) return;
  const stock: TrackPoint[] = [];
  const takePage = async (page: Page) => {
    const nextBatch = batchesOf(page, stock);
    for (let points = nextBatch(); points.length > 0; points = nextBatch())
      await take(points);
  };

  let nextMs = -Infinity;
  let limit = FIRST_PAGE_SAMPLES;
  for (const { fromMs, toMs } of periods) {
    const readOn = () =>
      readPage(
        db,
        machineId,
        { fromMs: Math.max(fromMs, nextMs), toMs },
        limit,
      );
    let page: Page | null = await readOn();
    while (page?.samples) {
      const read: Page = page;
      nextMs = msAt(viewOf(read.times), read.samples - 1) + 1;
      const isFull = read.samples === limit;
      limit = Math.min(2 * limit, MAX_PAGE_SAMPLES);
      [page] = await meanwhile(isFull ? readOn() : null, () => takePage(read));
    }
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
