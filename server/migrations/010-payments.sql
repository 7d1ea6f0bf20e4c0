create table payments (
  -- Also the gateway's payment_id.
  id text primary key,
  user_id uuid not null references users,
  offer_id uuid references offers,
  order_id uuid,
  amount_cents integer not null check (amount_cents > 0),
  -- The sum of all refunds, confirmed by the gateway or not.
  refund_cents integer not null default 0,
  -- The part of refund_cents that the gateway has not confirmed.
  refund_owed_cents integer not null default 0,
  -- 'open' has no known outcome. 'returned' succeeded after its purchase became unavailable, and is refunded in full.
  status text not null default 'open' check (status in ('open', 'paid', 'failed', 'returned')),
  failure text,
  -- Charge requests sent with this id, less those that the gateway rejected.
  charge_request_count integer not null default 0,
  -- The first of the consecutive 404 responses for this id.
  not_found_since timestamptz,
  hold_released_at timestamptz,
  gateway_detail text not null default '',
  needs_operator boolean not null default false,
  next_check_at timestamptz,
  created_at timestamptz not null,
  constraint refunds_within_charge check (refund_cents between 0 and amount_cents),
  check (refund_owed_cents between 0 and refund_cents),
  check ((status = 'failed') = (failure is not null)),
  check (num_nonnulls(offer_id, order_id) = 1)
);
create unique index one_live_payment_per_offer on payments (offer_id) where status in ('open', 'paid');
create unique index one_live_payment_per_order on payments (order_id) where status in ('open', 'paid');
create index on payments (offer_id, created_at);
create index on payments (user_id, created_at);
create index payments_to_check on payments (next_check_at) where next_check_at is not null;
create index unsettled_payments on payments (created_at, id) where status = 'open' or needs_operator;

create table refunds (
  id uuid primary key default gen_random_uuid(),
  payment_id text not null references payments,
  amount_cents integer not null check (amount_cents > 0),
  reason text not null,
  -- The refund_id of the current attempt. It is replaced only after the gateway reports that attempt as failed.
  gateway_id text not null unique,
  failure_count integer not null default 0,
  gateway_detail text not null default '',
  needs_operator boolean not null default false,
  next_check_at timestamptz,
  created_at timestamptz not null,
  -- Null while the refund is owed.
  confirmed_at timestamptz
);
create index on refunds (payment_id);
create index refunds_to_check on refunds (next_check_at) where next_check_at is not null;
create index owed_refunds on refunds (created_at, id) where confirmed_at is null;
