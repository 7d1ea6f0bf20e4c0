import type { ServiceType } from '../core/wire';
import type { PriceItem } from './boat';

/** The items that apply to `service`, each with its cost for `guests` people. */
function listItemCosts(prices: readonly PriceItem[], service: ServiceType, guests: number) {
  return prices
    .filter((item) => (item.serviceType ?? service) === service)
    .map((item) => ({ item, costCents: item.amountCents * (item.unit === 'perGuest' ? guests : 1) }));
}

export const listExtras = (prices: readonly PriceItem[], service: ServiceType, guests: number) =>
  listItemCosts(prices, service, guests).filter(({ item }) => item.kind === 'extra');

export interface Estimate {
  lines: { item: PriceItem; costCents: number }[];
  totalCents: number;
}

/** The cheapest package for a service with its required charges, or null where no package covers it. */
export function estimatePrice(
  prices: readonly PriceItem[],
  service: ServiceType,
  guests: number,
): Estimate | null {
  const itemCosts = listItemCosts(prices, service, guests);
  const [cheapest] = itemCosts
    .filter(({ item }) => item.kind === 'package')
    .sort((a, b) => a.costCents - b.costCents);
  if (!cheapest) return null;
  const lines = [cheapest, ...itemCosts.filter(({ item }) => item.kind === 'required')];
  return { lines, totalCents: lines.reduce((total, { costCents }) => total + costCents, 0) };
}

/** The least that a party pays for any of `services`. Infinity where none has a package. */
export const startingPrice = (
  prices: readonly PriceItem[],
  services: readonly ServiceType[],
  guests = 1,
): number =>
  Math.min(...services.map((service) => estimatePrice(prices, service, guests)?.totalCents ?? Infinity));
