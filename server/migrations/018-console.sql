-- Operators are not users, so nothing that an app account can do reaches the console.
create table operators (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  password_hash text not null,
  created_at timestamptz not null
);

create table operator_sessions (
  token_hash text primary key,
  operator_id uuid not null references operators,
  expires_at timestamptz not null
);
