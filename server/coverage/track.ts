import { setImmediate } from "node:timers/promises";
import type { TrackPoint } from "@fencerow/core/coverage/swaths";
import type { Activity, RateUnit } from "@fencerow/core/records/sample";
import { HOUR_MS } from "@fencerow/core/units/dates";
import { sql } from "kysely";
import type { Db } from "../database/tables";
import { type Period, timestampOf } from "../telemetry/samples";

/** About 2,000 samples, which take a few milliseconds to lay. */
const PAGE_MS = 3 * HOUR_MS;

/** Samples by column, which is several times faster to read than by row. Each buffer holds pairs of doubles. */
interface Page {
  places: Buffer;
  timesAndSpeeds: Buffer;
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
      string_agg(point_send(point(lon, lat)), '') as places,
      string_agg(point_send(point(date_part('epoch', ts), speed_kph)), '') as times_and_speeds,
      string_agg(point_send(point(coalesce(applied_rate, 'NaN'), coalesce(width_m, 'NaN'))), '') as rates_and_widths,
      string_agg(activity, ',') as activities,
      string_agg(coalesce(rate_unit, ''), ',') as rate_units,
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

const pointsOf = (page: Page): TrackPoint[] => {
  if (page.activities === null) return [];
  const places = viewOf(page.places);
  const timesAndSpeeds = viewOf(page.timesAndSpeeds);
  const ratesAndWidths = viewOf(page.ratesAndWidths);
  const rateUnits = page.rateUnits.split(",") as (RateUnit | "")[];
  return page.activities.split(",").map((activity, index) => ({
    lon: places.getFloat64(16 * index),
    lat: places.getFloat64(16 * index + 8),
    ms: Math.round(timesAndSpeeds.getFloat64(16 * index) * 1000),
    speedKph: timesAndSpeeds.getFloat64(16 * index + 8),
    appliedRate: orNull(ratesAndWidths.getFloat64(16 * index)),
    widthM: orNull(ratesAndWidths.getFloat64(16 * index + 8)),
    activity: activity as Activity,
    rateUnit: rateUnits[index] || null,
  }));
};

/**
 * Hands over a machine's samples in time order, a page at a time, while the database reads the next.
 * So a long job never holds up live samples for more than a page.
 */
export const followTrack = async (
  db: Db,
  machineId: string | null,
  periods: readonly Period[],
  take: (points: TrackPoint[]) => unknown,
): Promise<void> => {
  if (!machineId || !periods[0]) return;
  let page: Page | null = await readPage(
    db,
    machineId,
    periods,
    periods[0].fromMs,
  );
  while (page) {
    const { nextTs }: Page = page;
    [page] = await Promise.all([
      nextTs ? readPage(db, machineId, periods, Date.parse(nextTs)) : null,
      setImmediate(page).then(pointsOf).then(take),
    ]);
  }
};

export const readTrack = async (
  db: Db,
  machineId: string | null,
  periods: readonly Period[],
): Promise<TrackPoint[]> => {
  const pages: TrackPoint[][] = [];
  await followTrack(db, machineId, periods, (points) => pages.push(points));
  return pages.flat();
};
