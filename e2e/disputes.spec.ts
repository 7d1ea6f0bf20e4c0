import { closeDispute } from '@eight-bells/server/disputes/closeDispute';
import { seedBooking } from '../dev/given/payments';
import { seedOrder } from '../dev/given/store';
import { expect, test } from './support/fixtures';
import { clickButton, fillFields } from './support/forms';

async function reportProblem(page, description) {
  await clickButton(page, 'Report a problem');
  await fillFields(page, { 'What happened?': description });
  await clickButton(page, 'Send report');
  await expect(page.getByText('Your report has been sent')).toBeVisible();
}

test('an order shows the outcome of a reported problem without a reload', async ({ world, openApp }) => {
  const order = await seedOrder(world.ctx);
  const page = await openApp({ as: order.buyer, path: `/orders/${order.id}` });
  await reportProblem(page, 'The urn arrived cracked.');
  await expect(page.getByText('You wrote: The urn arrived cracked.')).toBeVisible();

  const { id } = await world.ctx.db.selectFrom('disputes').select('id').executeTakeFirstOrThrow();
  await closeDispute(world.ctx, id, { resolution: 'noted', note: 'A new urn ships today.' });
  await expect(page.getByText('A new urn ships today.')).toBeVisible();
});

test("a captain sees that a booking was reported, but not the family's description", async ({
  world,
  openApp,
}) => {
  const booking = await seedBooking(world.ctx);
  const path = `/bookings/${booking.id}`;
  await reportProblem(await openApp({ as: booking.family, path }), 'Nobody answers the phone.');

  const captainPage = await openApp({ as: booking.captain, path });
  await expect(captainPage.getByText('A problem was reported')).toBeVisible();
  await expect(captainPage.getByText('Nobody answers the phone.')).toHaveCount(0);
});
