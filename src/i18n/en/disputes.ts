import type { disputeErrors } from '@eight-bells/contract/disputes/errors';

export const disputes = {
  title: 'Report a problem',
  heading: 'Tell us what went wrong',
  intro: {
    booking:
      'Eight Bells support will read your report, the booking and its conversation. The other person will see that a problem was reported, but not what you wrote.',
    order: 'Eight Bells support will read your report and look at your order.',
    conversation:
      'Eight Bells support will read your report and the conversation. The other person is not told that you reported it.',
  },
  description: 'What happened?',
  descriptionHint: 'Please also say what would make it right.',
  submit: 'Send report',
  sent: 'Your report has been sent to Eight Bells support.',
  open: {
    ownTitle: 'Support has your report',
    ownBody: 'You sent it on %{date}. We will tell you the outcome, and show it here.',
    otherTitle: 'A problem was reported',
    otherBody: 'Eight Bells support is looking into it. The captain’s payout waits until they have finished.',
  },
  closed: {
    title: 'Support reviewed the problem on %{date}',
    cancelled: 'Support canceled this %{subject}.',
    refund: '%{amount} goes back to the card that paid.',
  },
  ownWords: 'You wrote: %{description}',
} as const;

export const disputeErrorWords = {
  dispute_already_open: 'Support already has your earlier report on this, and will tell you the outcome.',
  dispute_closed: 'This report has already been reviewed.',
} satisfies Record<keyof typeof disputeErrors, string>;
