create table conversations (
  id uuid primary key default gen_random_uuid(),
  request_id uuid not null unique references requests,
  family_id uuid not null references users,
  captain_id uuid not null references captains,
  time_zone text not null,
  -- Denormalized from requests.status by sync_inbox_group, so that one index serves each Inbox tab.
  inbox_group text not null default 'new' check (inbox_group in ('new', 'offered', 'booked', 'closed')),
  last_seq integer not null default 0,
  last_message_at timestamptz not null,
  -- Timestamp of the captain's first message of any kind.
  first_reply_at timestamptz,
  -- Per participant: the highest seq read, the count of others' messages above it, when the unread alert
  -- is due, and when the last alert was sent (null once read).
  family_read_seq integer not null default 0,
  family_unread_count integer not null default 0,
  family_alert_due_at timestamptz,
  family_alerted_at timestamptz,
  captain_read_seq integer not null default 0,
  captain_unread_count integer not null default 0,
  captain_alert_due_at timestamptz,
  captain_alerted_at timestamptz,
  created_at timestamptz not null
);
create index conversations_by_family on conversations (family_id, last_message_at, id);
create index conversations_by_inbox_group on conversations (captain_id, inbox_group, last_message_at, id);
create index conversations_unread_by_family on conversations (family_id) where family_unread_count > 0;
create index conversations_unread_by_captain on conversations (captain_id, inbox_group) where captain_unread_count > 0;
create index conversations_family_alert_due on conversations (family_alert_due_at) where family_alert_due_at is not null;
create index conversations_captain_alert_due on conversations (captain_alert_due_at) where captain_alert_due_at is not null;

create function sync_inbox_group() returns trigger language plpgsql as $$
begin
  update conversations
  set inbox_group = case new.status when 'declined' then 'closed' else new.status end
  where request_id = new.id;
  return null;
end
$$;
create trigger sync_inbox_group after update of status on requests
  for each row when (old.status <> new.status) execute function sync_inbox_group();

-- Allocates the next seq and updates each recipient's unread state. The row lock serializes concurrent senders.
-- With schedules_alert, a recipient's alert is due in 5 minutes, or 6 hours after an alert that is still unread.
create function advance_conversation(conversation_id uuid, sender_id uuid, sent_at timestamptz, schedules_alert boolean)
returns setof conversations language plpgsql rows 1 as $$
begin
  return query
  update conversations set
    last_seq = last_seq + 1,
    last_message_at = greatest(last_message_at, sent_at),
    first_reply_at = coalesce(first_reply_at, case when sender_id = captain_id then sent_at end),
    family_unread_count = family_unread_count + (sender_id is distinct from family_id)::integer,
    captain_unread_count = captain_unread_count + (sender_id is distinct from captain_id)::integer,
    family_alert_due_at = coalesce(family_alert_due_at, case
      when schedules_alert and sender_id is distinct from family_id
      then greatest(sent_at + interval '5 minutes', family_alerted_at + interval '6 hours')
    end),
    captain_alert_due_at = coalesce(captain_alert_due_at, case
      when schedules_alert and sender_id is distinct from captain_id
      then greatest(sent_at + interval '5 minutes', captain_alerted_at + interval '6 hours')
    end)
  where id = conversation_id
  returning *;
end
$$;

create table messages (
  id uuid not null default gen_random_uuid(),
  conversation_id uuid not null references conversations,
  -- Gapless sequence from 1 per conversation, so that a client can detect missed messages.
  seq integer not null,
  sender_id uuid references users,
  -- The sender's idempotency key.
  client_id text,
  text text not null default '',
  photo_url text,
  offer_id uuid references offers,
  event jsonb,
  contact_hidden boolean not null default false,
  sent_at timestamptz not null,
  primary key (conversation_id, seq)
);
create unique index one_message_per_client_id on messages (client_id, conversation_id, sender_id) where client_id is not null;
create index messages_by_sender on messages (sender_id, sent_at);
create index messages_by_photo on messages (photo_url) where photo_url is not null;

create table blocks (
  blocker_id uuid not null references users,
  blocked_id uuid not null references users,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id)
);
