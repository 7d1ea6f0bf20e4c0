create table boats (
  id uuid primary key default gen_random_uuid(),
  captain_id uuid not null references captains,
  name text not null,
  description text not null,
  photos text[] not null,
  capacity integer not null check (capacity between 1 and 150),
  departure_name text not null,
  lat double precision not null,
  lng double precision not null,
  time_zone text not null,
  city text not null,
  state text not null,
  service_types text[] not null,
  prices jsonb not null,
  boarding text not null check (boarding in ('rollOn', 'assisted', 'steps')),
  has_restroom boolean not null,
  has_shade boolean not null,
  seating text not null,
  meeting jsonb not null,
  what_to_bring text[] not null,
  active boolean not null,
  -- The boat is visible while this lies ahead. The triggers below keep it, so no read waits for a job.
  listed_until timestamptz not null,
  created_at timestamptz not null,
  deleted_at timestamptz
);
create index on boats (captain_id, created_at, id);

create function set_listed_until() returns trigger language plpgsql as $$
begin
  select case
      when new.active and new.deleted_at is null and verification = 'verified' and suspended_at is null
      then (policy_expiry + 1)::timestamp at time zone new.time_zone
      else 'epoch'
    end
  into new.listed_until
  from captains where user_id = new.captain_id;
  return new;
end $$;

create trigger set_listed_until before insert or update on boats
for each row execute function set_listed_until();

create function relist_boats() returns trigger language plpgsql as $$
begin
  update boats set listed_until = listed_until where captain_id = new.user_id;
  return null;
end $$;

create trigger relist_boats after update of verification, suspended_at, policy_expiry on captains
for each row execute function relist_boats();
