export const loadsMigration = `
create table loads (
  id uuid primary key,
  farm_id uuid not null references farms,
  field_id uuid not null references fields,
  season_id uuid not null references seasons,
  bin_id uuid references bins,
  author_id uuid not null references members,
  source text not null,
  gross_kg double precision not null,
  tare_kg double precision not null,
  net_kg double precision not null check (net_kg > 0),
  moisture_pct double precision,
  ticket text,
  ts timestamptz not null,
  edited_at timestamptz not null
);
create index on loads (field_id);
create index on loads (season_id);
create index on loads (bin_id, ts);
call track_changes('loads');
`;
