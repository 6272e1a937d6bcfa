import type { TestServer } from "@fencerow/server/test/server";

/**
 * Three seasons of `fields` fields. With 400 it has 22,500 loads, 9,000 observations and 3,600 finished jobs.
 * It is written straight into the tables, as the routes would take minutes.
 */
export const newLargeFarm = async (
  server: Pick<TestServer, "newManager" | "context">,
  fields = 400,
) => {
  const manager = await server.newManager();
  await server.context.pool.query(
    `with numbered as materialized (
      select n, gen_random_uuid() as field_id from generate_series(1, $3::int) n
    ), plan as (
      select n, year, field_id, gen_random_uuid() as season_id,
        make_timestamptz(year, 9, 1, 12, 0, 0, 'UTC') + n * interval '3 hours' as cut_at,
        (array['Corn', 'Soybeans', 'Wheat'])[(n + year) % 3 + 1] as crop,
        -98 + n % 20 * 0.015 as lon, 50 + n / 20 * 0.01 as lat
      from generate_series(2024, 2026) year, numbered
    ), outlined as (
      select *, (
        select jsonb_build_object('type', 'Polygon', 'coordinates', jsonb_build_array(jsonb_agg(
          array[round(lon + 0.0057 * cosd(angle)::numeric, 7), round(lat + 0.0037 * sind(angle)::numeric, 7)]
        ))) from generate_series(0, 360, 30) angle
      ) as boundary from plan
    ), new_fields as (
      insert into fields (id, farm_id, name, season_id, season_year, crop, boundary, area_ha, edited_at)
      select field_id, $1, 'Field ' || n, season_id, year, crop, boundary, 50, cut_at
      from outlined where year = 2026
    ), new_seasons as (
      insert into seasons (id, farm_id, field_id, year, crop_number, crop, boundary, area_ha)
      select season_id, $1, field_id, year, 1, crop, boundary, 50 from outlined
    ), new_loads as (
      insert into loads (id, farm_id, field_id, season_id, author_id, source, gross_kg, tare_kg, net_kg, moisture_pct, ticket, ts, edited_at)
      select gen_random_uuid(), $1, field_id, season_id, $2, 'manual', 12000 + net, 12000, net,
        14 + (n + k) % 60 / 10.0, n * 100 + k, cut_at + k * interval '9 minutes', cut_at + k * interval '9.1 minutes'
      from plan, generate_series(1, 19 - (n % 4 = 0)::int) k, lateral (select 22000 + n * k * 7919 % 5000 as net) weight
    ), new_observations as (
      insert into observations (id, farm_id, field_id, season_id, author_id, lat, lon, category, severity, note, photo_keys, created_at, edited_at)
      select gen_random_uuid(), $1, field_id, season_id, $2, lat + k / 7000.0, lon + k / 7000.0, 'weeds', k % 5 + 1,
        'Patch ' || k || ' along the headland of field ' || n, array[gen_random_uuid()],
        cut_at - k * interval '9 days', cut_at - k * interval '9 days'
      from plan, generate_series(1, 7 + n % 2) k
    )
    insert into jobs (id, farm_id, field_id, season_id, type, scheduled_for, status, status_changes, started_at, completed_at, covered_ha, edited_at)
    select gen_random_uuid(), $1, field_id, season_id, type, at::date, 'done',
      (select jsonb_agg(jsonb_build_object('status', status, 'manual', true, 'at', to_char(at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')))
        from unnest(array['in_progress', 'done']) status),
      at, at, 49.5, at
    from plan, (values ('planting', 120), ('spraying', 80), ('harvest', 0)) work (type, days),
      lateral (select cut_at - days * interval '1 day' as at) timing`,
    [manager.farm.id, manager.member.id, fields],
  );
  return manager;
};
