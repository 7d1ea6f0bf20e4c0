create table photos (
  id uuid primary key,
  -- Null for the store's photos, which belong to no user.
  owner_id uuid references users,
  purpose text not null check (purpose in ('boat', 'product', 'message', 'dock', 'document')),
  created_at timestamptz not null
);
create index on photos (owner_id);
