create table guest_links (
  booking_id uuid primary key references bookings,
  -- Not hashed: the family shares the same link again later, from any device.
  token text not null unique
);
