create table guides (
  state_code text primary key check (state_code ~ '^[A-Z]{2}$'),
  content jsonb not null,
  -- True once an operator has published it. Shipped content never replaces such a row.
  is_edited boolean not null,
  updated_at timestamptz not null
);
