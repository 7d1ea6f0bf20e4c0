import { boatFields, type BoatInput } from '@eight-bells/contract/boats/boat';
import { checkPrices, type OwnBoat } from '@eight-bells/contract/boats/listing';
import { ARRIVE_EARLY_MIN, meetingPoint } from '@eight-bells/contract/boats/meetingPoint';
import { LIMITS } from '@eight-bells/contract/core/limits';
import { problem } from '@eight-bells/contract/core/problem';
import type { Position } from '@eight-bells/contract/core/wire';
import { typedCount } from '@eight-bells/contract/input/amount';
import { milesBetween } from '@eight-bells/contract/search/distance';
import { z } from 'zod';

const requiredCoordinate = z
  .number()
  .nullable()
  .pipe(z.number(problem('pin_required')));

/** The contract's `boatFields`, split into the form's sections. */
export const SECTION_SCHEMAS = {
  basics: boatFields
    .pick({ name: true, description: true })
    .extend({ capacity: typedCount.pipe(boatFields.shape.capacity) }),
  photos: boatFields.pick({ photos: true }),
  comfort: boatFields.pick({ boarding: true, hasRestroom: true, hasShade: true, seating: true }),
  pricing: boatFields.pick({ serviceTypes: true, prices: true }).superRefine(checkPrices),
  departure: boatFields
    .pick({ city: true, state: true, departureName: true })
    .extend({ lat: requiredCoordinate, lng: requiredCoordinate }),
  meeting: z.object({ meeting: meetingPoint.extend({ lat: requiredCoordinate, lng: requiredCoordinate }) }),
  packing: boatFields.pick({ whatToBring: true }),
};

export type BoatSection = keyof typeof SECTION_SCHEMAS;
export type BoatFormValues = { [Section in BoatSection]: z.input<(typeof SECTION_SCHEMAS)[Section]> };

export const ALL_SECTIONS = Object.keys(SECTION_SCHEMAS) as BoatSection[];

export const EMPTY_BOAT_VALUES: BoatFormValues = {
  basics: { name: '', capacity: '', description: '' },
  photos: { photos: [] },
  comfort: { boarding: 'steps', hasRestroom: false, hasShade: false, seating: '' },
  pricing: { serviceTypes: ['scattering'], prices: [] },
  departure: { city: '', state: '', departureName: '', lat: null, lng: null },
  meeting: {
    meeting: {
      address: '',
      dock: '',
      slip: '',
      lat: null,
      lng: null,
      directions: '',
      parking: '',
      gateCode: '',
      stepFreeRoute: '',
      photoUrl: null,
      arriveEarlyMin: ARRIVE_EARLY_MIN.usual,
    },
  },
  packing: { whatToBring: [] },
};

export function buildFormValues(boat: OwnBoat): BoatFormValues {
  const { name, description, boarding, hasRestroom, hasShade, seating, city, state, departureName } = boat;
  return {
    basics: { name, capacity: String(boat.capacity), description },
    photos: { photos: boat.photos },
    comfort: { boarding, hasRestroom, hasShade, seating },
    pricing: { serviceTypes: boat.serviceTypes, prices: boat.prices },
    departure: { city, state, departureName, lat: boat.lat, lng: boat.lng },
    meeting: { meeting: boat.meeting },
    packing: { whatToBring: boat.whatToBring },
  };
}

/** Throws unless every section is valid. */
export const buildListing = (values: BoatFormValues): BoatInput => ({
  ...SECTION_SCHEMAS.basics.parse(values.basics),
  ...SECTION_SCHEMAS.photos.parse(values.photos),
  ...SECTION_SCHEMAS.comfort.parse(values.comfort),
  ...SECTION_SCHEMAS.pricing.parse(values.pricing),
  ...SECTION_SCHEMAS.departure.parse(values.departure),
  ...SECTION_SCHEMAS.meeting.parse(values.meeting),
  ...SECTION_SCHEMAS.packing.parse(values.packing),
});

/** Undefined until the pin is placed. */
export const getPin = ({ lat, lng }: Record<keyof Position, number | null>): Position | undefined =>
  lat === null || lng === null ? undefined : { lat, lng };

/** Removes a meeting pin that is too far from the departure point, so that the captain places it again. */
export function clearDistantMeetingPin(values: BoatFormValues): BoatFormValues {
  const { meeting } = values.meeting;
  const departurePin = getPin(values.departure);
  const meetingPin = getPin(meeting);
  const isTooFar =
    departurePin && meetingPin && milesBetween(departurePin, meetingPin) > LIMITS.searchRadiusMiles;
  return isTooFar ? { ...values, meeting: { meeting: { ...meeting, lat: null, lng: null } } } : values;
}
