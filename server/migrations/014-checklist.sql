-- The family's own items. Standard, guide and captain items are derived on each read.
create table checklist_items (
  booking_id uuid not null references bookings,
  item_key text not null,
  sequence bigint generated always as identity,
  part text not null check (part in ('before', 'day', 'after')),
  text text not null,
  -- A tombstone, so that a delayed retry of the addition cannot restore the item.
  removed boolean not null,
  changed_at timestamptz not null,
  primary key (booking_id, item_key)
);

create table checklist_ticks (
  booking_id uuid not null references bookings,
  item_key text not null,
  checked boolean not null,
  changed_at timestamptz not null,
  primary key (booking_id, item_key)
);
