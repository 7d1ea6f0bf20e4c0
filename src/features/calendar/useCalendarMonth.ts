import { calendarRoutes } from '@eight-bells/contract/calendar/routes';
import { useRead } from '../../hooks/useRead';

/** Reads `month` (`YYYY-MM`), or the captain's current month when it is omitted. */
export const useCalendarMonth = (month?: string) =>
  useRead(calendarRoutes.month, { query: { month } }, { saved: 'recent' });
