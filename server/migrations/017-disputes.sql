create table disputes (
  id uuid primary key default gen_random_uuid(),
  reporter_id uuid not null references users,
  booking_id uuid references bookings,
  order_id uuid references orders,
  conversation_id uuid references conversations,
  subject text not null generated always as (
    case when booking_id is not null then 'booking' when order_id is not null then 'order' else 'conversation' end
  ) stored,
  subject_id uuid not null generated always as (coalesce(booking_id, order_id, conversation_id)) stored,
  description text not null,
  created_at timestamptz not null,
  closed_at timestamptz,
  resolution text not null default 'noted' check (resolution in ('refunded', 'cancelled', 'noted')),
  refund_cents integer not null default 0 check (refund_cents >= 0),
  outcome_note text not null default '',
  check (num_nonnulls(booking_id, order_id, conversation_id) = 1)
);
create unique index one_open_dispute_per_reporter on disputes (subject_id, reporter_id) where closed_at is null;
create index open_booking_disputes on disputes (booking_id) where closed_at is null;
create index disputes_by_subject on disputes (subject_id, created_at, id);
create index disputes_by_reporter on disputes (reporter_id);
