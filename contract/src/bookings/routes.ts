import { z } from 'zod';
import { defineRoutes } from '../core/route';
import { id, idParams, pageOf } from '../core/wire';
import { refundDeadlines } from '../payments/refundDeadlines';
import { boatDays } from '../planning/boat';
import { booking } from './booking';
import {
  backupContactInput,
  bookingListQuery,
  cancellationInput,
  detailsInput,
  familyPhoneInput,
  proposalInput,
  startInput,
  tripRecordInput,
  weatherInput,
} from './input';

const bookingRoute = { access: 'party', params: idParams, response: booking } as const;
const proposalReference = z.object({ proposalId: id });

export const bookingRoutes = defineRoutes({
  listBookings: {
    method: 'GET',
    path: '/bookings',
    summary: "The caller's bookings",
    access: 'user',
    query: bookingListQuery,
    response: pageOf(booking),
  },
  readBooking: { ...bookingRoute, method: 'GET', path: '/bookings/:id', summary: 'A booking' },
  readAvailableDays: {
    ...bookingRoute,
    method: 'GET',
    path: '/bookings/:id/days',
    summary: 'The days to which a booking can move',
    response: boatDays,
  },
  previewRefundDeadlines: {
    ...bookingRoute,
    method: 'GET',
    path: '/bookings/:id/refund-deadlines',
    summary: 'The refund deadlines that would apply with another start',
    query: startInput,
    response: z.object({ refundDeadlines }),
  },
  setFamilyPhone: {
    ...bookingRoute,
    method: 'PUT',
    path: '/bookings/:id/family-phone',
    summary: 'Give the captain a number for the day, as the family',
    body: familyPhoneInput,
  },
  setBackupContact: {
    ...bookingRoute,
    method: 'PUT',
    path: '/bookings/:id/backup-contact',
    summary: 'Name a backup contact, as the captain',
    body: backupContactInput,
  },
  removeBackupContact: {
    ...bookingRoute,
    method: 'DELETE',
    path: '/bookings/:id/backup-contact',
    summary: 'Remove the backup contact, as the captain',
  },
  updateDetails: {
    ...bookingRoute,
    method: 'PATCH',
    path: '/bookings/:id',
    summary: "Change one booking's meeting point or what-to-bring list, as the captain",
    body: detailsInput,
  },
  acknowledgeChange: {
    ...bookingRoute,
    method: 'POST',
    path: '/bookings/:id/acknowledge',
    summary: "Confirm seeing the captain's change, as the family",
    body: z.object({
      changedAt: z.iso.datetime({ offset: true }).describe("The booking's `change.changedAt`"),
    }),
  },
  postWeather: {
    ...bookingRoute,
    method: 'POST',
    path: '/bookings/:id/weather',
    summary: 'Post a weather update, as the captain. Postponing withdraws the agreed date',
    body: weatherInput,
  },
  proposeDate: {
    ...bookingRoute,
    method: 'POST',
    path: '/bookings/:id/proposal',
    summary: 'Propose a new date and time, replacing any pending proposal',
    body: proposalInput,
  },
  acceptProposal: {
    ...bookingRoute,
    method: 'POST',
    path: '/bookings/:id/proposal/accept',
    summary: "Accept the other side's proposal",
    body: proposalReference,
  },
  declineProposal: {
    ...bookingRoute,
    method: 'POST',
    path: '/bookings/:id/proposal/decline',
    summary: "Decline the other side's proposal, or withdraw the caller's own",
    body: proposalReference,
  },
  cancelBooking: {
    ...bookingRoute,
    method: 'POST',
    path: '/bookings/:id/cancel',
    summary: 'Cancel a booking and refund it by the cancellation rule',
    body: cancellationInput,
  },
  completeBooking: {
    ...bookingRoute,
    method: 'POST',
    path: '/bookings/:id/complete',
    summary: 'Mark a trip completed, or replace the record of a completed one, as the captain',
    body: tripRecordInput,
  },
});
