import { DAY_MS, HOUR_MS, MINUTE_MS, shiftDay } from '@eight-bells/contract/core/time';
import fc from 'fast-check';
import { seedOffer } from '../../../dev/given/planning';
import { buildErrorResponse } from '../../../dev/standIns/gateway/protocol';
import { cancelBooking, refundBooking } from '../../src/bookings/cancelBooking';
import { postWeather } from '../../src/bookings/postWeather';
import { acceptProposal, proposeDate } from '../../src/bookings/proposals';
import { loadBooking } from '../../src/bookings/readBooking';
import { retryPayout } from '../../src/payouts/releasePayout';
import { createPaymentHelpers } from './support';

const FINAL_STATUSES = {
  payment: { from: 'processing', success: 'succeeded' },
  refund: { from: 'pending', success: 'succeeded' },
  payout: { from: 'pending', success: 'success' },
};

/** Moves every undecided entry at the gateway to a final status. */
export function settleGatewayEntries({ gateway }, isSuccess) {
  for (const [kind, { from, success }] of Object.entries(FINAL_STATUSES)) {
    for (const entry of gateway.ledger.listEntries(kind)) {
      if (entry.status === from) gateway.setStatus(entry.id, isSuccess ? success : 'failed');
    }
  }
}

const selectItem = (items, index) => items[index % items.length];

/** Wraps a command that needs one of the scenario's bookings. It does nothing while there is none. */
const withBooking =
  (handler) =>
  async ({ world, boat }, args) => {
    const bookings = await world.ctx.db
      .selectFrom('bookings')
      .selectAll()
      .where('boatId', '=', boat.id)
      .orderBy('createdAt')
      .execute();
    if (bookings.length > 0) await handler(world.ctx, selectItem(bookings, args.index), args);
  };

export const COMMANDS = {
  async payNewOffer({ world, boat, family, offers }, { amountCents, days }) {
    const offer = await seedOffer(world.ctx, { boat, family, amountCents, daysAhead: days });
    offers.push(offer);
    await createPaymentHelpers(world).acceptOffer(offer);
  },
  async payAgain({ world, offers }, { index }) {
    if (offers.length > 0) await createPaymentHelpers(world).acceptOffer(selectItem(offers, index));
  },
  moveBooking: withBooking(async (ctx, { id, date }, { days }) => {
    await proposeDate(ctx, id, 'captain', { date: shiftDay(date, days - 4), localTime: '10:00', note: '' });
    const { proposal } = await loadBooking(ctx, id);
    await acceptProposal(ctx, id, 'family', proposal.id);
  }),
  postponeBooking: withBooking((ctx, { id }) => postWeather(ctx, id, { status: 'postponed', note: '' })),
  cancelBooking: withBooking((ctx, { id }, { actor }) => cancelBooking(ctx, id, { actor })),
  refundThird: withBooking((ctx, { id, amountCents }) =>
    refundBooking(ctx, id, { amountCents: Math.ceil(amountCents / 3), reason: 'Test' }),
  ),
  async retryFailedPayouts({ world }) {
    const payouts = await world.ctx.db
      .selectFrom('payouts')
      .select('id')
      .where('status', '=', 'failed')
      .execute();
    for (const { id } of payouts) await retryPayout(world.ctx, id);
  },
  async settleAtGateway({ world }, { isSuccess }) {
    settleGatewayEntries(world, isSuccess);
  },
  async advanceClock({ world }, { durationMs }) {
    world.clock.advance(durationMs);
    await world.runSweeps();
  },
};

const SERVER_ERROR = buildErrorResponse(500, 'HE_00', 'Internal error');

const createFaultArbitrary = (undecidedStatus) =>
  fc.oneof(
    fc.constant({}),
    fc.constantFrom(
      { disconnect: 'before' },
      { disconnect: 'after' },
      { respondWith: SERVER_ERROR },
      { overrides: { status: 'failed' } },
      { overrides: { status: undecidedStatus } },
    ),
  );
const readFault = fc.constantFrom({}, {}, { rejectWith: SERVER_ERROR });

const FREQUENT_COMMANDS = ['payNewOffer', 'payNewOffer', 'payNewOffer', 'advanceClock', 'advanceClock'];

/** One command, the arguments that any command may need, and a fault for its first request of each operation. */
export const commandArbitrary = fc.record({
  name: fc.constantFrom(...FREQUENT_COMMANDS, ...Object.keys(COMMANDS)),
  args: fc.record({
    index: fc.nat(100),
    amountCents: fc.integer({ min: 100, max: 10_000_000 }),
    days: fc.integer({ min: 1, max: 10 }),
    actor: fc.constantFrom('family', 'family', 'captain'),
    isSuccess: fc.boolean(),
    durationMs: fc.constantFrom(6 * MINUTE_MS, HOUR_MS, 2 * DAY_MS, 4 * DAY_MS),
  }),
  faults: fc.record({
    createCharge: createFaultArbitrary('processing'),
    createRefund: createFaultArbitrary('pending'),
    createPayout: createFaultArbitrary('pending'),
    getCharge: readFault,
    getRefund: readFault,
    getPayout: readFault,
  }),
});
