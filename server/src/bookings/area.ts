import type { Booking } from '@eight-bells/contract/bookings/booking';
import { bookingRoutes as routes } from '@eight-bells/contract/bookings/routes';
import type { Role } from '@eight-bells/contract/core/wire';
import { type Area, serve } from '../core/area';
import type { Context, Viewer } from '../core/context';
import { type RateLimit, throttle } from '../core/throttle';
import { authorizeParticipant } from './authorize';
import { cancelBooking } from './cancelBooking';
import { completeBooking } from './completeBooking';
import { setBackupContact, setFamilyPhone } from './contacts';
import { listBookings } from './listBookings';
import { postWeather } from './postWeather';
import {
  acceptProposal,
  declineProposal,
  previewRefundDeadlines,
  proposeDate,
  readAvailableDays,
} from './proposals';
import { loadBooking, readBooking } from './readBooking';
import { BOOKING_SWEEPS } from './sweeps';
import { acknowledgeChange, updateDetails } from './updateDetails';

/** Per user and booking. Most writes send the other side an e-mail and an SMS. */
const WRITE_RATE_LIMIT: RateLimit = { name: 'booking-writes', tries: 40, minutes: 60 };

/** Authorizes the caller, runs `handler` with the caller's role, and returns the updated booking. */
async function handleWrite(
  ctx: Context,
  { viewer, params }: { viewer: Viewer; params: { id: string } },
  requiredRole: Role | 'any',
  handler: (bookingId: string, actor: Role) => Promise<void>,
): Promise<Booking> {
  const actor = await authorizeParticipant(ctx, viewer.userId, params.id, requiredRole);
  await throttle(ctx, WRITE_RATE_LIMIT, `${viewer.userId} ${params.id}`);
  await handler(params.id, actor);
  return loadBooking(ctx, params.id);
}

export const bookingsArea: Area = {
  routes: [
    serve(routes.listBookings, (ctx, { viewer, query }) => listBookings(ctx, viewer.userId, query)),
    serve(routes.readBooking, (ctx, { viewer, params }) => readBooking(ctx, viewer.userId, params.id)),
    serve(routes.readAvailableDays, async (ctx, { viewer, params }) => {
      await authorizeParticipant(ctx, viewer.userId, params.id, 'any');
      return readAvailableDays(ctx, params.id);
    }),
    serve(routes.previewRefundDeadlines, async (ctx, { viewer, params, query }) => {
      await authorizeParticipant(ctx, viewer.userId, params.id, 'any');
      return previewRefundDeadlines(ctx, params.id, query);
    }),

    serve(routes.setFamilyPhone, (ctx, call) =>
      handleWrite(ctx, call, 'family', (id) => setFamilyPhone(ctx, id, call.body.phone)),
    ),
    serve(routes.acknowledgeChange, (ctx, call) =>
      handleWrite(ctx, call, 'family', (id) => acknowledgeChange(ctx, id, call.body.changedAt)),
    ),

    serve(routes.setBackupContact, (ctx, call) =>
      handleWrite(ctx, call, 'captain', (id) => setBackupContact(ctx, id, call.body)),
    ),
    serve(routes.removeBackupContact, (ctx, call) =>
      handleWrite(ctx, call, 'captain', (id) => setBackupContact(ctx, id, null)),
    ),
    serve(routes.updateDetails, (ctx, call) =>
      handleWrite(ctx, call, 'captain', (id) => updateDetails(ctx, id, call.body)),
    ),
    serve(routes.postWeather, (ctx, call) =>
      handleWrite(ctx, call, 'captain', (id) => postWeather(ctx, id, call.body)),
    ),
    serve(routes.completeBooking, (ctx, call) =>
      handleWrite(ctx, call, 'captain', (id) => completeBooking(ctx, id, call.body)),
    ),

    serve(routes.proposeDate, (ctx, call) =>
      handleWrite(ctx, call, 'any', (id, actor) => proposeDate(ctx, id, actor, call.body)),
    ),
    serve(routes.acceptProposal, (ctx, call) =>
      handleWrite(ctx, call, 'any', (id, actor) => acceptProposal(ctx, id, actor, call.body.proposalId)),
    ),
    serve(routes.declineProposal, (ctx, call) =>
      handleWrite(ctx, call, 'any', (id, actor) => declineProposal(ctx, id, actor, call.body.proposalId)),
    ),
    serve(routes.cancelBooking, (ctx, call) =>
      handleWrite(ctx, call, 'any', (id, actor) => cancelBooking(ctx, id, { ...call.body, actor })),
    ),
  ],
  sweeps: BOOKING_SWEEPS,
};
