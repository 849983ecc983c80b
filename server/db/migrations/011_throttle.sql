-- The columns that rate-limiter-flexible expects.
create table throttle (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
