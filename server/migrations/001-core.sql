create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

-- Socket.IO events too large for NOTIFY pass between servers through here.
create table socket_io_attachments (
  id bigserial primary key,
  created_at timestamptz not null default now(),
  payload bytea
);

create table idempotency_keys (
  user_id uuid not null,
  key text not null,
  fingerprint text not null,
  record_id text,
  created_at timestamptz not null,
  primary key (user_id, key)
);
create index on idempotency_keys (created_at);
