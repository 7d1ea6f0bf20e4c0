create table payout_accounts (
  captain_id uuid primary key references captains,
  -- The payment_method_id in the gateway's vault. The account number is stored only there.
  payout_account_id text not null,
  holder_name text not null,
  last_four text not null check (length(last_four) <= 4),
  address jsonb not null
);

-- A captain's share of one booking. Inserted with the booking, and recalculated after each refund until sent_at is set.
create table payouts (
  id uuid primary key default gen_random_uuid(),
  captain_id uuid not null references captains,
  booking_id uuid not null unique references bookings,
  amount_cents integer not null check (amount_cents > 0),
  fee_cents integer not null check (fee_cents >= 0),
  status text not null default 'pending' check (status in ('pending', 'paid', 'failed')),
  gateway_id text unique,
  retry_count integer not null default 0,
  last_four text,
  gateway_detail text not null default '',
  needs_operator boolean not null default false,
  next_check_at timestamptz,
  -- Denormalized from bookings by copy_booking_times, so that indexes can order payouts and find those due.
  start_time timestamptz not null,
  release_at timestamptz,
  sent_at timestamptz,
  paid_at timestamptz,
  check ((gateway_id is null) = (sent_at is null)),
  check ((status = 'paid') = (paid_at is not null))
);
create index unpaid_payouts on payouts (captain_id, start_time, id) where paid_at is null;
create index paid_payouts on payouts (captain_id, paid_at, id) where paid_at is not null;
create index unsent_payouts on payouts (release_at) where sent_at is null;
create index payouts_to_check on payouts (next_check_at) where next_check_at is not null;
create index payouts_needing_operator on payouts (sent_at, id) where needs_operator;

create function copy_booking_times() returns trigger language plpgsql as $$
begin
  update payouts set start_time = new.start_time, release_at = new.release_at where booking_id = new.id;
  return null;
end $$;

create trigger copy_booking_times after update of start_time, release_at on bookings
for each row execute function copy_booking_times();
