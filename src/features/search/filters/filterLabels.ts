import { formatDollars } from '@eight-bells/contract/core/money';
import { formatDay } from '@eight-bells/contract/core/time';
import type { BoatFilters, FilterName } from '@eight-bells/contract/search/query';
import { t } from '../../../i18n/t';
import type { GlyphName } from '../../../ui/Glyph';
import { formatGuests, formatService } from '../formatters';

export const FILTER_ICONS: Record<FilterName, GlyphName> = {
  guests: 'people-outline',
  date: 'event',
  wheelchair: 'accessible',
  type: 'waves',
  maxPrice: 'attach-money',
};

/** Returns a label for each active filter, and undefined for the others. */
export function formatFilters(filters: BoatFilters): Record<FilterName, string | undefined> {
  const { guests, date, wheelchair, type, maxPrice } = filters;
  return {
    guests: guests === undefined ? undefined : formatGuests(guests),
    date: date && formatDay(date, 'short'),
    wheelchair: wheelchair ? t('search.filter.name.wheelchair') : undefined,
    type: type && formatService(type),
    maxPrice:
      maxPrice === undefined ? undefined : t('search.filter.maxPrice', { price: formatDollars(maxPrice) }),
  };
}
