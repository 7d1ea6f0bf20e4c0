import { formatDollars } from '@eight-bells/contract/core/money';
import { dayOf, formatDuration, formatMoment, formatTime } from '@eight-bells/contract/core/time';
import type { Offer } from '@eight-bells/contract/planning/offer';
import { t } from '../../i18n/t';

type Terms = NonNullable<Offer['previous']>;

/** One item per non-empty line, without any bullet that the captain typed. */
export function splitInclusions(inclusions: string): string[] {
  const lines = inclusions.split('\n').map((line) => line.replace(/^\s*[-*•]\s+/, '').trim());
  return [...new Set(lines.filter(Boolean))];
}

function describePriceChange(previous: Terms, current: Terms): string {
  const differenceCents = current.amountCents - previous.amountCents;
  return t(differenceCents < 0 ? 'planning.offer.changes.priceLower' : 'planning.offer.changes.priceHigher', {
    difference: formatDollars(Math.abs(differenceCents)),
    previous: formatDollars(previous.amountCents),
  });
}

function describeStartChange(previous: Terms, current: Terms): string {
  const format = dayOf(previous.startTime) === dayOf(current.startTime) ? formatTime : formatMoment;
  return t('planning.offer.changes.startTime', {
    previous: format(previous.startTime, previous.startTimeZone),
  });
}

/** One line for each difference between two consecutive offers. */
export function listOfferChanges(previous: Terms, current: Terms): string[] {
  const changes: string[] = [];
  if (previous.amountCents !== current.amountCents) changes.push(describePriceChange(previous, current));
  if (previous.startTime !== current.startTime) changes.push(describeStartChange(previous, current));
  if (previous.durationMin !== current.durationMin) {
    changes.push(t('planning.offer.changes.duration', { previous: formatDuration(previous.durationMin) }));
  }

  const previousItems = splitInclusions(previous.inclusions);
  const currentItems = splitInclusions(current.inclusions);
  for (const item of currentItems) {
    if (!previousItems.includes(item)) changes.push(t('planning.offer.changes.added', { item }));
  }
  for (const item of previousItems) {
    if (!currentItems.includes(item)) changes.push(t('planning.offer.changes.removed', { item }));
  }
  return changes;
}
