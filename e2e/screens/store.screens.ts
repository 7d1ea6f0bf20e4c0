import { closeDispute } from '@eight-bells/server/disputes/closeDispute';
import { refundOrder } from '@eight-bells/server/store/orderStatus';
import { givenPerson } from '../../dev/given/accounts';
import { loadFamilies } from '../../dev/sample/accounts';
import { loadStore } from '../../dev/sample/store';
import { TEST_CARDS } from '../../dev/standIns/gateway/testNumbers';
import { getPayButton, payWithCard } from '../support/checkout';
import { test } from '../support/fixtures';
import { clickButton, fillFields } from '../support/forms';
import { goOffline } from '../support/network';
import { sampleLogin } from '../support/sampleLogin';
import { fillStoreCheckout } from '../support/store';
import { capture, captureWithText } from './capture';

// These screens need only the store's part of the sample data.
test.use({ sample: false });

async function seedSampleStore(world) {
  await loadFamilies(world.ctx);
  await loadStore(world.ctx);
  return sampleLogin(world, 'family');
}

test('from the catalog to the confirmation', async ({ world, openApp }) => {
  const page = await openApp({ as: await seedSampleStore(world), path: '/store' });
  await captureWithText(page, 'store-catalog', 'Rock salt urn');
  await page.getByRole('tab', { name: 'Flowers' }).click();
  await captureWithText(page, 'store-catalog-flowers', 'Sold out');
  await page.getByRole('tab', { name: 'Keepsakes' }).click();
  await clickButton(page, /^Chart frame/);
  await clickButton(page, 'Add to cart');
  await clickButton(page, /^More: Chart frame/);
  await capture(page, 'store-cart');

  await clickButton(page, 'Keep looking');
  await page.getByRole('tab', { name: 'Urns' }).click();
  await clickButton(page, /^Sand urn/);
  await captureWithText(page, 'store-product', 'Open Guides');

  await fillStoreCheckout(page, TEST_CARDS.declined);
  await page.getByRole('heading', { name: 'Your order' }).scrollIntoViewIfNeeded();
  await capture(page, 'store-checkout');
  await getPayButton(page).click();
  await captureWithText(page, 'store-checkout-declined', 'Your bank declined');

  await world.ctx.db
    .updateTable('products')
    .set({ priceCents: 23_900 })
    .where('name', '=', 'Sand urn')
    .execute();
  await payWithCard(page);
  await captureWithText(page, 'store-checkout-changed', 'Update my cart');
  await clickButton(page, 'Update my cart');
  await getPayButton(page).click();
  await captureWithText(page, 'store-confirmation', 'Ordered on');
});

test('orders and a reported problem', async ({ world, openApp }) => {
  const user = await seedSampleStore(world);
  const page = await openApp({ as: user, path: '/orders' });
  await captureWithText(page, 'store-orders', 'Delivered');
  await clickButton(page, /Shipped/);
  await captureWithText(page, 'store-order', 'Copy tracking number');

  await clickButton(page, 'Report a problem');
  await fillFields(page, {
    'What happened?': 'The tracking number has not moved, and the trip is on Saturday.',
  });
  await capture(page, 'disputes-report');
  await clickButton(page, 'Send report');
  await page.getByText('Support has your report').scrollIntoViewIfNeeded();
  await capture(page, 'disputes-open');

  const dispute = await world.ctx.db
    .selectFrom('disputes')
    .selectAll()
    .where('reporterId', '=', user.id)
    .executeTakeFirstOrThrow();
  const refundCents = await refundOrder(world.ctx, dispute.orderId, 2000);
  await closeDispute(world.ctx, dispute.id, {
    resolution: 'refunded',
    refundCents,
    note: 'We are sorry. The carrier will deliver it tomorrow.',
  });
  await page.getByRole('button', { name: 'Report a problem' }).scrollIntoViewIfNeeded();
  await capture(page, 'disputes-closed');
});

test('empty and offline states', async ({ world, openApp }) => {
  const page = await openApp({ as: await givenPerson(world.ctx), path: '/orders' });
  await captureWithText(page, 'store-orders-empty', 'No orders yet');
  await clickButton(page, 'Go to the store');
  await captureWithText(page, 'store-catalog-empty', 'Nothing here yet');
  await clickButton(page, 'Cart');
  await captureWithText(page, 'store-cart-empty', 'Your cart is empty');
  await clickButton(page, 'Go to the store');
  await goOffline(page);
  await page.getByRole('tab', { name: 'Urns' }).click();
  await captureWithText(page, 'store-catalog-offline', 'This is not saved on your device yet');
});
