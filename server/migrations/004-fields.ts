export const fieldsMigration = `
-- season_id, season_year, crop, boundary and area_ha repeat the current season's.
create table fields (
  id uuid primary key,
  farm_id uuid not null references farms,
  name text not null,
  season_id uuid not null,
  season_year integer not null,
  crop text not null,
  boundary jsonb not null,
  area_ha double precision not null,
  health_status text not null default 'ok',
  last_clear_date date,
  imagery_version text,
  edited_at timestamptz not null,
  deleted_at timestamptz
);
create index on fields (farm_id);
call track_changes('fields');

create table seasons (
  id uuid primary key,
  farm_id uuid not null references farms,
  field_id uuid not null references fields,
  year integer not null,
  crop_number integer not null,
  crop text not null,
  boundary jsonb not null,
  area_ha double precision not null,
  unique (field_id, year, crop_number)
);
create index on seasons (farm_id, year);
call track_changes('seasons');
`;
