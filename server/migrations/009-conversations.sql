create table conversations (
  id uuid primary key default gen_random_uuid(),
  request_id uuid not null unique references requests,
  family_id uuid not null references users,
  captain_id uuid not null references captains,
  time_zone text not null,
  last_seq integer not null default 0,
  last_message_at timestamptz not null,
  -- When the captain first answered, in any way.
  first_reply_at timestamptz,
  created_at timestamptz not null
);

create table messages (
  id uuid not null default gen_random_uuid(),
  conversation_id uuid not null references conversations,
  -- Counts from 1 with no gaps, so a device can tell what it has missed.
  seq integer not null,
  sender_id uuid references users,
  client_id text,
  text text not null default '',
  photo_url text,
  offer_id uuid references offers,
  event jsonb,
  sent_at timestamptz not null,
  primary key (conversation_id, seq)
);
