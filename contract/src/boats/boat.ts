import { z } from 'zod';
import { LIMITS } from '../core/limits';
import { problem } from '../core/problem';
import { latitude, longitude, serviceType } from '../core/wire';
import { stateCode } from '../input/address';
import { centsBetween } from '../input/amount';
import { line, paragraph } from '../input/text';
import { photoUrl } from '../photos/photo';
import { meetingPoint, whatToBring } from './meetingPoint';

export const boarding = z.enum(['rollOn', 'assisted', 'steps']);
export type Boarding = z.infer<typeof boarding>;

export const priceItem = z.object({
  label: line(80).min(1),
  amountCents: centsBetween(100, 10_000_000),
  unit: z.enum(['flat', 'perGuest']),
  kind: z.enum(['package', 'required', 'extra']).default('package'),
  /** Null where it applies to every service. */
  serviceType: serviceType.nullable().default(null),
});
export type PriceItem = z.infer<typeof priceItem>;

export const MOST_PRICES = 20;
export const DESCRIPTION_LENGTH = 2000;

export const boatFields = z.object({
  name: line(80).min(1),
  description: paragraph(DESCRIPTION_LENGTH).default(''),
  photos: z.array(photoUrl).min(1, problem('photo_required')).max(LIMITS.photosPerBoat),
  capacity: z.int().min(1).max(LIMITS.boatCapacity),
  departureName: line(120).min(1),
  lat: latitude,
  lng: longitude,
  city: line(80).min(1),
  state: stateCode,
  serviceTypes: z
    .array(serviceType)
    .min(1, problem('service_required'))
    .max(2)
    .overwrite((services) => [...new Set(services)]),
  prices: z.array(priceItem).max(MOST_PRICES),
  boarding: boarding.default('steps'),
  hasRestroom: z.boolean().default(false),
  hasShade: z.boolean().default(false),
  seating: line(160).default(''),
  meeting: meetingPoint,
  whatToBring: whatToBring.default([]),
  active: z.boolean().default(true),
});
export type BoatInput = z.input<typeof boatFields>;
