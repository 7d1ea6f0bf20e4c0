import type { DayKind } from '@eight-bells/contract/calendar/month';

export interface CalendarTables {
  captainDays: { captainId: string; date: string; kind: DayKind; offerId: string | null };
}
