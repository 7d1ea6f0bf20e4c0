-- Operators are not users, so nothing that an app account can do reaches the console.
create table operators (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  password_hash text not null,
  created_at timestamptz not null
);

create table operator_sessions (
  token_hash text primary key,
  operator_id uuid not null references operators on delete cascade,
  expires_at timestamptz not null
);

create table audit_log (
  id uuid primary key default gen_random_uuid(),
  -- Copied, so that the entry outlives the operator's account.
  operator_email text not null,
  action text not null,
  record_id text,
  -- Referenced, so that deleting an account also removes its name from the log.
  user_id uuid references users,
  detail text not null default '',
  created_at timestamptz not null
);

-- The sort order of each console list.
create index audit_log_by_time on audit_log (created_at, id);
create index captains_by_submission on captains (submitted_at, user_id);
create index suspended_captains on captains (submitted_at, user_id) where suspended_at is not null;
create index bookings_by_time on bookings (created_at, id);
create index products_by_time on products (created_at, id);
create index paid_orders_by_time on orders (created_at, id) where payment_id is not null;
create index undelivered_orders on orders (status, created_at, id) where status in ('paid', 'shipped');
create index disputes_by_time on disputes (created_at, id);
create index open_disputes_by_time on disputes (created_at, id) where closed_at is null;

-- Denormalized from captains by the triggers below, so that one index holds the queue of bookings at risk.
alter table bookings add captain_unlisted boolean not null default false;
create index bookings_at_risk on bookings (start_time, id) where status = 'confirmed' and captain_unlisted;

create function set_captain_unlisted() returns trigger language plpgsql as $$
begin
  select verification <> 'verified' or suspended_at is not null into new.captain_unlisted
  from captains where user_id = new.captain_id;
  return new;
end $$;

create trigger set_captain_unlisted before insert or update of captain_unlisted on bookings
for each row when (new.status = 'confirmed') execute function set_captain_unlisted();

create function refresh_captain_unlisted() returns trigger language plpgsql as $$
begin
  update bookings set captain_unlisted = default where captain_id = new.user_id and status = 'confirmed';
  return null;
end $$;

create trigger refresh_captain_unlisted after update of verification, suspended_at on captains
for each row execute function refresh_captain_unlisted();

-- A trusted extension: the database's owner can add it without being a superuser.
create extension if not exists pg_trgm;

-- Removes letter case, diacritics and apostrophes.
create function normalize_search_text(input text) returns text language sql immutable parallel safe
return lower(regexp_replace(normalize(input, nfkd), '[\u0300-\u036f\u2018\u2019\u02bb'']', '', 'g'));

create index users_by_search_text on users
using gin (normalize_search_text(name || ' ' || coalesce(email, '')) gin_trgm_ops);

create index audit_log_by_user on audit_log (user_id);
create index audit_log_by_search_text on audit_log
using gin (normalize_search_text(operator_email || ' ' || action || ' ' || detail) gin_trgm_ops);
