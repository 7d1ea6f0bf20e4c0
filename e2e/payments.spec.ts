import { formatPhone } from '@eight-bells/contract/input/contact';
import { seedBooking } from '../dev/given/payments';
import { seedOffer, seedRequest } from '../dev/given/planning';
import { TEST_CARDS } from '../dev/standIns/gateway/testNumbers';
import { fillCard, getPayButton, payWithCard } from './support/checkout';
import { expect, test } from './support/fixtures';
import { waitForText } from './support/locators';
import { goOffline, goOnline } from './support/network';

const openCheckout = (openApp, offer) => openApp({ as: offer.family, path: `/checkout/${offer.id}` });

test("acceptance 6: paying for an offer confirms the booking and shows the captain's phone, meeting point and checklist", async ({
  world,
  openApp,
}) => {
  const offer = await seedOffer(world.ctx);
  const page = await openApp({ as: offer.family, path: `/conversations/${offer.conversationId}` });
  await page.getByRole('button', { name: /^Accept/ }).click();
  await payWithCard(page);

  await expect(page).toHaveURL(/\/bookings\//);
  for (const text of [
    'Confirmed',
    formatPhone(offer.captain.phone),
    '2071 Shelter Island Drive',
    'What to bring',
  ]) {
    await waitForText(page, text);
  }
  await page.getByRole('button', { name: 'See the whole checklist' }).click();
  await expect(page.getByRole('checkbox', { name: /A warm layer/ })).toBeVisible();
  expect(world.gateway.listCharges()).toMatchObject([{ amountCents: 90_000 }]);
});

test('a declined card shows its reason, and changing only the number then books', async ({
  world,
  openApp,
}) => {
  const page = await openCheckout(openApp, await seedOffer(world.ctx));
  await payWithCard(page, TEST_CARDS.insufficientFunds);
  await expect(page.getByText('it does not cover the amount')).toBeInViewport();

  await page.getByRole('textbox', { name: 'Card number' }).fill(TEST_CARDS.approved);
  await getPayButton(page).click();
  await expect(page).toHaveURL(/\/bookings\//);
  expect(world.gateway.listCharges()).toHaveLength(1);
});

test('an offer replaced while checkout is open shows the reason and cannot be paid', async ({
  world,
  openApp,
}) => {
  const request = await seedRequest(world.ctx);
  const page = await openCheckout(openApp, await seedOffer(world.ctx, { request }));
  await fillCard(page);
  await seedOffer(world.ctx, { request, amountCents: 95_000 });

  await expect(page.getByText('This offer was replaced.')).toBeVisible();
  await expect(getPayButton(page)).toBeHidden();
});

test('losing the network just before Confirm charges nothing and stores no card', async ({
  world,
  openApp,
}) => {
  const page = await openCheckout(openApp, await seedOffer(world.ctx));
  await fillCard(page);
  // The request fails before the app has detected that it is offline.
  await page.route('**/accept', (route) => route.abort('internetdisconnected'), { times: 1 });
  await getPayButton(page).click();
  await expect(page.getByText('We could not confirm your payment')).toBeVisible();
  await goOffline(page);
  await expect(getPayButton(page)).toBeDisabled();

  const progressResponse = page.waitForResponse('**/payments/progress*');
  await goOnline(page);
  await progressResponse;
  await expect(getPayButton(page)).toBeEnabled();
  expect(world.gateway.ledger.listEntries('payment')).toEqual([]);
  const storedText = await page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]));
  expect(storedText).toContain('/accept');
  expect(storedText).not.toMatch(/4242 ?4242/);
});

test('the checking state survives a restart and opens the booking when the charge succeeds', async ({
  world,
  openApp,
}) => {
  const page = await openCheckout(openApp, await seedOffer(world.ctx));
  world.gateway.injectFault('createCharge', { overrides: { status: 'processing' } });
  await payWithCard(page);
  await expect(page.getByText('Checking with your bank')).toBeInViewport();

  await page.reload();
  await expect(page.getByText('Checking with your bank')).toBeVisible();
  await expect(getPayButton(page)).toBeHidden();
  world.gateway.setStatus(world.gateway.ledger.listEntries('payment')[0].id, 'succeeded');
  await expect(page).toHaveURL(/\/bookings\//);
});

test('checkout warns a family that already has an upcoming booking', async ({ world, openApp }) => {
  const { family } = await seedBooking(world.ctx);
  const page = await openCheckout(openApp, await seedOffer(world.ctx, { family }));
  await expect(page.getByText('You already have a booking')).toBeVisible();
});
