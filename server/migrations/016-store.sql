create table products (
  id uuid primary key default gen_random_uuid(),
  category text not null check (category in ('urn', 'flowers', 'keepsake')),
  name text not null,
  description text not null,
  price_cents integer not null check (price_cents > 0),
  photos text[] not null,
  -- Units available to sell. Units reserved by a pending order are already subtracted.
  stock_count integer not null constraint stock_not_oversold check (stock_count >= 0),
  active boolean not null default true,
  created_at timestamptz not null
);
create index active_products on products (created_at, id) where active;
create index active_products_by_category on products (category, created_at, id) where active;

create table orders (
  id uuid primary key default gen_random_uuid(),
  -- The reference that the buyer quotes to support.
  number integer not null unique generated always as identity (start with 1001),
  user_id uuid not null references users,
  -- Each item's name, photo and unit price as they were at checkout.
  items jsonb not null,
  -- Null once erased.
  shipping_address jsonb,
  total_cents integer not null check (total_cents > 0),
  -- 'pending' reserves stock while its payment is open, and 'released' has returned it. Neither is a purchase.
  status text not null default 'pending'
    check (status in ('pending', 'released', 'paid', 'shipped', 'delivered', 'refunded')),
  payment_id text unique references payments,
  carrier text not null default '',
  tracking_number text not null default '',
  created_at timestamptz not null,
  shipped_at timestamptz,
  delivered_at timestamptz,
  check ((payment_id is null) = (status in ('pending', 'released')))
);
create index orders_by_user on orders (user_id, created_at, id);

alter table payments add foreign key (order_id) references orders;
