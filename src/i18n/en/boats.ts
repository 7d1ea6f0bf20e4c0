import type { boatErrors } from '@eight-bells/contract/boats/errors';

export const boats = {} as const;

export const boatErrorWords = {
  scattering_package_needed: 'Add a package for ash scattering.',
  burial_package_needed: 'Add a package for full-body burial.',
  price_for_other_service: 'One price is for a service that this boat does not offer. Change or remove it.',
  home_city_unknown: 'We could not find this city. Choose one from the list.',
  departure_too_far:
    'The pin must be within %{limit} miles of the home city. Move it, or choose a nearer city.',
  meeting_point_too_far: 'The pin must be within %{limit} miles of the departure point.',
  capacity_below_booking: 'A party of %{limit} is booked on this boat, so it must take at least that many.',
  boat_has_bookings:
    'This boat has upcoming bookings, so it cannot be deleted. You can deactivate it instead.',
  boat_payment_under_way: 'A family is paying for a trip on this boat. Please try again in a few minutes.',
} satisfies Record<keyof typeof boatErrors, string>;
