export const farmsMigration = `
create table farms (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  units text not null,
  time_zone text not null,
  standard_moisture jsonb not null,
  join_code text not null unique,
  created_at timestamptz not null,
  edited_at timestamptz not null
);

create table members (
  id uuid primary key default gen_random_uuid(),
  farm_id uuid not null references farms,
  user_id uuid not null references users,
  role text not null,
  display_name text not null,
  deleted_at timestamptz,
  unique (farm_id, user_id)
);
create unique index one_farm_per_user on members (user_id) where deleted_at is null;
call track_changes('members');
`;
