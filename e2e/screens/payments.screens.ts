import { MINUTE_MS } from '@eight-bells/contract/core/time';
import { givenBoat, givenCaptain } from '../../dev/given/captains';
import { seedBooking } from '../../dev/given/payments';
import { seedOffer, seedRequest } from '../../dev/given/planning';
import { TEST_CARDS } from '../../dev/standIns/gateway/testNumbers';
import { getPayButton, payWithCard } from '../support/checkout';
import { expect, test } from '../support/fixtures';
import { goOffline, goOnline } from '../support/network';
import { capture } from './capture';

test('checkout through a decline, an outage and an unknown outcome', async ({ world, openApp }) => {
  const offer = await seedOffer(world.ctx);
  const page = await openApp({ as: offer.family, path: `/checkout/${offer.id}` });
  await expect(getPayButton(page)).toBeVisible();
  await capture(page, 'checkout');

  await payWithCard(page, TEST_CARDS.declined);
  await expect(page.getByText('Nothing was charged')).toBeVisible();
  await capture(page, 'checkout-declined');

  await goOffline(page);
  await expect(getPayButton(page)).toBeDisabled();
  await capture(page, 'checkout-offline');
  await goOnline(page);

  world.gateway.injectFault('createCharge', { overrides: { status: 'processing' } });
  await payWithCard(page);
  await expect(page.getByText('Checking with your bank')).toBeVisible();
  await capture(page, 'checkout-checking');

  world.clock.advance(30 * MINUTE_MS);
  await expect(page.getByText('Still checking with your bank')).toBeVisible();
  await capture(page, 'checkout-overdue');
});

test('checkout with long names, an existing booking, then a replaced offer', async ({ world, openApp }) => {
  const { family } = await seedBooking(world.ctx);
  const captain = await givenCaptain(world.ctx, { name: 'Maria-Guadalupe Featherstonehaugh-Kealoha' });
  const boat = await givenBoat(world.ctx, {
    captain,
    name: 'Our Lady of the Evening Star and Following Seas',
  });
  const request = await seedRequest(world.ctx, { family, boat });
  const offer = await seedOffer(world.ctx, { request, amountCents: 1_234_550 });
  const page = await openApp({ as: family, path: `/checkout/${offer.id}` });
  await expect(page.getByText('You already have a booking')).toBeVisible();
  await capture(page, 'checkout-second-booking');

  await seedOffer(world.ctx, { request });
  await expect(page.getByText('This offer was replaced.')).toBeVisible();
  await capture(page, 'checkout-replaced');
});

test.describe('without a gateway', () => {
  test.use({ worldOptions: { settings: { GATEWAY_URL: '' } } });

  test('checkout is unavailable', async ({ world, openApp }) => {
    const offer = await seedOffer(world.ctx);
    const page = await openApp({ as: offer.family, path: `/checkout/${offer.id}` });
    await expect(page.getByText('Payments are unavailable')).toBeVisible();
    await capture(page, 'checkout-unavailable');
  });
});
