create table disputes (
  id uuid primary key default gen_random_uuid(),
  reporter_id uuid not null references users,
  booking_id uuid references bookings,
  order_id uuid,
  conversation_id uuid references conversations,
  description text not null,
  created_at timestamptz not null,
  closed_at timestamptz,
  check (num_nonnulls(booking_id, order_id, conversation_id) = 1)
);
create index open_booking_disputes on disputes (booking_id) where closed_at is null;
