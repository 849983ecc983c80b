-- A write is stamped before it commits, so an instant alone does not say what a
-- reader had seen by then. This table records the clock that each list was read at.
create table list_reads (
  org_id uuid,
  user_id uuid,
  stamp bigint,
  -- The reader's rights, as in a cursor.
  scope text,
  -- The latest read at this stamp.
  read_at timestamptz not null,
  primary key (org_id, user_id, stamp, scope),
  foreign key (org_id, user_id) references accounts on delete cascade
);
create index on list_reads (org_id, user_id, read_at);

-- `list_reads` is complete from this instant, so an earlier `updatedSince` resets.
-- Null until a server starts on this database: another one may serve the organisation until then.
alter table clocks add reads_known_from timestamptz;
alter table clocks alter reads_known_from set default '-infinity';

create function clear_reads_known_from() returns trigger language plpgsql as $$
begin
  new.reads_known_from = null;
  return new;
end $$;

create trigger new_epoch_resets_lists before update of epoch on clocks for each row
  execute function clear_reads_known_from();
