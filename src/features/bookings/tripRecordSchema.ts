import type { Booking } from '@eight-bells/contract/bookings/booking';
import { buildCoordinateSchema } from '@eight-bells/contract/bookings/coordinates';
import { type TripRecordInput, tripRecordInput } from '@eight-bells/contract/bookings/input';
import { problem } from '@eight-bells/contract/core/problem';
import { z } from 'zod';

const blankAsNull = z.string().transform((text) => text.trim() || null);

/** Converts the completion form's text into the request body. A position needs both coordinates or neither. */
export function buildTripRecordSchema(booking: Pick<Booking, 'lat' | 'lng'>) {
  return z
    .object({
      lat: blankAsNull.pipe(buildCoordinateSchema('lat', booking.lat ?? 0).nullable()),
      lng: blankAsNull.pipe(buildCoordinateSchema('lng', booking.lng ?? 0).nullable()),
      localTime: blankAsNull,
      epaFiler: tripRecordInput.shape.epaFiler,
    })
    .transform(({ lat, lng, ...fields }, context): TripRecordInput => {
      if (lat !== null && lng !== null) return { ...fields, position: { lat, lng } };
      if (lat !== null || lng !== null) {
        context.addIssue({
          code: 'custom',
          path: [lat === null ? 'lat' : 'lng'],
          message: problem('required'),
        });
      }
      return { ...fields, position: null };
    });
}
