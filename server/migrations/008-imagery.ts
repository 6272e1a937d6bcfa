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

-- COPY can't say what to do on a conflict, so images are copied into this view.
-- An image never replaces one of a later boundary, nor a provisional image a judged one.
create view new_field_images as
  select null::json as summary, null::bytea as index_grid, null::bytea as colour_grid where false;

create function store_field_image() returns trigger language plpgsql as $$
begin
  insert into field_images
  select image.*, new.index_grid, new.colour_grid
  from json_to_record(new.summary) as image (
    "fieldId" uuid, date date, "boundaryNumber" integer, "sceneIds" text, provisional boolean,
    version text, credit text, "clearPct" double precision, cloudy boolean, "meanIndex" double precision
  )
  on conflict (field_id, date) do update set (
    field_id, date, boundary_number, scene_ids, provisional,
    version, credit, clear_pct, cloudy, mean_index, index_grid, colour_grid
  ) = row(excluded.*)
  where (excluded.boundary_number, not excluded.provisional)
    >= (field_images.boundary_number, not field_images.provisional);
  return new;
end $$;

create trigger store instead of insert on new_field_images
  for each row execute function store_field_image();
`;
