create table requests (
  id uuid primary key default gen_random_uuid(),
  family_id uuid not null references users,
  captain_id uuid not null references captains,
  boat_id uuid not null references boats,
  date date not null,
  group_size integer not null check (group_size > 0),
  service_type text not null check (service_type in ('burial', 'scattering')),
  wishes text not null,
  in_memory_of text not null default '',
  mobility_needs text not null default '',
  flexible_dates boolean not null default false,
  status text not null default 'new' check (status in ('new', 'offered', 'booked', 'declined', 'closed')),
  created_at timestamptz not null,
  check (family_id <> captain_id)
);

create table offers (
  id uuid primary key default gen_random_uuid(),
  request_id uuid not null references requests,
  amount_cents integer not null check (amount_cents between 100 and 10000000),
  date date not null,
  start_time timestamptz not null,
  time_zone text not null,
  duration_min integer not null check (duration_min > 0),
  inclusions text not null,
  expires_at timestamptz not null,
  status text not null default 'open' check (status in ('open', 'accepted', 'declined', 'expired', 'withdrawn')),
  created_at timestamptz not null,
  check (expires_at <= start_time)
);
create unique index one_open_offer_per_request on offers (request_id) where status = 'open';
