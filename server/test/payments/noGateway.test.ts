import { paymentRoutes } from '@eight-bells/contract/payments/routes';
import { payoutRoutes } from '@eight-bells/contract/payouts/routes';
import { expect, test } from 'vitest';
import { buildBankAccount } from '../../../dev/given/payouts';
import { seedOffer } from '../../../dev/given/planning';
import { worldForFile } from '../worldForFile';
import { createPaymentHelpers } from './support';

const world = await worldForFile({ settings: { GATEWAY_URL: undefined } });
const { acceptOffer, listPayments } = createPaymentHelpers(world);
const offer = await seedOffer(world.ctx);

test('without GATEWAY_URL, progress reports that cards are not accepted', async () => {
  const progress = await world.call(offer.family, paymentRoutes.readProgress, { query: {} });
  expect(progress).toEqual({ acceptsCards: false, attempt: null });
});

test('without GATEWAY_URL, checkout responds 503 and records no attempt', async () => {
  await expect(acceptOffer(offer)).rejects.toMatchObject({ status: 503, code: 'payments_unavailable' });
  expect(await listPayments(offer)).toEqual([]);
});

test('without GATEWAY_URL, saving bank details responds 503', async () => {
  const response = world.call(offer.captain, payoutRoutes.saveAccount, { body: buildBankAccount() });
  await expect(response).rejects.toMatchObject({ status: 503, code: 'payouts_unavailable' });
});
