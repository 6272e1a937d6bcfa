export const marketsMigration = `
create table daily_quotes (
  symbol text not null,
  date date not null,
  name text not null,
  price double precision not null,
  unit text not null,
  change_pct double precision not null,
  as_of timestamptz not null,
  fetched_at timestamptz not null,
  primary key (symbol, date)
);
`;
