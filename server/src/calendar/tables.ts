export interface CalendarTables {
  captainDays: {
    captainId: string;
    date: string;
    kind: 'blocked' | 'held' | 'booked';
    offerId: string | null;
  };
}
