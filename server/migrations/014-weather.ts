export const weatherMigration = `
create table weather_cache (
  field_id uuid primary key references fields,
  place text not null,
  fetched_at timestamptz not null,
  payload jsonb not null
);
`;
