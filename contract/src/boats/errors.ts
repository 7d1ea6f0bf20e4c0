import type { ErrorTable } from '../core/errors';

export const boatErrors = {
  photo_required: [400, 'Give at least one photo.'],
  pin_required: [400, 'Give a position.'],
  service_required: [400, 'Give at least one service type.'],
  scattering_package_needed: [400, 'Give a package price for ash scattering.'],
  burial_package_needed: [400, 'Give a package price for full-body burial.'],
  price_for_other_service: [400, 'A price is tied to a service that this boat does not offer.'],
  home_city_unknown: [400, 'No US city of this name was found in this state.'],
  departure_too_far: [400, 'The departure point must be within %{limit} miles of the home city.'],
  meeting_point_too_far: [400, 'The meeting point must be within %{limit} miles of the departure point.'],
  capacity_below_booking: [409, 'A group of %{limit} is booked on this boat.'],
  boat_has_bookings: [409, 'A boat with upcoming bookings cannot be deleted. It can be deactivated.'],
  boat_payment_under_way: [409, 'A family is paying for a trip on this boat. Try again shortly.'],
} as const satisfies ErrorTable;
