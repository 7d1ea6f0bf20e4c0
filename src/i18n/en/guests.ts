import type { guestErrors } from '@eight-bells/contract/guests/errors';

export const guests = {
  share: {
    title: 'Share with family',
    detail: 'A page for your guests. They need no app.',
    activeDetail: 'Your link is on',
    explanation:
      'Anyone with the link can see the time, the weather status, the meeting point, the captain’s number and what to bring. The page always shows the current plan.',
    privacy: 'It shows no price or messages, and closes a week after the trip.',
    send: 'Share the link',
    copy: 'Copy the link',
    copied: 'The link is copied.',
    preview: 'See what your guests see',
    revoke: 'Turn off this link',
    revokeTitle: 'Turn off this link?',
    revokeBody:
      'It will stop working for everyone who has it, and their calendars will no longer follow changes. You can share a new link afterward.',
    revokeConfirm: 'Turn off',
    revoked: 'The link is turned off.',
  },
  calendar: { title: 'Add to calendar', detail: 'Add it again if the plan changes' },
  tell: {
    title: 'Your guests may need to know',
    action: 'Tell your guests',
    hint: 'You choose who gets it, and you can change the words before sending.',
    send: 'Send the message',
    done: 'I have told them',
  },
  message: {
    trip: 'the %{service}',
    tripFor: 'the %{service} for %{name}',
    invitation: 'Here are the plans for %{trip}.',
    confirmed: 'The plans for %{trip} have changed.',
    goingAhead: 'The captain says that %{trip} is going ahead.',
    watching: 'The captain is watching the weather for %{trip}. For now, it is still on.',
    postponed:
      'The captain has postponed %{trip}. Please do not come on %{date}. I will tell you when we have a new date.',
    cancelled:
      'I am sorry to say that %{trip}, planned for %{date}, has been canceled. Please do not go to the dock.',
    checkDetails:
      'Please check the date, time and meeting point below. They replace any that you had before.',
    link: 'Directions, what to bring and the latest news: %{url}',
  },
} as const;

export const guestErrorWords = {
  guest_link_closed: 'This trip was canceled or is over, so it can no longer be shared.',
} satisfies Record<keyof typeof guestErrors, string>;
