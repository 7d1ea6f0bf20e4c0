import type { ServiceType } from '../core/wire';
import type { PriceItem } from './boat';

const costOf = (item: PriceItem, guests: number): number =>
  item.unit === 'perGuest' ? item.amountCents * guests : item.amountCents;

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
  const costed = prices
    .filter((item) => (item.serviceType ?? service) === service)
    .map((item) => ({ item, costCents: costOf(item, guests) }));
  const [cheapest] = costed
    .filter(({ item }) => item.kind === 'package')
    .sort((a, b) => a.costCents - b.costCents);
  if (!cheapest) return null;
  const lines = [cheapest, ...costed.filter(({ item }) => item.kind === 'required')];
  return { lines, totalCents: lines.reduce((total, { costCents }) => total + costCents, 0) };
}

/** The least that a party pays for any of `services`. Infinity where none has a package. */
export const startingPrice = (
  prices: readonly PriceItem[],
  services: readonly ServiceType[],
  guests = 1,
): number =>
  Math.min(...services.map((service) => estimatePrice(prices, service, guests)?.totalCents ?? Infinity));
