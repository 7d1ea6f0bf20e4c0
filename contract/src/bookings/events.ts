import { z } from 'zod';
import { cents, instant, role, zoneLabel } from '../core/wire';
import { cancellationActor, changedField, weatherStatus } from './booking';

const start = z.object({ startTime: instant, startTimeZone: zoneLabel });

/** A booking's lines in its conversation. They outlive a cancellation, so they hold no private details. */
export const bookingEvent = z.discriminatedUnion('kind', [
  start.extend({ kind: z.literal('bookingConfirmed') }),
  z.object({ kind: z.literal('bookingChanged'), fields: z.array(changedField) }),
  z.object({ kind: z.literal('weatherPosted'), status: weatherStatus }),
  start.extend({ kind: z.literal('dateProposed'), actor: role }),
  start.extend({ kind: z.literal('dateAccepted') }),
  z.object({ kind: z.literal('proposalEnded'), reason: z.enum(['declined', 'withdrawn']) }),
  z.object({ kind: z.literal('bookingCancelled'), actor: cancellationActor, refundCents: cents }),
  z.object({ kind: z.literal('bookingCompleted') }),
]);
export type BookingEvent = z.infer<typeof bookingEvent>;
