import { paymentRoutes } from '@eight-bells/contract/payments/routes';
import { readBooking } from '../bookings/readBooking';
import { type Area, serve } from '../core/area';
import { mailOperatorJob } from './alertOperators';
import { collectPayment } from './collectPayment';
import { getBookingId, openOfferPayment } from './offerPurchase';
import { syncDueRows } from './polling';
import { readProgress } from './readProgress';
import { syncPayment } from './syncPayment';
import { syncRefund, syncRefundJob } from './syncRefund';

export const paymentsArea: Area = {
  routes: [
    serve(paymentRoutes.acceptOffer, async (ctx, call) => {
      const { userId } = call.viewer;
      const payment = await collectPayment(ctx, call, (tx) => openOfferPayment(tx, call.params.id, userId));
      return readBooking(ctx, userId, await getBookingId(ctx, payment.id));
    }),
    serve(paymentRoutes.readProgress, (ctx, { viewer, query }) => readProgress(ctx, viewer.userId, query)),
  ],
  jobs: [syncRefundJob, mailOperatorJob],
  sweeps: [
    { name: 'sync-payments', run: (ctx) => syncDueRows(ctx, 'payments', syncPayment) },
    { name: 'sync-refunds', run: (ctx) => syncDueRows(ctx, 'refunds', syncRefund) },
  ],
};
