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
  weather text check (weather in ('goingAhead', 'watching', 'postponed')),
  weather_note text not null default '',
  -- Rises with each change that guests must hear of; calendars replace an event by it.
  revision integer not null default 0,
  status text not null default 'confirmed' check (status in ('confirmed', 'completed', 'cancelled', 'refunded')),
  created_at timestamptz not null,
  completed_at timestamptz,
  cancelled_at timestamptz,
  -- When the captain's share of what was kept may be paid out.
  release_at timestamptz
);
create unique index one_booking_per_captain_day on bookings (captain_id, date)
  where status in ('confirmed', 'completed') and weather is distinct from 'postponed';
