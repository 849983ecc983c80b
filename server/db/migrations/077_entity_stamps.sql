-- The latest stamp of a row or a removal, by entity. A pull leaves out the tables
-- that have nothing after its cursor.
alter table clocks add entity_stamps jsonb not null default '{}';

create function rebuild_entity_stamps() returns trigger language plpgsql as $$
declare
  row_stamps_sql constant text := (
    select string_agg(
      format('select %L, max(stamp) from %I where org_id = $1',
        replace(table_name, '_', '-'), table_name),
      ' union all ')
    from information_schema.columns
    where table_schema = current_schema() and column_name = 'settled_on');
begin
  -- Of two values for one key, the aggregate keeps the last.
  execute format($sql$
    update clocks set entity_stamps = (
      select jsonb_object_agg(entity, stamp order by stamp)
      from (
        select entity, max(stamp) as stamp from removals where org_id = $1 group by entity
        union all %s) stamps
      where stamp is not null)
    where org_id = $1
  $sql$, row_stamps_sql) using new.org_id;
  return null;
end $$;

-- Each write keeps `entity_stamps` current. A migration that adds rows starts a new
-- epoch instead, before or after it adds them.
create constraint trigger rebuilds_entity_stamps after update of epoch on clocks
  initially deferred for each row execute function rebuild_entity_stamps();

update clocks set epoch = default;
