import { refundBooking } from '@eight-bells/server/bookings/cancelBooking';
import { addOperator } from '@eight-bells/server/console/operators';
import { startOperatorSession } from '@eight-bells/server/console/operatorSessions';
import { type Context, transact } from '@eight-bells/server/core/context';
import { openOfferPayment } from '@eight-bells/server/payments/offerPurchase';
import { chargePayment, syncPayment } from '@eight-bells/server/payments/syncPayment';
import { releaseDuePayouts } from '@eight-bells/server/payouts/releasePayout';
import { hoursEarlier } from '../sample/earlier';
import type { StandIns } from '../server/standIns';
import { TEST_BANK } from '../standIns/gateway/testNumbers';
import { finishJobs } from '../world/jobQueue';
import { unusedEmail } from './accounts';
import { buildCard, seedBooking } from './payments';
import { seedCompletedBooking, seedPayoutAccount } from './payouts';
import { type OfferOptions, seedOffer } from './planning';

type Gateway = StandIns['gateway'];

/** Creates an operator with a session. */
export async function seedOperator(ctx: Context) {
  const credentials = { email: unusedEmail(), password: 'a long calm harbor' };
  const id = await addOperator(ctx, credentials);
  return { ...credentials, id, token: await startOperatorSession(ctx, id) };
}

/** Creates an offer whose payment the gateway has been processing for 2 hours. */
export async function seedUnknownPayment(ctx: Context, gateway: Gateway, options?: OfferOptions) {
  const pastContext = hoursEarlier(ctx, 2);
  const offer = await seedOffer(pastContext, options);
  const paymentId = await transact(pastContext, (tx) => openOfferPayment(tx, offer.id, offer.family.id));
  gateway.injectFault('createCharge', { overrides: { status: 'processing' } });
  await chargePayment(pastContext, paymentId, buildCard());
  await syncPayment(ctx, paymentId);
  return { ...offer, paymentId };
}

/** Creates a booking with a $150 refund that the gateway answers with `options.status`, by default a failure. */
export async function seedOwedRefund(
  ctx: Context,
  gateway: Gateway,
  options?: OfferOptions & { status?: string },
) {
  const booking = await seedBooking(ctx, options);
  // A queued refund would consume the fault.
  await finishJobs(ctx);
  gateway.injectFault('createRefund', { overrides: { status: options?.status ?? 'failed' } });
  await refundBooking(ctx, booking.id, { amountCents: 15_000, reason: 'Fewer guests' });
  await finishJobs(ctx);
  return booking;
}

/** Creates a completed booking whose payout went to a closed bank account. */
export async function seedFailedPayout(ctx: Context, options?: OfferOptions) {
  const booking = await seedCompletedBooking(ctx, options);
  await seedPayoutAccount(ctx, booking.captain.id, { accountNumber: TEST_BANK.closedAccountNumber });
  await releaseDuePayouts(ctx);
  await finishJobs(ctx);
  return booking;
}
