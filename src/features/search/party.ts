import { startingPrice } from '@eight-bells/contract/boats/price';
import type { ServiceType } from '@eight-bells/contract/core/wire';
import type { PricedBoat } from '@eight-bells/contract/search/listing';
import type { RequestPrefill } from '../../lib/screenParams';

export interface Party {
  guests: number;
  serviceType: ServiceType;
}

/** Fits `prefill` to a boat: clamps `guests` to its capacity, and defaults to its cheapest service. */
export function resolveParty(boat: PricedBoat, prefill: RequestPrefill): Party {
  const guests = Math.min(prefill.guests ?? 1, boat.capacity);
  const getPrice = (service: ServiceType) => startingPrice(boat.prices, [service], guests);
  const cheapestService = boat.serviceTypes.reduce((a, b) => (getPrice(b) < getPrice(a) ? b : a));
  const requestedService = boat.serviceTypes.find((service) => service === prefill.serviceType);
  return { guests, serviceType: requestedService ?? cheapestService };
}

export const getPartyPrice = (boat: PricedBoat, { guests, serviceType }: Party): number =>
  startingPrice(boat.prices, [serviceType], guests);
