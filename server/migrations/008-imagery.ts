export const imageryMigration = `
-- Detection is due for a field while it has more requests than were answered.
create table imagery_watches (
  field_id uuid primary key references fields,
  farm_id uuid not null references farms,
  boundary_number integer not null default 1,
  pixels jsonb,
  requests integer not null default 1,
  answered integer not null default 0,
  failed boolean not null default false,
  checked_at timestamptz
);
create index on imagery_watches (farm_id);

create table field_images (
  field_id uuid not null references fields,
  date date not null,
  boundary_number integer not null,
  scene_ids text not null,
  provisional boolean not null,
  version text not null,
  credit text not null,
  clear_pct double precision not null,
  cloudy boolean not null,
  mean_index double precision,
  index_grid bytea,
  colour_grid bytea,
  primary key (field_id, date)
);
-- PostgreSQL's own compression is slow on pixels and gains little.
alter table field_images
  alter index_grid set storage external,
  alter colour_grid set storage external;
`;
