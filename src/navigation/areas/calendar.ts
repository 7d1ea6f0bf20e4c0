import { CalendarScreen } from '../../screens/calendar/CalendarScreen';
import type { Area } from '../area';

export const calendar: Area = { tabs: { Calendar: { component: CalendarScreen } } };
