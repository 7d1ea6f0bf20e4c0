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
  -- Papers sent by a verified captain. They replace the columns above only once they are verified too.
  renewal jsonb,
  -- Why the latest papers were rejected, be they the renewal or the columns above.
  rejection_reason text,
  awaits_review boolean not null
    generated always as (verification = 'pending' or (renewal is not null and rejection_reason is null)) stored,
  -- New with every submission. A verdict names the one that it is for.
  submission_id uuid not null default gen_random_uuid(),
  submitted_at timestamptz not null,
  suspended_at timestamptz,
  suspension_reason text,
  -- The day of the next reminder about the verified policy or, after the last one, of its lapse.
  policy_check_on date
);
create index captains_to_review on captains (submitted_at, user_id) where awaits_review;
create index policies_to_check on captains (policy_check_on) where verification = 'verified';
