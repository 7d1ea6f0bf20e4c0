import type { ServiceType } from '@eight-bells/contract/core/wire';
import { MOST_COUNTED } from '@eight-bells/contract/search/query';
import { t } from '../../i18n/t';

export const formatGuests = (count: number): string => t('search.guests', { count });

export const formatService = (serviceType: ServiceType): string => t(`search.service.${serviceType}`);

export function formatDistance(miles: number): string {
  if (miles < 1) return t('search.card.underOneMile');
  const count = Math.round(miles);
  return t('search.card.distance', { count, miles: count.toLocaleString('en-US') });
}

/** Formats a count from `GET /boats/alternatives`, which stops counting at its limit. */
export const formatCappedBoatCount = (count: number): string =>
  count < MOST_COUNTED
    ? t('search.boatCount', { count })
    : t('search.cappedBoatCount', { limit: MOST_COUNTED });

export function formatReplyTime(minutes: number): string {
  const hours = Math.max(1, Math.ceil(minutes / 60));
  if (hours <= 12) return t('search.boat.replyWithinHours', { count: hours });
  return t('search.boat.replyWithinDays', { count: Math.ceil(hours / 24) });
}
