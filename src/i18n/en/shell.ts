export const shell = {
  appName: 'Eight Bells',
  failure: {
    offline: 'This needs a connection. Please try again when you are back online.',
    unreachable: 'We could not reach Eight Bells. Please try again in a moment.',
    timedOut: 'Eight Bells did not answer in time. Please try again.',
    unexpected: 'Something went wrong. Please try again.',
  },
  banner: {
    offline: 'You are offline. You can still read what is saved.',
    unreachable: 'We cannot reach Eight Bells. You can still read what is saved.',
    timedOut: 'Eight Bells is taking too long to answer.',
    slow: 'Still working on it…',
  },
  startFailed: {
    title: 'Eight Bells could not start',
    body: 'Nothing has been lost. Please try again.',
  },
  crashed: {
    title: 'Something went wrong',
    body: 'Your bookings and messages are safe. Please try again.',
  },
  tabs: {
    Find: 'Find',
    Messages: 'Messages',
    Bookings: 'Bookings',
    Guides: 'Guides',
    Store: 'Store',
    Inbox: 'Inbox',
    Calendar: 'Calendar',
    Boats: 'Boats',
    Payouts: 'Payouts',
  },
  profile: 'Profile',
  signIn: 'Sign in',
  signOut: { title: 'Sign out now?', confirm: 'Sign out anyway', cancel: 'Stay signed in' },
  invitation: {
    action: 'Sign in or create an account',
    messages: {
      title: 'Your conversations will be here',
      body: 'Sign in to write to captains and read their offers.',
    },
    bookings: {
      title: 'Your bookings will be here',
      body: 'Sign in to see who to call, where to meet and what to bring.',
    },
    captain: {
      title: 'This part is for captains',
      body: 'Sign in to see your requests, boats and payouts.',
    },
  },
} as const;
