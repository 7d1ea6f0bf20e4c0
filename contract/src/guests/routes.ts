import { z } from 'zod';
import { defineRoutes } from '../core/route';
import { idParams } from '../core/wire';

const CALENDAR_MEDIA_TYPE = 'text/calendar; charset=utf-8';

// Any string is accepted, so that a truncated link gets an HTML page instead of a validation error.
const tokenParams = z.object({ token: z.string() });

export const guestRoutes = defineRoutes({
  readLink: {
    method: 'GET',
    path: '/bookings/:id/guest-link',
    summary: "The family's guest link, or null",
    access: 'party',
    params: idParams,
    response: z.object({ url: z.string().nullable() }),
  },
  createLink: {
    method: 'PUT',
    path: '/bookings/:id/guest-link',
    summary: "Create the family's guest link, or return the existing one",
    access: 'party',
    params: idParams,
    response: z.object({ url: z.string() }),
  },
  revokeLink: {
    method: 'DELETE',
    path: '/bookings/:id/guest-link',
    summary: "Revoke the family's guest link",
    access: 'party',
    params: idParams,
  },
  createCalendarLink: {
    method: 'POST',
    path: '/bookings/:id/calendar-link',
    summary: "Create a short-lived link to the booking's iCalendar file",
    access: 'party',
    params: idParams,
    response: z.object({ url: z.string() }),
  },
  readCalendarFile: {
    method: 'GET',
    path: '/trip/:token/eight-bells.ics',
    summary: 'The iCalendar file behind a short-lived link',
    access: 'public',
    params: tokenParams,
    produces: CALENDAR_MEDIA_TYPE,
  },
  readPage: {
    method: 'GET',
    path: '/trip/:token',
    summary: 'The guest page',
    access: 'public',
    params: tokenParams,
    produces: 'text/html; charset=utf-8',
  },
  readCalendarFeed: {
    method: 'GET',
    path: '/trip/:token/calendar.ics',
    summary: "The guest page's iCalendar file, for download or subscription",
    access: 'public',
    params: tokenParams,
    produces: CALENDAR_MEDIA_TYPE,
  },
  readDockPhoto: {
    method: 'GET',
    path: '/trip/:token/dock.jpg',
    summary: "The guest page's dock photo",
    access: 'public',
    params: tokenParams,
    produces: 'image/jpeg',
  },
});
