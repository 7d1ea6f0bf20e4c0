import type { conversationErrors } from '@eight-bells/contract/conversations/errors';

export const conversations = {
  title: 'Conversation',
  subtitle: { family: 'Captain of %{boat}', captain: 'Request for %{boat}' },
  you: 'You',
  attributed: '%{name}: %{text}',
  today: 'Today',
  yesterday: 'Yesterday',
  newMessages: 'New messages',
  gap: 'Some messages are still loading',
  showEarlier: 'Show earlier messages',
  showLatest: 'Go to the latest message',
  syncFailed: 'Some messages may not have loaded.',
  typing: '%{name} is typing…',
  removed: 'This message was removed.',
  unread: { one: '1 unread message', other: '%{count} unread messages' },
  linkFailed: 'This device could not open that link.',
  openBooking: '%{text} Opens the booking.',
  contactHidden:
    'We took out your phone number or email address. The family gets your contact details as soon as they book.',
  signOutWarning: {
    one: 'One of your messages has not been sent yet. Signing out deletes it.',
    other: '%{count} of your messages have not been sent yet. Signing out deletes them.',
  },
  status: { queued: 'Queued', sent: 'Sent', seen: 'Seen', failed: 'Failed to send' },
  composer: { label: 'Message', send: 'Send' },
  outbox: {
    offlineHint: 'This will send when you are connected again.',
    full: 'Too many messages are waiting to be sent. This one stays here until you send it again.',
    cancel: 'Cancel sending',
    delete: 'Delete',
    deleteTitle: 'Delete this message?',
    deleteBody: 'It has not been sent, and it cannot be brought back.',
    deleteConfirm: 'Delete message',
  },
  photo: {
    own: 'Your photo',
    from: 'Photo from %{name}',
    attached: 'Photo %{position}',
    uploading: 'Sending the photo',
  },
  menu: {
    title: 'Report or block',
    report: 'Report this conversation',
    reportDetail: 'Eight Bells support will read it.',
    block: 'Block %{name}',
  },
  block: {
    title: 'Block %{name}?',
    body: 'Neither of you will be able to write to the other, and any open request between you will close. You can unblock them later.',
    confirm: 'Block',
  },
  restriction: {
    blocked: 'You have blocked %{name}.',
    unblock: 'Unblock',
    unavailable: 'You can no longer send messages in this conversation.',
    deleted: 'This person has deleted their account, so you can no longer write to them.',
  },
  preview: { offer: 'Sent an offer', photo: 'Photo', draft: 'Draft' },
  turn: {
    own: 'Your turn',
    reviewOffer: 'Offer to review',
    family: 'Waiting for family',
    captain: 'Waiting for captain',
    booked: 'Booked',
    declined: 'Declined',
    closed: 'Closed',
  },
  empty: {
    title: 'No conversations yet',
    body: 'When you send a captain a request, you can plan the trip together here.',
    action: 'Find a boat',
  },
  noSelection: {
    title: 'Choose a conversation',
    body: 'Its messages and offers will open here.',
  },
  inbox: {
    groups: 'Requests',
    new: {
      label: 'New',
      emptyTitle: 'No new requests',
      emptyBody: 'When a family asks about one of your boats, their request arrives here.',
    },
    offered: {
      label: 'Offered',
      emptyTitle: 'No open offers',
      emptyBody: 'A request moves here once you send an offer.',
    },
    booked: {
      label: 'Booked',
      emptyTitle: 'No booked requests',
      emptyBody: 'A request moves here once the family accepts your offer and pays.',
    },
    closed: {
      label: 'Closed',
      emptyTitle: 'No closed requests',
      emptyBody: 'Requests that were declined, withdrawn or canceled are kept here.',
    },
  },
} as const;

export const conversationErrorWords = {
  recipient_deleted: 'This person has deleted their account.',
  block_has_booking:
    'You cannot block someone while you have an upcoming booking together. You can still report a problem.',
} satisfies Record<keyof typeof conversationErrors, string>;
