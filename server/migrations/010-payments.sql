create table payments (
  -- The gateway knows the payment by this same id.
  id text primary key,
  user_id uuid not null references users,
  offer_id uuid references offers,
  order_id uuid,
  amount_cents integer not null check (amount_cents > 0),
  -- Every refund promised, whether or not the gateway has confirmed it yet.
  refund_cents integer not null default 0,
  status text not null default 'open' check (status in ('open', 'paid', 'failed')),
  created_at timestamptz not null,
  constraint refunds_within_charge check (refund_cents between 0 and amount_cents),
  check (num_nonnulls(offer_id, order_id) = 1)
);
create unique index one_live_payment_per_offer on payments (offer_id) where status <> 'failed';
