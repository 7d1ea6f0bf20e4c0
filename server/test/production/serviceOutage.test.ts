import { beforeAll, describe, expect, test, vi } from 'vitest';
import { givenPerson } from '../../../dev/given/accounts';
import { givenCaptain } from '../../../dev/given/captains';
import { seedBooking } from '../../../dev/given/payments';
import { alertUser } from '../../src/alerts/alertUser';
import { cancelBooking } from '../../src/bookings/cancelBooking';
import { createPaymentHelpers } from '../payments/support';
import { worldForFile } from '../worldForFile';
import { seedOffers, startCheckouts } from './load';
import { listJobs, openSeedContext, OUTAGE_MODES, startServiceProxy, WAIT_OPTIONS } from './support';

const ALERT = { subject: 'Queued during the outage', paragraphs: ['Hello.'], path: '/bookings' };

const world = await worldForFile();
const ctx = await openSeedContext(world);
const { listCharges } = createPaymentHelpers({ ...world, ctx });
const gatewayProxy = await startServiceProxy(world.settings.GATEWAY_URL);
const mailProxy = await startServiceProxy(world.settings.SMTP_URL);
const server = await world.startProcess({ GATEWAY_URL: gatewayProxy.url, SMTP_URL: mailProxy.url });

/** Cuts off both services while checkouts flow, after the gateway has taken a charge and before it responds. */
async function runOutage(mode) {
  const offers = await seedOffers(ctx);
  const recipient = await givenPerson(ctx);
  await vi.waitUntil(async () => (await listJobs(ctx, 'mail-alert')).length === 0, WAIT_OPTIONS);
  const chargeRequest = world.gateway.pauseRequest('createCharge', 'after');
  const checkouts = startCheckouts(world, [server], offers);
  await chargeRequest.paused;

  gatewayProxy.startOutage(mode);
  mailProxy.startOutage(mode);
  chargeRequest.resume();
  await alertUser(ctx, recipient.id, ALERT);
  await vi.waitUntil(
    async () => (await listJobs(ctx, 'mail-alert')).some((job) => job.attempts),
    WAIT_OPTIONS,
  );
  await vi.waitUntil(() => checkouts.errorCodes.includes('payment_checking'), WAIT_OPTIONS);
  await Promise.all([gatewayProxy.endOutage(), mailProxy.endOutage()]);

  await checkouts.bookings;
  return { offers, recipient, errorCodes: checkouts.errorCodes };
}

describe.each(OUTAGE_MODES)('with a %s gateway and mail outage under load', (mode) => {
  let outage;
  beforeAll(async () => void (outage = await runOutage(mode)));

  test('checkouts fail only with retryable errors', () => {
    const retryableCodes = ['payments_unavailable', 'payment_checking'];
    expect(outage.errorCodes.filter((code) => !retryableCodes.includes(code))).toEqual([]);
  });

  test('each offer is charged once', async () => {
    for (const offer of outage.offers) {
      expect(await listCharges(offer)).toMatchObject([{ amountCents: 90_000, refundedCents: 0 }]);
    }
  });

  test('each family receives one confirmation', async () => {
    for (const { family } of outage.offers) {
      const listConfirmations = () => world.mailbox.sentTo(family.email).filter(({ calendar }) => calendar);
      await expect.poll(listConfirmations, WAIT_OPTIONS).toHaveLength(1);
    }
  });

  test('an email queued during the outage is delivered', async () => {
    const listEmails = () => world.mailbox.sentTo(outage.recipient.email);
    await expect.poll(listEmails, WAIT_OPTIONS).toMatchObject([{ subject: ALERT.subject }]);
  });
});

describe('with a backlog for a silent mail server', () => {
  beforeAll(async () => {
    mailProxy.startOutage('silent');
    const { id } = await givenPerson(ctx);
    for (let index = 0; index < 40; index++) await alertUser(ctx, id, ALERT);
  });

  test('an SMS is not delayed', async () => {
    const { id, phone } = await givenCaptain(ctx, { verification: 'pending' });
    await alertUser(ctx, id, { ...ALERT, sms: 'Hello.' });
    await expect.poll(() => world.mailbox.sentTo(phone), WAIT_OPTIONS).toHaveLength(1);
  });

  test('a refund is not delayed', async () => {
    const { id, paymentId } = await seedBooking(ctx);
    await cancelBooking(ctx, id, { actor: 'family' });
    await expect
      .poll(() => world.gateway.ledger.sumRefunds(paymentId, ['succeeded']), WAIT_OPTIONS)
      .toBe(90_000);
  });
});
