import { paymentRoutes } from '@eight-bells/contract/payments/routes';
import { planningRoutes } from '@eight-bells/contract/planning/routes';
import { unusedEmail } from '../../../dev/given/accounts';
import { buildCard } from '../../../dev/given/payments';

export function createPaymentHelpers(world) {
  const listPayments = (offer) =>
    world.ctx.db
      .selectFrom('payments')
      .selectAll()
      .where('offerId', '=', offer.id)
      .orderBy('createdAt')
      .execute();

  return {
    listPayments,

    acceptOffer: (offer, { cardNumber, idempotencyKey, server = world } = {}) =>
      server.call(offer.family, paymentRoutes.acceptOffer, {
        params: { id: offer.id },
        body: { card: buildCard(cardNumber) },
        headers: idempotencyKey && { 'idempotency-key': idempotencyKey },
      }),

    readOffer: (offer) => world.call(offer.family, planningRoutes.readOffer, { params: { id: offer.id } }),

    readAttempt: async (offer) => {
      const progress = await world.call(offer.family, paymentRoutes.readProgress, {
        query: { offerId: offer.id },
      });
      return progress.attempt;
    },

    /** The gateway's successful charges for `offer`. */
    listCharges: async (offer) => {
      const paymentIds = (await listPayments(offer)).map(({ id }) => id);
      return world.gateway.listCharges().filter(({ id }) => paymentIds.includes(id));
    },

    listBookings: (offer) =>
      world.ctx.db.selectFrom('bookings').selectAll().where('offerId', '=', offer.id).execute(),

    /** The gateway's payouts to any account of `captain`, in every status. */
    listTransfers: (captain) => {
      const { listEntries, getEntry } = world.gateway.ledger;
      return listEntries('payout').filter(({ parentId }) => getEntry(parentId).parentId.endsWith(captain.id));
    },

    advanceAndSweep: async (durationMs) => {
      world.clock.advance(durationMs);
      await world.runSweeps();
    },

    /** Inserts an operator who cannot sign in, and returns a function that lists their email. */
    seedOperatorInbox: async () => {
      const email = unusedEmail();
      await world.ctx.db
        .insertInto('operators')
        .values({ email, passwordHash: '', createdAt: new Date() })
        .execute();
      return () => world.mailbox.sentTo(email);
    },
  };
}
