import { guestRoutes } from '@eight-bells/contract/guests/routes';
import { getTripStatus, isClosedToGuests } from '@eight-bells/contract/guests/tripSummary';
import type { FastifyReply } from 'fastify';
import { type Area, serve } from '../core/area';
import { refuse } from '../core/refusal';
import { getPhotoId, photoBytes } from '../photos/photos';
import { buildCalendarFile } from './calendarFile';
import { createCalendarLink, readLinkedCalendarFile } from './calendarLinks';
import { buildGuestUrl, createGuestLink, findGuestLink, readGuestUrl, revokeGuestLink } from './guestLinks';
import { renderClosedPage } from './page/closedPage';
import { renderGuestPage } from './page/guestPage';

function setGuestHeaders(reply: FastifyReply): void {
  reply.headers({
    'x-robots-tag': 'noindex, nofollow, noarchive',
    'content-security-policy':
      "default-src 'none'; style-src 'unsafe-inline'; img-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
  });
}

export const guestsArea: Area = {
  routes: [
    serve(guestRoutes.readLink, async (ctx, { viewer, params }) => ({
      url: await readGuestUrl(ctx, viewer.userId, params.id),
    })),
    serve(guestRoutes.createLink, async (ctx, { viewer, params }) => ({
      url: await createGuestLink(ctx, viewer.userId, params.id),
    })),
    serve(guestRoutes.revokeLink, (ctx, { viewer, params }) =>
      revokeGuestLink(ctx, viewer.userId, params.id),
    ),
    serve(guestRoutes.createCalendarLink, async (ctx, { viewer, params }) => ({
      url: await createCalendarLink(ctx, viewer.userId, params.id),
    })),

    serve(guestRoutes.readCalendarFile, (ctx, { params, reply }) => {
      setGuestHeaders(reply);
      return readLinkedCalendarFile(ctx, params.token);
    }),

    serve(guestRoutes.readPage, async (ctx, { params, reply }) => {
      setGuestHeaders(reply);
      const link = await findGuestLink(ctx, params.token);
      if (link) return renderGuestPage(ctx, link);
      reply.code(404);
      return renderClosedPage('unknown');
    }),

    serve(guestRoutes.readCalendarFeed, async (ctx, { params, reply }) => {
      setGuestHeaders(reply);
      const { token, booking } = (await findGuestLink(ctx, params.token)) ?? refuse('not_found');
      return buildCalendarFile(booking, ctx.clock.now(), buildGuestUrl(ctx, token));
    }),

    serve(guestRoutes.readDockPhoto, async (ctx, { params, reply }) => {
      setGuestHeaders(reply);
      const { booking } = (await findGuestLink(ctx, params.token)) ?? refuse('not_found');
      if (isClosedToGuests(getTripStatus(booking, ctx.clock.now()))) refuse('not_found');
      const photoUrl = booking.meeting?.photoUrl ?? refuse('not_found');
      return photoBytes(ctx, getPhotoId(photoUrl), 'thumb');
    }),
  ],
};
