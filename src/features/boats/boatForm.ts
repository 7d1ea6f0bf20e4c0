import { boatFields, type BoatInput } from '@eight-bells/contract/boats/boat';
import { checkPrices, type OwnBoat } from '@eight-bells/contract/boats/listing';
import { ARRIVE_EARLY_MIN } from '@eight-bells/contract/boats/meetingPoint';
import { LIMITS } from '@eight-bells/contract/core/limits';
import { problem } from '@eight-bells/contract/core/problem';
import { type Position, position } from '@eight-bells/contract/core/wire';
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
  meeting: boatFields.pick({ meeting: true }),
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
      // `alignMeetingPin` replaces these coordinates before the meeting section is shown.
      lat: 0,
      lng: 0,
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
export const getDeparturePin = (departure: Partial<BoatFormValues['departure']>): Position | undefined =>
  position.safeParse(departure).data;

/** Moves the meeting pin to the departure point when it lies outside the radius that the server accepts. */
export function alignMeetingPin(values: BoatFormValues): BoatFormValues {
  const departurePin = getDeparturePin(values.departure);
  const { meeting } = values.meeting;
  if (!departurePin || milesBetween(departurePin, meeting) <= LIMITS.searchRadiusMiles) return values;
  return { ...values, meeting: { meeting: { ...meeting, ...departurePin } } };
}
