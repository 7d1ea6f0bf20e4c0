-- The key is the rule: a captain's day is blocked, held for one payment, or booked once.
create table captain_days (
  captain_id uuid not null references captains,
  date date not null,
  kind text not null check (kind in ('blocked', 'held', 'booked')),
  offer_id uuid unique references offers,
  primary key (captain_id, date),
  check ((kind = 'blocked') = (offer_id is null))
);
