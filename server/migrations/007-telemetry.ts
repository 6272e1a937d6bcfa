export const telemetryMigration = `
-- Machines are hidden and never deleted, so the two tables that intake writes do without a foreign key's row lock.
create table samples (
  machine_id uuid not null,
  ts timestamptz not null,
  received_at timestamptz not null,
  lat double precision not null,
  lon double precision not null,
  speed_kph double precision not null,
  applied_rate double precision,
  fuel_pct double precision,
  engine_rpm double precision,
  width_m double precision,
  rate_unit text,
  activity text not null,
  primary key (machine_id, ts)
);

-- Samples that coverage has yet to take in. A row commits with them, so a crash loses no work.
create table arrivals (
  farm_id uuid not null,
  machine_id uuid not null,
  first_ts timestamptz not null,
  last_ts timestamptz not null,
  harvesting boolean not null
);
create index on arrivals (farm_id);

create table job_coverage (
  job_id uuid primary key references jobs on delete cascade,
  state json not null
);

create table coverage_chunks (
  job_id uuid not null references jobs on delete cascade,
  key integer not null,
  cells bytea not null,
  primary key (job_id, key)
);

-- Where each machine cut under no job each day, for a field that is drawn there later.
create table unclaimed_days (
  machine_id uuid not null references machines,
  day timestamptz not null,
  bounds json not null,
  primary key (machine_id, day)
);

create table strays (
  id uuid primary key,
  farm_id uuid not null references farms,
  field_id uuid not null references fields,
  season_id uuid not null references seasons,
  machine_id uuid not null references machines,
  "from" timestamptz not null,
  "to" timestamptz not null,
  area_ha double precision not null
);
create index on strays (machine_id, "from");
create index on strays (season_id);
call track_changes('strays');

-- Layers as last drawn for a job or a season. They can always be drawn again.
create table layer_sets (
  owner_id uuid not null,
  version text not null,
  summary json not null,
  drawn_at timestamptz not null default now(),
  primary key (owner_id, version)
);

create table layer_files (
  owner_id uuid not null,
  version text not null,
  name text not null,
  bytes bytea not null,
  primary key (owner_id, version, name),
  foreign key (owner_id, version) references layer_sets on delete cascade
);
`;
