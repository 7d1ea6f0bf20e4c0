export const shell = {
  appName: 'Eight Bells',
  tryAgain: 'Try again',
  failure: {
    offline: 'This needs a connection. Please try again when you are back online.',
    unreachable: 'We could not reach Eight Bells. Please try again in a moment.',
    timedOut: 'No answer came in time. Please try again.',
    unexpected: 'Something went wrong. Please try again.',
  },
  banner: {
    offline: 'You are offline. You can still read what is saved.',
    unreachable: 'Eight Bells is not answering. You can still read what is saved.',
    timedOut: 'This is taking too long to load.',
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
  tabWithBadge: '%{tab}, %{waiting} new',
  profile: 'Profile',
  profileWithBadge: {
    family: 'Profile, %{waiting} new in family mode',
    captain: 'Profile, %{waiting} new in captain mode',
  },
  signIn: 'Sign in',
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
