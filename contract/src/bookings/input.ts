import { z } from 'zod';
import { meetingPoint, whatToBring } from '../boats/meetingPoint';
import { calendarDate, cents, localTime, pageQuery, position, role } from '../core/wire';
import { phoneNumber } from '../input/contact';
import { note, personName } from '../input/text';
import { weatherStatus } from './booking';

export const bookingPeriod = z.enum(['upcoming', 'past']);
export type BookingPeriod = z.infer<typeof bookingPeriod>;

export const bookingListQuery = pageQuery.extend({
  role: role.optional().describe('Defaults to both roles'),
  period: bookingPeriod
    .optional()
    .describe('`upcoming` is every confirmed booking, soonest first. Other lists are latest first'),
});
export type BookingListQuery = z.infer<typeof bookingListQuery>;

export const cancellationInput = z.object({
  expectedRefundCents: cents.optional().describe('If given, the call is refused when the refund differs'),
  note: note.default(''),
});

export const familyPhoneInput = z.object({ phone: phoneNumber });

export const backupContactInput = z.object({ name: personName, phone: phoneNumber });
export type BackupContact = z.infer<typeof backupContactInput>;

export const detailsInput = z.object({ meeting: meetingPoint, whatToBring }).partial();
export type DetailsInput = z.infer<typeof detailsInput>;

export const weatherInput = z.object({ status: weatherStatus, note: note.default('') });
export type WeatherInput = z.infer<typeof weatherInput>;

export const startInput = z.object({ date: calendarDate, localTime });
export type StartInput = z.infer<typeof startInput>;

export const proposalInput = startInput.extend({ note: note.default('') });
export type ProposalInput = z.infer<typeof proposalInput>;

export const tripRecordInput = z.object({
  position: position.nullable().default(null),
  localTime: localTime.nullable().default(null).describe('When the burial or scattering took place'),
  epaFiler: role.nullable().default(null),
});
export type TripRecordInput = z.infer<typeof tripRecordInput>;
