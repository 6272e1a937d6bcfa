export const observationsMigration = `
create table observations (
  id uuid primary key,
  farm_id uuid not null references farms,
  field_id uuid not null references fields,
  season_id uuid not null references seasons,
  alert_id uuid,
  author_id uuid not null references members,
  lat double precision not null,
  lon double precision not null,
  accuracy_m double precision,
  category text not null,
  severity integer not null,
  note text not null,
  photo_keys uuid[] not null,
  created_at timestamptz not null,
  edited_at timestamptz not null
);
create index on observations (field_id);
create index on observations (alert_id) where alert_id is not null;
create index on observations using gin (photo_keys);
call track_changes('observations');
`;
