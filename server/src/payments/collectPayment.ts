import type { Card } from '@eight-bells/contract/payments/card';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context, Viewer } from '../core/context';
import { createOnce, IDEMPOTENCY_HEADER } from '../core/once';
import { refuse } from '../core/refusal';
import { type RateLimit, throttle } from '../core/throttle';
import { selectPayment } from './paymentRow';
import { requireGateway } from './requireGateway';
import { chargePayment } from './syncPayment';
import type { Payment } from './tables';
import { waitWithTimeout } from './waitWithTimeout';

/** Measured from the start of the request. It leaves a margin under the API's 10-second limit for a payment. */
const RESPONSE_TIMEOUT_MS = 8000;

const CARD_ATTEMPTS_PER_USER: RateLimit = { name: 'card-attempts', tries: 30, minutes: 60 };
// Accounts are free to create, so card testing is also limited by IP address. Many users can share one.
const CARD_ATTEMPTS_PER_ADDRESS: RateLimit = { name: 'card-attempts-ip', tries: 600, minutes: 60 };

interface PaymentCall {
  request: FastifyRequest;
  reply: FastifyReply;
  viewer: Viewer;
  body: { card: Card };
}

/** A client that never saw its payment fail retries with the same key. That retry must start a new attempt. */
async function releaseKeyOfFailedPayment(ctx: Context, { request, viewer }: PaymentCall): Promise<void> {
  const key = request.headers[IDEMPOTENCY_HEADER];
  if (typeof key !== 'string') return;
  await ctx.db
    .deleteFrom('idempotencyKeys')
    .using('payments')
    .whereRef('payments.id', '=', 'idempotencyKeys.recordId')
    .where('idempotencyKeys.userId', '=', viewer.userId)
    .where('idempotencyKeys.key', '=', key)
    .where('payments.status', 'in', ['failed', 'returned'])
    .execute();
}

/**
 * Handles a route that takes a card. `openPayment` runs in a transaction: it validates and holds the purchase,
 * and returns the id from `createPayment` or that of an existing attempt. Returns the payment once it is paid
 * and fulfilled. Otherwise throws a `Refusal`: the failure, `payment_returned`, or `payment_checking` (202).
 */
export async function collectPayment(
  ctx: Context,
  call: PaymentCall,
  openPayment: (tx: Context) => Promise<string>,
): Promise<Payment> {
  requireGateway(ctx);
  await throttle(ctx, CARD_ATTEMPTS_PER_USER, call.viewer.userId);
  await throttle(ctx, CARD_ATTEMPTS_PER_ADDRESS, call.request.ip);
  await releaseKeyOfFailedPayment(ctx, call);

  const paymentId = await createOnce(ctx, call, openPayment);
  const timeoutMs = Math.max(0, RESPONSE_TIMEOUT_MS - call.reply.elapsedTime);
  await waitWithTimeout(ctx, chargePayment(ctx, paymentId, call.body.card), timeoutMs);

  const payment = await selectPayment(ctx, paymentId).executeTakeFirstOrThrow();
  if (payment.status === 'open') refuse('payment_checking');
  if (payment.status === 'returned') refuse('payment_returned');
  if (payment.failure) refuse(payment.failure);
  return payment;
}
