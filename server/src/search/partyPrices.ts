import type { PriceItem } from '@eight-bells/contract/boats/boat';
import { startingPrice } from '@eight-bells/contract/boats/price';
import type { ServiceType } from '@eight-bells/contract/core/wire';

/** The most that the search's integer columns take. No offer comes near it. */
export const PRICE_CEILING_CENTS = 2_000_000_000;

interface Priced {
  prices: readonly PriceItem[];
  serviceTypes: readonly ServiceType[];
  capacity: number;
}

/** The starting price for each size of party, saved with a boat so that SQL need not know the price rule. */
export function partyPrices({ prices, serviceTypes, capacity }: Priced) {
  const pricesFor = (service: ServiceType) =>
    Array.from({ length: serviceTypes.includes(service) ? capacity : 0 }, (_, index) =>
      startingPrice(prices, [service], index + 1),
    )
      .filter(Number.isFinite)
      .map((price) => Math.min(price, PRICE_CEILING_CENTS));
  return { burialPrices: pricesFor('burial'), scatteringPrices: pricesFor('scattering') };
}
