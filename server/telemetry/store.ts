import type { SampleInput } from "@fencerow/core/records/sample";
import { ONLINE_WITHIN_MS } from "@fencerow/core/telemetry/online";
import type { Context } from "../context";
import { SAMPLES_CHANNEL } from "../events/events";

export interface Post {
  keyHash: string;
  samples: SampleInput[];
}

// Keys are checked in the statement that stores, so one that was just replaced stores nothing in any process.
const STORE = `
with devices as (
  select machines.id, farm_id, key_hash, post
  from unnest($1::text[]) with ordinality as keys (key_hash, post)
  left join machines on device_key_hash = key_hash
), posted as (
  select id as machine_id, sent.*
  from rows from (
    unnest($2::bigint[]),
    json_array_elements($3),
    json_to_recordset($3) as (
      ts timestamptz, lat float8, lon float8, "speedKph" float8, "appliedRate" float8,
      "fuelPct" float8, "engineRpm" float8, "widthM" float8, "rateUnit" text, activity text
    )
  ) as sent (post, input)
  join devices using (post)
  where id is not null
), stored as (
  insert into samples (
    machine_id, ts, received_at, lat, lon, speed_kph, applied_rate,
    fuel_pct, engine_rpm, width_m, rate_unit, activity
  )
  select machine_id, ts, $4, lat, lon, "speedKph", "appliedRate",
    "fuelPct", "engineRpm", "widthM", "rateUnit", activity
  from posted
  -- One order, so two processes storing the same samples can't deadlock.
  order by machine_id, ts
  on conflict do nothing
  returning machine_id, ts, activity
), arrived as (
  insert into arrivals (farm_id, machine_id, first_ts, last_ts, harvesting)
  select farm_id, machine_id, min(ts), max(ts), bool_or(activity = 'harvesting')
  from stored join devices on id = machine_id
  group by farm_id, machine_id
  returning farm_id, machine_id, last_ts as ts
), live as (
  select distinct on (machine_id) 'sample' as type, farm_id as "farmId", machine_id as "machineId", input
  from arrived join posted using (machine_id, ts)
  where ts >= $4::timestamptz - interval '${ONLINE_WITHIN_MS} ms'
    and (select min(ts) from samples where machine_id = arrived.machine_id and ts > arrived.ts) is null
)
select array(select key_hash from devices where id is null),
  count(pg_notify('${SAMPLES_CHANNEL}' || "farmId", to_json(live)::text))
from live`;

/**
 * Stores posts in one commit, which also sends each machine's newest sample live if it is new and recent.
 * Returns the keys that aren't valid.
 */
export const storePosts = async (
  { pool, clock }: Context,
  posts: Post[],
): Promise<string[]> => {
  const { rows } = await pool.query<[string[]]>({
    name: "storePosts",
    text: STORE,
    rowMode: "array",
    values: [
      posts.map(({ keyHash }) => keyHash),
      posts.flatMap(({ samples }, index) => samples.map(() => index + 1)),
      JSON.stringify(posts.flatMap(({ samples }) => samples)),
      clock.now().toISOString(),
    ],
  });
  return rows[0]![0];
};
