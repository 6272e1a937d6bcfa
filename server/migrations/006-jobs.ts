export const jobsMigration = `
create table jobs (
  id uuid primary key,
  farm_id uuid not null references farms,
  field_id uuid not null references fields,
  season_id uuid references seasons,
  machine_id uuid references machines,
  operator_id uuid references members,
  type text not null,
  scheduled_for date not null,
  product text,
  target_rate double precision,
  rate_unit text,
  width_m double precision,
  monitor_total_t double precision,
  edited_at timestamptz not null,

  status text not null default 'planned',
  status_changes jsonb not null default '[]',
  started_at timestamptz,
  completed_at timestamptz,
  kept_width_m double precision,

  covered_ha double precision not null default 0,
  overlap_ha double precision not null default 0,
  worked_hours double precision not null default 0,
  unread_ha double precision not null default 0,
  mean_rate double precision,
  mean_rate_unit text,
  machine_t double precision,
  machine_bu double precision,
  season_cut_ha double precision,
  layers_version text
);
create unique index one_running_job on jobs (machine_id) where status = 'in_progress';
create index on jobs (farm_id);
create index on jobs (field_id);
create index on jobs (season_id);
create index on jobs (machine_id);
create index on jobs (operator_id);
call track_changes('jobs');
`;
