create table requests (
  id uuid primary key default gen_random_uuid(),
  family_id uuid not null references users,
  captain_id uuid not null references captains,
  boat_id uuid not null references boats,
  date date not null,
  group_size integer not null check (group_size > 0),
  service_type text not null check (service_type in ('burial', 'scattering')),
  wishes text not null default '',
  in_memory_of text not null default '',
  mobility_needs text not null default '',
  flexible_dates boolean not null default false,
  status text not null default 'new' check (status in ('new', 'offered', 'booked', 'declined', 'closed')),
  -- Why the request ended or returned to 'new'.
  reason text,
  -- Incremented when date, group_size or service_type changes.
  revision integer not null default 0,
  revised_at timestamptz,
  -- When the sweep next checks for a captain reply.
  reply_check_at timestamptz,
  created_at timestamptz not null,
  check (family_id <> captain_id)
);
create index requests_of_family on requests (family_id, created_at, id);
create index requests_of_captain on requests (captain_id, status);
create index requests_for_boat on requests (boat_id, status);
create index requests_to_close on requests (date) where status = 'new';
create index requests_by_reply_check on requests (reply_check_at) where reply_check_at is not null;

create table offers (
  id uuid primary key default gen_random_uuid(),
  request_id uuid not null references requests,
  -- Counts from 1 within its request.
  number integer not null default 1,
  amount_cents integer not null check (amount_cents between 100 and 10000000),
  date date not null,
  start_time timestamptz not null,
  time_zone text not null,
  duration_min integer not null check (duration_min > 0),
  inclusions text not null,
  contact_hidden boolean not null default false,
  -- Snapshot of the request's date, group size and service, taken when the request is revised.
  request_snapshot jsonb,
  expires_at timestamptz not null,
  remind_at timestamptz,
  status text not null default 'open' check (status in ('open', 'accepted', 'declined', 'expired', 'withdrawn')),
  reason text,
  created_at timestamptz not null,
  unique (request_id, number),
  check (expires_at <= start_time)
);
create unique index one_open_offer_per_request on offers (request_id) where status = 'open';
create index open_offers_by_day on offers (date) where status = 'open';
create index offers_to_expire on offers (expires_at) where status = 'open';
create index offers_to_remind_of on offers (remind_at) where status = 'open';

create table saved_replies (
  id uuid primary key default gen_random_uuid(),
  captain_id uuid not null references captains,
  text text not null,
  created_at timestamptz not null
);
create index on saved_replies (captain_id, created_at);
