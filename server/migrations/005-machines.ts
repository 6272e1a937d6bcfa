export const machinesMigration = `
create table machines (
  id uuid primary key,
  farm_id uuid not null references farms,
  name text not null,
  make text not null,
  model text not null,
  device_serial text,
  device_key_hash text unique,
  width_m double precision,
  edited_at timestamptz not null,
  deleted_at timestamptz
);
create index on machines (farm_id);
call track_changes('machines');
`;
