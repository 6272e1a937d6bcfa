export const binsMigration = `
create table bins (
  id uuid primary key,
  farm_id uuid not null references farms,
  name text not null,
  capacity_t double precision not null,
  crop text,
  current_t double precision not null,
  emptied_at timestamptz,
  edited_at timestamptz not null,
  deleted_at timestamptz
);
create index on bins (farm_id);
call track_changes('bins');
`;
