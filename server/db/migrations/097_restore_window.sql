-- A table with pending trigger events cannot be altered.
set constraints all immediate;

-- The period that the latest restore undid: from the organisation's last write in the backup.
alter table clocks
  add backed_up_at timestamptz,
  add restored_at timestamptz;

set constraints rebuilds_entity_stamps deferred;
