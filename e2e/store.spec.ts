import { shipOrder } from '@eight-bells/server/store/orderStatus';
import { givenPerson } from '../dev/given/accounts';
import { editProduct, seedOrder, seedProduct } from '../dev/given/store';
import { TEST_CARDS } from '../dev/standIns/gateway/testNumbers';
import { getPayButton, payWithCard } from './support/checkout';
import { expect, test as base } from './support/fixtures';
import { clickButton, fillFields } from './support/forms';
import { getVisibleText } from './support/locators';
import { goOffline } from './support/network';
import { fillStoreCheckout } from './support/store';

const PASSWORD = 'a long calm harbor';

const test = base.extend({
  urn: async ({ world }, use) =>
    use(await seedProduct(world.ctx, { name: 'Sand urn', priceCents: 21_900, stockCount: 1 })),
  buyer: async ({ world }, use) => use(await givenPerson(world.ctx, { password: PASSWORD })),
  // The buyer's device, on the urn's screen.
  page: async ({ openApp, buyer, urn }, use) =>
    use(await openApp({ as: buyer, path: `/products/${urn.id}` })),
});

async function signIn(page, { email }) {
  await fillFields(page, { Email: email, Password: PASSWORD });
  await clickButton(page, 'Sign in');
}

test('acceptance check 12: checking out a cart with one urn shows a paid order in Orders', async ({
  world,
  page,
}) => {
  await fillStoreCheckout(page);
  await clickButton(page, 'Confirm and pay $219');
  await expect(page.getByText('Thank you. Your order is paid.')).toBeVisible();

  await clickButton(page, 'See my orders');
  await expect(page.getByRole('button', { name: /Order 1001.*Paid.*Sand urn/ })).toBeVisible();
  expect(world.gateway.listCharges()).toMatchObject([{ amountCents: 21_900 }]);
});

test('the urn sells out while checkout is open: no charge, and the reason', async ({ world, page, urn }) => {
  await fillStoreCheckout(page);
  const otherOrder = await seedOrder(world.ctx, { items: [{ productId: urn.id, qty: 1 }] });
  await getPayButton(page).click();

  await expect(page.getByRole('alert')).toContainText(/Nothing was charged.*Sand urn has sold out/);
  await clickButton(page, 'Update my cart');
  await expect(getVisibleText(page, 'Your cart is empty')).toBeVisible();
  expect(world.gateway.listCharges()).toMatchObject([{ id: otherOrder.paymentId }]);
});

test('the price changes while checkout is open: no charge until the buyer accepts it', async ({
  world,
  page,
  urn,
}) => {
  await fillStoreCheckout(page);
  await editProduct(world.ctx, urn, { priceCents: 23_900 });
  await clickButton(page, 'Confirm and pay $219');

  await expect(page.getByRole('alert')).toContainText('Sand urn is now $239. It was $219.');
  expect(world.gateway.listCharges()).toEqual([]);

  await clickButton(page, 'Update my cart');
  await clickButton(page, 'Confirm and pay $239');
  await expect(page.getByText('Thank you. Your order is paid.')).toBeVisible();
  expect(world.gateway.listCharges()).toMatchObject([{ amountCents: 23_900 }]);
});

test('a declined card keeps the address for a second attempt', async ({ page }) => {
  await fillStoreCheckout(page, TEST_CARDS.declined);
  await getPayButton(page).click();
  await expect(page.getByRole('alert')).toContainText('Your bank declined this card');

  await payWithCard(page);
  await expect(getVisibleText(page, /418 Alder Street\s+San Diego, CA 92103/)).toBeVisible();
});

test('a payment confirmed after a restart empties the cart without a second charge', async ({
  world,
  page,
  appUrl,
}) => {
  world.gateway.injectFault('createCharge', { overrides: { status: 'processing' } });
  await fillStoreCheckout(page);
  await getPayButton(page).click();
  await expect(page.getByText('Checking with your bank')).toBeVisible();

  await page.goto(`${appUrl}/cart`);
  world.gateway.setStatus(world.gateway.ledger.listEntries('payment')[0].id, 'succeeded');
  await clickButton(page, 'See my payment');
  await expect(page.getByText('Thank you. Your order is paid.')).toBeVisible();

  await page.goto(`${appUrl}/cart`);
  await expect(page.getByText('Your cart is empty')).toBeVisible();
  expect(world.gateway.listCharges()).toHaveLength(1);
});

test('the cart survives an offline restart', async ({ page }) => {
  await clickButton(page, 'Add to cart');
  await expect(page).toHaveURL(/\/cart$/);
  await goOffline(page);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Remove Sand urn' })).toBeVisible();
});

test('one person fills a cart and signs out; another signs in to an empty cart', async ({ world, page }) => {
  await clickButton(page, 'Add to cart');
  await clickButton(page, 'Keep looking');
  await expect(page.getByRole('button', { name: 'Cart, 1' })).toBeVisible();
  await clickButton(page, 'Profile');
  await clickButton(page, 'Sign out');

  await clickButton(page, 'Sign in');
  await signIn(page, await givenPerson(world.ctx, { password: PASSWORD }));
  await page.getByRole('tab', { name: 'Store' }).click();
  await clickButton(page, 'Cart');
  await expect(page.getByText('Your cart is empty')).toBeVisible();
});

test("a visitor's cart is kept through sign-in at checkout", async ({ openApp, buyer, urn }) => {
  const page = await openApp({ path: `/products/${urn.id}` });
  await clickButton(page, 'Add to cart');
  await clickButton(page, 'Check out');
  await signIn(page, buyer);
  await expect(getPayButton(page)).toHaveText('Confirm and pay $219');
});

test('the category filter hides other categories', async ({ world, openApp, urn }) => {
  await seedProduct(world.ctx, { category: 'flowers', name: 'Sea wreath' });
  const page = await openApp({ path: '/store' });
  await expect(page.getByText(urn.name)).toBeVisible();
  await page.getByRole('tab', { name: 'Flowers' }).click();
  await expect(page.getByRole('button', { name: /\$219/ })).toHaveText([/Sea wreath/]);
});

test("an urn's screen links to Guides", async ({ page }) => {
  await clickButton(page, 'Open Guides');
  await expect(page.getByRole('tab', { name: 'Guides', selected: true })).toBeVisible();
});

test('Orders shows the tracking number without a reload', async ({ world, openApp }) => {
  const order = await seedOrder(world.ctx);
  const page = await openApp({ as: order.buyer, path: '/orders' });
  await expect(page.getByText('Paid', { exact: true })).toBeVisible();
  await shipOrder(world.ctx, order.id, { carrier: 'UPS', trackingNumber: '1Z999AA10123456784' });
  await expect(page.getByRole('button', { name: /Shipped.*UPS: 1Z999AA10123456784/ })).toBeVisible();
});
