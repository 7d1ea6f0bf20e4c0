import { payoutRoutes } from '@eight-bells/contract/payouts/routes';
import { screen } from '@testing-library/react-native';
import { describePayout } from '../../src/features/payouts/describePayout';
import { page } from '../support/fakeServer';
import { CAPTAIN } from '../support/people';
import { renderApp } from '../support/renderApp';

const RELEASE_TIME = '2031-10-10T23:00:00-07:00';

const PAYOUT = {
  id: 'payout-1',
  amountCents: 81_000,
  feeCents: 9000,
  status: 'pending',
  hold: null,
  releaseAt: null,
  sentAt: null,
  paidAt: null,
  lastFour: null,
  booking: {
    id: 'booking-1',
    status: 'confirmed',
    date: '2031-10-07',
    boatName: 'Evening Star',
    familyName: 'Ruth Alder',
    fareCents: 90_000,
    refundCents: 0,
  },
};

const ACCOUNT = {
  holderName: 'Reyes Charters',
  lastFour: '6789',
  address: { line1: '1 Harbor Drive', line2: '', city: 'San Diego', state: 'CA', zip: '92101' },
};

const renderAsCaptain = (link) =>
  renderApp({
    signedInAs: CAPTAIN,
    link,
    replies: [
      [payoutRoutes.listPayouts, page([PAYOUT])],
      [
        payoutRoutes.readSummary,
        { balanceCents: 40_500, expectedCents: 0, failedCount: 0, account: ACCOUNT },
      ],
    ],
  });

test.each([
  ['Booked', { hold: 'noAccount' }],
  ['Scheduled', { releaseAt: RELEASE_TIME }],
  ['On hold', { releaseAt: RELEASE_TIME, hold: 'disputed' }],
  ['On its way', { sentAt: RELEASE_TIME }],
  ['Failed', { sentAt: RELEASE_TIME, status: 'failed' }],
  ['Paid', { sentAt: RELEASE_TIME, paidAt: RELEASE_TIME, status: 'paid' }],
])('the label is %j for a payout with %j', (expectedLabel, overrides) => {
  expect(describePayout({ ...PAYOUT, ...overrides }).label).toBe(expectedLabel);
});

test("the Payouts tab shows the balance and each payout's fare, fee and net", async () => {
  await renderAsCaptain('/payouts');
  for (const amount of ['$405', '$900', '−$90', '$810']) expect(screen.getByText(amount)).toBeOnTheScreen();
});

test('the bank details form is prefilled with the saved name and address', async () => {
  await renderAsCaptain('/payouts/account');
  expect(screen.getByLabelText('Name on the account')).toHaveDisplayValue('Reyes Charters');
  expect(screen.getByLabelText('Street address')).toHaveDisplayValue('1 Harbor Drive');
});
