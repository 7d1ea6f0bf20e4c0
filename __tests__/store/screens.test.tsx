import { disputeRoutes } from '@eight-bells/contract/disputes/routes';
import { paymentRoutes } from '@eight-bells/contract/payments/routes';
import { storeRoutes } from '@eight-bells/contract/store/routes';
import { screen } from '@testing-library/react-native';
import { TEST_CARDS } from '../../dev/standIns/gateway/testNumbers';
import { NO_ANSWER, page, refusal } from '../support/fakeServer';
import { FAMILY } from '../support/people';
import { renderApp } from '../support/renderApp';
import { fillFields, pressControl } from '../support/userActions';

const URN = {
  id: '00000000-0000-4000-8000-0000000000a1',
  category: 'urn',
  name: 'Sand urn',
  description: 'Beach sand and a plant binder.',
  priceCents: 21_900,
  photos: ['/photos/1'],
  inStock: true,
  maxQty: 2,
};

const ORDER = {
  id: '00000000-0000-4000-8000-0000000000b1',
  number: 1001,
  items: [{ productId: URN.id, qty: 1, name: URN.name, priceCents: URN.priceCents, photoUrl: null }],
  shippingAddress: null,
  totalCents: URN.priceCents,
  status: 'shipped',
  refundCents: 0,
  refundOwedCents: 0,
  carrier: 'UPS',
  trackingNumber: '1Z999AA10123456784',
  createdAt: '2027-01-05T17:00:00Z',
  shippedAt: '2027-01-06T17:00:00Z',
  deliveredAt: null,
};

const renderStore = (link, options = {}) =>
  renderApp({
    ...options,
    signedInAs: FAMILY,
    link,
    replies: [
      [storeRoutes.listProducts, page([URN])],
      [storeRoutes.readProduct, URN],
      [storeRoutes.createOrder, ORDER],
      [storeRoutes.listOrders, page([ORDER])],
      [storeRoutes.readOrder, ORDER],
      [paymentRoutes.readProgress, { acceptsCards: true, attempt: null }],
      [disputeRoutes.list, page([])],
    ],
  });

async function renderCartWithUrn() {
  const app = await renderStore('/store');
  await pressControl(/Sand urn/);
  await pressControl('Add to cart');
  return app;
}

async function renderFilledCheckout() {
  const app = await renderCartWithUrn();
  await pressControl('Check out');
  await fillFields({
    'Street address': '418 Alder Street',
    City: 'San Diego',
    State: 'CA',
    'ZIP code': '92103',
    'Card number': TEST_CARDS.approved,
    Expiration: '3/44',
    'Security code': '123',
    'Name on card': FAMILY.name,
    'Billing ZIP code': '92103',
  });
  return app;
}

test('checkout submits the price that the cart showed', async () => {
  const app = await renderFilledCheckout();
  await pressControl('Confirm and pay $219');

  expect(screen.getByRole('heading', { name: 'Order confirmed' })).toBeTruthy();
  expect(app.server.callsTo(storeRoutes.createOrder)).toMatchObject([
    { body: { items: [{ productId: URN.id, qty: 1, priceCents: 21_900 }] } },
  ]);
});

describe('an edited retry of an order whose response was lost', () => {
  async function submitEditedRetry() {
    const app = await renderFilledCheckout();
    app.server.reply(storeRoutes.createOrder, NO_ANSWER);
    app.server.reply(paymentRoutes.readProgress, NO_ANSWER);
    await pressControl('Confirm and pay $219');
    await app.wait(15_000);
    app.server.reply(storeRoutes.createOrder, refusal('idempotency_key_reused'));
    await fillFields({ 'Street address': '419 Alder Street' });
    await pressControl('Confirm and pay $219');
    return app;
  }

  test('shows the first payment as being checked', async () => {
    await submitEditedRetry();
    expect(screen.getByText('Checking with your bank')).toBeTruthy();
  });

  test('shows the first order once its outcome can be read', async () => {
    const app = await submitEditedRetry();
    app.server.reply(paymentRoutes.readProgress, ({ query }) => ({
      acceptsCards: true,
      attempt: query.idempotencyKey
        ? { id: 'pay_1', status: 'paid', failure: null, purchaseId: ORDER.id }
        : null,
    }));
    await app.socket.receive('changed', { paths: ['/payments'] });
    expect(screen.getByRole('heading', { name: 'Order confirmed' })).toBeTruthy();
  });
});

test('the quantity stepper stops at the available stock', async () => {
  await renderCartWithUrn();
  await pressControl('More: Sand urn');
  expect(screen.getByRole('button', { name: 'More: Sand urn' })).toBeDisabled();
});

test('a saved cart reports stock that dropped below its quantity', async () => {
  const app = await renderCartWithUrn();
  await pressControl('More: Sand urn');
  app.server.reply(storeRoutes.listProducts, page([{ ...URN, maxQty: 1 }]));
  await app.restart({ link: '/cart' });
  expect(screen.getByText('We have only 1 left of Sand urn.')).toBeTruthy();
});

test.each([
  ['phone', `/orders/${ORDER.id}`],
  ['tablet', '/orders'],
])("a %s renders an order's details", async (window, link) => {
  await renderStore(link, { window });
  expect(await screen.findByText('UPS tracking number')).toBeTruthy();
});
