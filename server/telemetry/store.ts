import type { SampleInput } from "@fencerow/core/records/sample";
import type { Context } from "../context";

export interface Post {
  keyHash: string;
  samples: SampleInput[];
}

// Keys are checked in the statement that stores, so one that was just replaced stores nothing in any process.
const STORE = `
with devices as (
  select machines.id, farm_id, key_hash, number - 1 as post
  from unnest($1::text[]) with ordinality as keys (key_hash, number)
  join machines on device_key_hash = key_hash
), stored as (
  insert into samples (
    machine_id, ts, received_at, lat, lon, speed_kph, applied_rate,
    fuel_pct, engine_rpm, width_m, rate_unit, activity
  )
  select id, ts, $3, lat, lon, "speedKph", "appliedRate",
    "fuelPct", "engineRpm", "widthM", "rateUnit", activity
  from json_to_recordset($2) as posted (
    post integer, ts timestamptz, lat float8, lon float8, "speedKph" float8, "appliedRate" float8,
    "fuelPct" float8, "engineRpm" float8, "widthM" float8, "rateUnit" text, activity text
  )
  join devices using (post)
  -- One order, so two processes storing the same samples can't deadlock.
  order by id, ts
  on conflict do nothing
  returning machine_id, ts, activity
), arrived as (
  insert into arrivals (farm_id, machine_id, first_ts, last_ts, harvesting)
  select farm_id, machine_id, min(ts), max(ts), bool_or(activity = 'harvesting')
  from stored join devices on id = machine_id
  group by farm_id, machine_id
  returning machine_id, last_ts
)
select key_hash, case
  when last_ts > coalesce((select max(ts) from samples where machine_id = devices.id), '-infinity')
  then round(date_part('epoch', last_ts) * 1000)
end
from devices left join arrived on machine_id = id`;

/**
 * Stores posts in one commit. The answer holds each key that is valid, with the time of its
 * machine's newest sample if that was stored just now.
 */
export const storePosts = async (
  { pool, clock }: Context,
  posts: Post[],
): Promise<Map<string, number | null>> => {
  const { rows } = await pool.query<[string, number | null]>({
    name: "storePosts",
    text: STORE,
    rowMode: "array",
    values: [
      posts.map(({ keyHash }) => keyHash),
      JSON.stringify(
        posts.flatMap(({ samples }, post) =>
          samples.map((sample) => ({ ...sample, post })),
        ),
      ),
      clock.now().toISOString(),
    ],
  });
  return new Map(rows);
};
