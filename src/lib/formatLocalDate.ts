import { format } from 'date-fns/format';

/** Formats `instant` as a date in the device's time zone, for records that have no departure point. */
export const formatLocalDate = (instant: string): string => format(new Date(instant), 'MMMM d, yyyy');
