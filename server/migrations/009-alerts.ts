export const alertsMigration = `
create table alerts (
  id uuid primary key,
  farm_id uuid not null references farms,
  field_id uuid not null references fields,
  image_date date not null,
  baseline_date date not null,
  zone json not null,
  area_ha double precision not null,
  whole_field boolean not null,
  index_drop double precision not null,
  severity text not null,
  status text not null,
  dismissed_reason text,
  created_at timestamptz not null,
  edited_at timestamptz not null
);
create index on alerts (field_id, image_date);
call track_changes('alerts');
`;
