import { cancelBooking } from '@eight-bells/server/bookings/cancelBooking';
import { givenPerson } from '../../dev/given/accounts';
import { givenBoat } from '../../dev/given/captains';
import { seedBooking } from '../../dev/given/payments';
import { seedCompletedBooking, seedPayoutAccount } from '../../dev/given/payouts';
import { TEST_BANK } from '../../dev/standIns/gateway/testNumbers';
import { expect, test } from '../support/fixtures';
import { capture } from './capture';

test('payouts of a new captain, and the bank details form', async ({ world, openApp }) => {
  const { captain } = await givenBoat(world.ctx);
  const page = await openApp({ as: captain, path: '/payouts' });
  await expect(page.getByText('No upcoming payouts')).toBeVisible();
  await capture(page, 'payouts-empty');

  await page.getByRole('button', { name: 'Add bank details' }).click();
  await expect(page.getByRole('textbox', { name: 'Routing number' })).toBeVisible();
  await capture(page, 'payout-account');
});

test('upcoming, past and failed payouts', async ({ world, openApp }) => {
  const { ctx } = world;
  const boat = await givenBoat(ctx);
  const family = await givenPerson(ctx, { name: 'Maria-Guadalupe Featherstonehaugh-Kealoha' });
  await seedPayoutAccount(ctx, boat.captain.id);
  await seedCompletedBooking(ctx, { boat, daysAgo: 20, amountCents: 612_550 });
  await seedCompletedBooking(ctx, { boat, daysAgo: 1 });
  const canceledBooking = await seedBooking(ctx, { boat, family, daysAhead: 4 });
  await cancelBooking(ctx, canceledBooking.id, { actor: 'family' });
  await seedBooking(ctx, { boat, amountCents: 125_000 });
  await world.runSweeps();
  const page = await openApp({ as: boat.captain, path: '/payouts' });
  await expect(page.getByText('Plus $1,125 from upcoming trips')).toBeVisible();
  await capture(page, 'payouts-upcoming');

  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(page.getByText(/^Paid on/)).toBeVisible();
  await capture(page, 'payouts-past');

  await seedPayoutAccount(ctx, boat.captain.id, { accountNumber: TEST_BANK.closedAccountNumber });
  await seedCompletedBooking(ctx, { boat, daysAgo: 8 });
  await world.runSweeps();
  await page.getByRole('tab', { name: 'Upcoming' }).click();
  await expect(page.getByText('A payout did not reach your bank')).toBeVisible();
  await capture(page, 'payouts-failed');
});
