create table captains (
  user_id uuid primary key references users,
  licence_number text not null,
  licence_photo_url text not null,
  insurer text not null,
  policy_number text not null,
  policy_expiry date not null,
  certificate_url text not null,
  verification text not null default 'pending'
    check (verification in ('pending', 'verified', 'rejected', 'expired')),
  rejection_reason text,
  suspended_at timestamptz,
  submitted_at timestamptz not null
);
