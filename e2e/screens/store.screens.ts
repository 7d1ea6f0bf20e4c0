import { closeDispute } from '@eight-bells/server/disputes/closeDispute';
import { refundOrder } from '@eight-bells/server/store/orderStatus';
import { givenPerson } from '../../dev/given/accounts';
import { loadFamilies } from '../../dev/sample/accounts';
import { loadStore } from '../../dev/sample/store';
import { TEST_CARDS } from '../../dev/standIns/gateway/testNumbers';
import { getPayButton, payWithCard } from '../support/checkout';
import { expect, test } from '../support/fixtures';
import { clickButton, fillFields } from '../support/forms';
import { goOffline } from '../support/network';
import { sampleLogin } from '../support/sampleLogin';
import { fillStoreCheckout } from '../support/store';
import { capture } from './capture';

// These screens need only the store's part of the sample data.
test.use({ sample: false });

async function seedSampleStore(world) {
  await loadFamilies(world.ctx);
  await loadStore(world.ctx);
  return sampleLogin(world, 'family');
}

async function captureWithText(page, text, name) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await capture(page, name);
}

test('from the catalog to the confirmation', async ({ world, openApp }) => {
  const page = await openApp({ as: await seedSampleStore(world), path: '/store' });
  await captureWithText(page, 'Rock salt urn', 'store-catalog');
  await page.getByRole('tab', { name: 'Flowers' }).click();
  await captureWithText(page, 'Sold out', 'store-catalog-flowers');
  await page.getByRole('tab', { name: 'Keepsakes' }).click();
  await clickButton(page, /^Chart frame/);
  await clickButton(page, 'Add to cart');
  await clickButton(page, /^More: Chart frame/);
  await capture(page, 'store-cart');

  await clickButton(page, 'Keep looking');
  await page.getByRole('tab', { name: 'Urns' }).click();
  await clickButton(page, /^Sand urn/);
  await captureWithText(page, 'Open Guides', 'store-product');

  await fillStoreCheckout(page, TEST_CARDS.declined);
  await page.getByRole('heading', { name: 'Your order' }).scrollIntoViewIfNeeded();
  await capture(page, 'store-checkout');
  await getPayButton(page).click();
  await captureWithText(page, 'Your bank declined', 'store-checkout-declined');

  await world.ctx.db
    .updateTable('products')
    .set({ priceCents: 23_900 })
    .where('name', '=', 'Sand urn')
    .execute();
  await payWithCard(page);
  await captureWithText(page, 'Update my cart', 'store-checkout-changed');
  await clickButton(page, 'Update my cart');
  await getPayButton(page).click();
  await captureWithText(page, 'Ordered on', 'store-confirmation');
});

test('orders and a reported problem', async ({ world, openApp }) => {
  const user = await seedSampleStore(world);
  const page = await openApp({ as: user, path: '/orders' });
  await captureWithText(page, 'Delivered', 'store-orders');
  await clickButton(page, /Shipped/);
  await captureWithText(page, 'Copy tracking number', 'store-order');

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
  await captureWithText(page, 'No orders yet', 'store-orders-empty');
  await clickButton(page, 'Go to the store');
  await captureWithText(page, 'Nothing here yet', 'store-catalog-empty');
  await clickButton(page, 'Cart');
  await captureWithText(page, 'Your cart is empty', 'store-cart-empty');
  await clickButton(page, 'Go to the store');
  await goOffline(page);
  await page.getByRole('tab', { name: 'Urns' }).click();
  await captureWithText(page, 'This is not saved on your device yet', 'store-catalog-offline');
});
