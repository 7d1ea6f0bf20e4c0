import { givenPerson } from '../dev/given/accounts';
import { givenCaptain } from '../dev/given/captains';
import { seedOperator } from '../dev/given/console';
import { seedOffer } from '../dev/given/planning';
import { seedOrder, seedProduct, SHIPPING_ADDRESS } from '../dev/given/store';
import { TEST_BANK, TEST_CARDS } from '../dev/standIns/gateway/testNumbers';
import { readLatestCode } from '../dev/standIns/readLatestCode';
import { openDispute } from '../server/src/disputes/openDispute';
import {
  buildMarkupText,
  INJECTED_TAG,
  MEETING_LABELS,
  seedMarkupBooking,
} from '../server/test/guards/markupBooking';
import { payWithCard } from './support/checkout';
import { signIn, test } from './support/console';
import { expect } from './support/fixtures';
import { clickButton, fillFields } from './support/forms';
import { waitUntilSaved } from './support/savedData';

/** The browser stand-in for the keychain keeps the token under this key. Every other key is plain storage. */
const KEYCHAIN_KEY = 'token';

async function expectLiteralText(page, url, labels) {
  await page.goto(url);
  for (const label of labels) await expect(page.locator('body'), url).toContainText(buildMarkupText(label));
  await expect(page.locator(INJECTED_TAG)).toHaveCount(0);
}

async function seedMarkupOrder(ctx, buyer) {
  const product = await seedProduct(ctx, { name: buildMarkupText('product') });
  const shippingAddress = { ...SHIPPING_ADDRESS, line1: buildMarkupText('line1') };
  return seedOrder(ctx, { buyer, items: [{ productId: product.id, qty: 1 }], shippingAddress });
}

/** Records every later write, so that a value which is overwritten or removed is still found. */
async function recordStorageWrites(page) {
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    window.storageWrites = [];
    Storage.prototype.setItem = function (key, value) {
      window.storageWrites.push({ key, value });
      setItem.call(this, key, value);
    };
  });
}

async function listKeysContaining(page, text) {
  const writes = await page.evaluate(() => window.storageWrites);
  return [...new Set(writes.filter(({ key, value }) => (key + value).includes(text)).map(({ key }) => key))];
}

test("markup is literal text on the family's screens", async ({ world, openApp, appUrl }) => {
  const { id, family, boat, conversationId } = await seedMarkupBooking(world.ctx);
  const order = await seedMarkupOrder(world.ctx, family);
  const page = await openApp({ as: family });

  await expectLiteralText(page, `${appUrl}/find/boats/${boat.id}`, [
    'boat',
    'captain',
    'description',
    'departureName',
    'seating',
    'price',
  ]);
  await expectLiteralText(page, `${appUrl}/conversations/${conversationId}`, [
    'captain',
    'message',
    'weather',
  ]);
  await expectLiteralText(page, `${appUrl}/bookings/${id}`, ['boat', 'captain', 'backup', ...MEETING_LABELS]);
  await expectLiteralText(page, `${appUrl}/orders/${order.id}`, ['product', 'line1']);
});

test("markup is literal text on the captain's booking screen", async ({ world, openApp, appUrl }) => {
  const { id, captain } = await seedMarkupBooking(world.ctx);
  const page = await openApp({ as: captain });
  await expectLiteralText(page, `${appUrl}/bookings/${id}`, [
    'family',
    'inMemoryOf',
    'wishes',
    'mobilityNeeds',
  ]);
});

test('markup is literal text on the guest page', async ({ world, page }) => {
  const { guestUrl } = await seedMarkupBooking(world.ctx);
  const labels = [
    'family',
    'captain',
    'backup',
    'boat',
    'departureName',
    'inMemoryOf',
    'weather',
    'whatToBring',
  ];
  await expectLiteralText(page, guestUrl, [...labels, ...MEETING_LABELS]);
});

test('markup is literal text in the console', async ({ world, consolePage: page }) => {
  const { id: subjectId, family, captain } = await seedMarkupBooking(world.ctx);
  const order = await seedMarkupOrder(world.ctx, family);
  const description = buildMarkupText('dispute');
  const disputeId = await openDispute(world.ctx, family.id, { subject: 'booking', subjectId, description });
  await signIn(page, world, await seedOperator(world.ctx));

  const baseUrl = `${world.url}/console/#`;
  await expectLiteralText(page, `${baseUrl}/disputes/${disputeId}/show`, [
    'dispute',
    'family',
    'boat',
    'message',
    'inclusions',
  ]);
  await expectLiteralText(page, `${baseUrl}/orders/${order.id}/show`, ['product', 'line1']);
  await expectLiteralText(page, `${baseUrl}/captains/${captain.id}/show`, ['captain', 'boat']);
});

test('sign-in, password reset and checkout write no secret to plain storage', async ({ world, openApp }) => {
  const [wrongPassword, newPassword] = ['first test passphrase', 'second test passphrase'];
  const family = await givenPerson(world.ctx);
  const offer = await seedOffer(world.ctx, { family });
  const page = await openApp({ path: `/checkout/${offer.id}` });
  await recordStorageWrites(page);

  await fillFields(page, { Email: family.email, Password: wrongPassword });
  await clickButton(page, 'Sign in');
  await expect(page.getByText('That email and password do not match.')).toBeVisible();
  await page.getByRole('link', { name: 'Forgot your password?' }).click();
  await clickButton(page, 'Email me a code');
  await expect(page.getByText('Check your email')).toBeVisible();
  await world.finishJobs();
  const code = readLatestCode(world.mailbox, family.email);
  await fillFields(page, { Code: code, 'New password': newPassword });
  await clickButton(page, 'Save and sign in');
  await payWithCard(page, TEST_CARDS.approved);
  await page.waitForURL(/\/bookings\//);
  await waitUntilSaved(page, 'bookings');

  const token = await page.evaluate((key) => sessionStorage.getItem(key), KEYCHAIN_KEY);
  expect(await listKeysContaining(page, token)).toEqual([KEYCHAIN_KEY]);
  for (const secret of [wrongPassword, newPassword, code, TEST_CARDS.approved, '4242 4242']) {
    expect(await listKeysContaining(page, secret), secret).toEqual([]);
  }
});

test('saving bank details writes no bank number to plain storage', async ({ world, openApp }) => {
  const page = await openApp({ as: await givenCaptain(world.ctx), path: '/payouts' });
  await recordStorageWrites(page);
  await clickButton(page, 'Add bank details');
  await fillFields(page, {
    'Routing number': TEST_BANK.routingNumber,
    'Account number': TEST_BANK.accountNumber,
    'Account number again': TEST_BANK.accountNumber,
    'Street address': '1 Harbor Drive',
    City: 'San Diego',
    State: 'CA',
    'ZIP code': '92101',
  });
  await clickButton(page, 'Save bank details');
  await expect(page.getByText('Checking account ending in 6789')).toBeVisible();

  expect(await listKeysContaining(page, TEST_BANK.accountNumber)).toEqual([]);
  expect(await listKeysContaining(page, TEST_BANK.routingNumber)).toEqual([]);
});
