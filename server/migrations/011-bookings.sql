create table bookings (
  id uuid primary key default gen_random_uuid(),
  offer_id uuid not null unique references offers,
  request_id uuid not null unique references requests,
  conversation_id uuid not null unique references conversations,
  payment_id text not null unique references payments,
  family_id uuid not null references users,
  captain_id uuid not null references captains,
  boat_id uuid not null references boats,
  boat_name text not null,
  departure_name text not null,
  city text not null,
  state text not null,
  time_zone text not null,
  date date not null,
  start_time timestamptz not null,
  duration_min integer not null,
  amount_cents integer not null,
  meeting jsonb not null,
  what_to_bring text[] not null,
  -- The details changed since the family's previous acknowledgement.
  changed_fields text[] not null default '{}',
  changed_at timestamptz,
  change_acknowledged boolean not null default false,
  family_phone text,
  backup_contact jsonb,
  weather text check (weather in ('goingAhead', 'watching', 'postponed')),
  weather_note text not null default '',
  weather_posted_at timestamptz,
  -- The pending proposal of a new start time, if any.
  proposal jsonb,
  -- Increments with each change that affects guests. It is the calendar event's SEQUENCE.
  revision integer not null default 0,
  status text not null default 'confirmed' check (status in ('confirmed', 'completed', 'cancelled', 'refunded')),
  created_at timestamptz not null,
  -- When the next reminder e-mail is due.
  remind_at timestamptz,
  completed_at timestamptz,
  service_position jsonb,
  service_time timestamptz,
  epa_filer text check (epa_filer in ('family', 'captain')),
  cancelled_at timestamptz,
  cancelled_by text check (cancelled_by in ('family', 'captain', 'operator', 'system')),
  -- When the captain's share of what was kept may be paid out.
  release_at timestamptz
);
create unique index one_booking_per_captain_day on bookings (captain_id, date)
  where status in ('confirmed', 'completed') and weather is distinct from 'postponed';
create index bookings_by_family on bookings (family_id, start_time, id);
create index bookings_by_captain on bookings (captain_id, start_time, id);
-- Lets the upcoming list skip a captain's past bookings.
create index confirmed_bookings_by_captain on bookings (captain_id, start_time, id) where status = 'confirmed';
create index confirmed_bookings_by_start on bookings (start_time) where status = 'confirmed';
create index bookings_by_reminder on bookings (remind_at) where remind_at is not null;
