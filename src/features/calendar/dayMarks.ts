import type { CalendarDay } from '@eight-bells/contract/calendar/month';
import { t } from '../../i18n/t';
import type { DayMark } from '../../ui/MonthDay';

const STATUS_STYLES = {
  booked: { tone: 'success', icon: 'directions-boat' },
  held: { tone: 'caution', icon: 'credit-card' },
  blocked: { tone: 'neutral', icon: 'block' },
} as const;

/** Undefined for an open day with no offers. */
export function getDayMark({ status, openOffers }: CalendarDay): DayMark | undefined {
  if (status !== 'open') return { ...STATUS_STYLES[status], label: t(`calendar.status.${status}`) };
  if (openOffers === 0) return undefined;
  return { tone: 'info', icon: 'mail-outline', label: t('calendar.openOffers', { count: openOffers }) };
}

export function buildDayMarks(days: readonly CalendarDay[], pendingDates: readonly string[]) {
  const marks: Record<string, DayMark | undefined> = {};
  for (const day of days) marks[day.date] = getDayMark(day);
  for (const date of pendingDates)
    marks[date] = { tone: 'neutral', icon: 'more-horiz', label: t('calendar.saving') };
  return marks;
}
