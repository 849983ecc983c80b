-- The API's other state, 'local', is a report that is still in a device's queue.
alter table reports add sync_state text not null default 'synced' check (sync_state = 'synced');
