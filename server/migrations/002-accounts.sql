create table users (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  email text unique,
  email_proved boolean not null default false,
  phone text,
  phone_proved boolean not null default false,
  password_hash text,
  is_captain boolean not null default false,
  active_mode text not null default 'family' check (active_mode in ('family', 'captain')),
  email_alerts boolean not null default true,
  text_alerts_choice boolean,
  text_alerts boolean not null generated always as (coalesce(text_alerts_choice, is_captain or email is null)) stored,
  created_at timestamptz not null,
  deleted_at timestamptz
);
-- A number that nobody has proved blocks nobody.
create unique index users_proved_phone on users (phone) where phone_proved;

create table sessions (
  id uuid primary key default gen_random_uuid(),
  token_hash text not null unique,
  user_id uuid not null references users,
  last_used_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (last_used_at);

create table one_time_codes (
  -- A digest of what the code is for and where it went. A newer code takes the older one's place.
  slot text primary key,
  code_hash text not null,
  tries integer not null,
  expires_at timestamptz not null
);
