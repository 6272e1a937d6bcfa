export const mediaMigration = `
create table photos (
  key uuid primary key,
  farm_id uuid not null references farms,
  -- When it was uploaded, or last seen on an observation.
  used_at timestamptz not null
);
`;
