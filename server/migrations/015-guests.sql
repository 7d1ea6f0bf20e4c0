create table guest_links (
  booking_id uuid primary key references bookings,
  -- Not hashed: the family shares the same link again later, from any device.
  token text not null unique
);

create table calendar_links (
  booking_id uuid not null references bookings,
  user_id uuid not null references users,
  token_hash text not null unique,
  expires_at timestamptz not null,
  primary key (user_id, booking_id)
);
