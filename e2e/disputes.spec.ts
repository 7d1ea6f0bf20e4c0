import { consoleRoutes } from '@eight-bells/contract/console/routes';
import { closeDispute } from '@eight-bells/server/disputes/closeDispute';
import { seedOperator } from '../dev/given/console';
import { seedBooking } from '../dev/given/payments';
import { seedRequest } from '../dev/given/planning';
import { seedOrder } from '../dev/given/store';
import { expect, test } from './support/fixtures';
import { clickButton, clickButtonContaining, fillFields } from './support/forms';

async function submitReport(page, description) {
  await fillFields(page, { 'What happened?': description });
  await clickButton(page, 'Send report');
  await expect(page.getByText('Your report has been sent')).toBeVisible();
}

async function reportProblem(page, description) {
  await clickButton(page, 'Report a problem');
  await submitReport(page, description);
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

test("a reported conversation reaches the operator's queue", async ({ world, openApp }) => {
  const { family, conversationId } = await seedRequest(world.ctx);
  const page = await openApp({ as: family, path: `/conversations/${conversationId}` });
  await clickButton(page, 'Report or block');
  await clickButtonContaining(page, 'Report this conversation');
  await submitReport(page, 'The captain asked for cash.');

  const operator = await seedOperator(world.ctx);
  const { items } = await world.call(operator, consoleRoutes.listDisputes, { query: { view: 'waiting' } });
  expect(items).toMatchObject([{ subject: 'conversation', description: 'The captain asked for cash.' }]);
});
