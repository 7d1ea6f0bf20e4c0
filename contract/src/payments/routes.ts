import { z } from 'zod';
import { booking } from '../bookings/booking';
import { defineRoutes } from '../core/route';
import { id, idParams } from '../core/wire';
import { line } from '../input/text';
import { card } from './card';
import { paymentProgress } from './progress';

export const paymentRoutes = defineRoutes({
  acceptOffer: {
    method: 'POST',
    path: '/offers/:id/accept',
    summary: 'Pay for an offer and book it. 402: declined. 409: no longer available. 202: outcome unknown',
    access: 'party',
    params: idParams,
    body: z.object({ card }),
    response: booking,
    idempotent: true,
  },
  readProgress: {
    method: 'GET',
    path: '/payments/progress',
    summary: "The caller's latest payment for `offerId`, or else the one made with `idempotencyKey`",
    access: 'user',
    query: z.object({ offerId: id.optional(), idempotencyKey: line(200).optional() }),
    response: paymentProgress,
  },
});
