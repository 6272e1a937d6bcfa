export const accountsMigration = `
create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique
);

create table sign_in_codes (
  email text primary key,
  code_hash text not null,
  tries integer not null,
  expires_at timestamptz not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  token_hash text not null unique,
  expires_at timestamptz not null
);

-- A hash of an email address with a network that it has signed in on.
create table known_networks (
  key text primary key,
  expires_at timestamptz not null
);

-- In the layout that rate-limiter-flexible expects.
create table attempts (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
`;
