import type { captainErrors } from '@eight-bells/contract/captains/errors';

export const captains = {
  title: 'License and insurance',
  onboardingTitle: 'Become a captain',
  continue: 'Continue',
  status: {
    pending: {
      title: 'We are reviewing your papers',
      body: 'Your boats stay hidden until you are verified. We will let you know.',
    },
    verified: {
      title: 'You are verified',
      body: 'Families can find your active boats. Your insurance runs through %{date}.',
    },
    expiring: {
      title: 'Your insurance ends soon',
      body: 'It runs through %{date}. Send your new policy before then to keep your boats listed.',
    },
    expired: {
      title: 'Your insurance has expired',
      body: 'It ran through %{date}. Your boats are hidden and you cannot send offers. Your bookings and conversations stay.',
    },
    rejected: {
      title: 'We could not verify your papers',
      body: 'Your boats stay hidden for now. Eight Bells support gave this reason:\n“%{reason}”',
    },
    renewalPending: {
      title: 'We are reviewing your new papers',
      body: 'Meanwhile your current policy keeps your boats listed through %{date}.',
    },
    renewalRejected: {
      title: 'We could not verify your new papers',
      body: 'Your boats stay listed through %{date}. Eight Bells support gave this reason:\n“%{reason}”',
    },
    suspended: {
      title: 'Your listings are suspended',
      body: 'Your boats are hidden and you cannot send offers. Your bookings stay. Eight Bells support gave this reason:\n“%{reason}”',
    },
  },
  actions: {
    resubmit: 'Correct and resend',
    renew: 'Send your new policy',
    amend: 'Change what you sent',
  },
  contact: {
    title: 'Take families out to sea',
    intro:
      'Every captain is checked before families can find them. You can stop at any step and finish later.',
    overviewTitle: 'How it works',
    steps: {
      papers: { title: 'Send your papers', body: 'A photo of your license and your insurance certificate.' },
      boats: { title: 'Add your boats', body: 'You can do this while we review your papers.' },
      requests: { title: 'Answer requests', body: 'You set the price in each offer. Our fee is 10% of it.' },
    },
    phone: 'Phone number',
    phoneHint: 'A family sees it only after they have booked.',
    provedPhoneHint: 'A family sees it only after they have booked. You can change it in Profile.',
  },
  license: {
    title: 'Your license',
    intro: 'Only Eight Bells support sees your papers.',
    number: 'License number',
    numberHint: 'The reference number on your Coast Guard credential.',
    photo: 'Photo of your license',
    photoHint: 'Lay it flat in good light, with all four corners showing.',
  },
  insurance: {
    title: 'Your insurance',
    intro: 'The policy must cover paying guests. We remind you 30 and 7 days before it ends.',
    insurer: 'Insurer',
    policyNumber: 'Policy number',
    policyExpiry: 'Last day of the policy',
    certificate: 'Photo of the insurance certificate',
    certificateHint: 'The page that shows your name and the dates.',
  },
  review: {
    title: 'Check and send',
    intro: 'Make sure that both photos can be read, and that the numbers match them.',
    send: 'Send for review',
    sent: 'Your papers are sent.',
  },
  payout: {
    title: 'Where should we pay you?',
    intro: 'Your papers are sent. We send your payout 3 days after each trip is completed.',
    skip: 'Do this later',
  },
  papers: { current: 'Papers on file', submitted: 'New papers' },
  next: {
    boats: 'Your boats',
    boatsDetail: 'Add a boat or change a listing',
    payoutAccount: 'Bank details',
    payoutAccountReady: 'Where we send your payouts',
    payoutAccountMissing: 'Not added yet. Payouts wait until you add them.',
  },
} as const;

export const captainErrorWords = {
  policy_date_passed: 'This policy has already ended. Enter one that is current.',
  papers_changed: 'Newer papers have been sent since these were opened.',
  papers_already_reviewed: 'These papers have already been reviewed.',
} satisfies Record<keyof typeof captainErrors, string>;
