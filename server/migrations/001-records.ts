export const recordsMigration = `
-- One row for each record that ever existed, at the position of its last change.
create table changes (
  farm_id uuid not null,
  kind text not null,
  record_id uuid not null,
  position bigint not null,
  primary key (farm_id, kind, record_id)
);
create index on changes (farm_id, kind, position) include (record_id);
create sequence change_positions;

-- Runs at commit, under a lock that is held until the commit is visible. So positions are in
-- commit order and a cursor never passes a slow transaction. NOTIFY queues commits the same way.
-- Positions follow the clock, so they never go back after a failover and don't count other farms' work.
create function note_change() returns trigger language plpgsql as $$
declare
  farm uuid := coalesce(new.farm_id, old.farm_id);
begin
  perform pg_advisory_xact_lock(0, hashtext('changes'));
  insert into changes (farm_id, kind, record_id, position)
  values (
    farm,
    tg_table_name,
    coalesce(new.id, old.id),
    setval('change_positions', greatest(
      nextval('change_positions'),
      (extract(epoch from clock_timestamp()) * 1000000)::bigint
    ))
  )
  on conflict (farm_id, kind, record_id) do update set position = excluded.position;
  perform pg_notify(
    'fencerow_events',
    json_build_object('type', 'changed', 'farmId', farm, 'kind', tg_table_name)::text
  );
  return null;
end $$;

-- The table is named as its kind of record, and has id and farm_id.
create procedure track_changes(kind regclass) language plpgsql as $$
begin
  execute format(
    'create constraint trigger note_change after insert or update or delete on %s
     initially deferred for each row execute function note_change()',
    kind
  );
end $$;

-- When each value of a record was last set, as of the version with this edited_at.
create table edit_times (
  kind text not null,
  record_id uuid not null,
  edited_at timestamptz not null,
  times jsonb not null,
  primary key (kind, record_id)
);

create table idempotency_keys (
  user_id uuid not null,
  key text not null,
  request_hash text not null,
  status smallint not null,
  body json not null,
  created_at timestamptz not null,
  primary key (user_id, key)
);
create index on idempotency_keys (created_at);
`;
