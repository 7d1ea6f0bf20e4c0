import { accountsArea } from './accounts/area';
import { alertsArea } from './alerts/area';
import { boatsArea } from './boats/area';
import { bookingsArea } from './bookings/area';
import { calendarArea } from './calendar/area';
import { captainsArea } from './captains/area';
import { checklistArea } from './checklist/area';
import { consoleArea } from './console/area';
import { conversationsArea } from './conversations/area';
import { disputesArea } from './disputes/area';
import { guestsArea } from './guests/area';
import { guidesArea } from './guides/area';
import { paymentsArea } from './payments/area';
import { payoutsArea } from './payouts/area';
import { photosArea } from './photos/area';
import { planningArea } from './planning/area';
import { searchArea } from './search/area';
import { storeArea } from './store/area';
import type { Area } from './core/area';
import { upkeepArea } from './core/upkeep';

export const AREAS: readonly Area[] = [
  accountsArea,
  alertsArea,
  boatsArea,
  bookingsArea,
  calendarArea,
  captainsArea,
  checklistArea,
  consoleArea,
  conversationsArea,
  disputesArea,
  guestsArea,
  guidesArea,
  paymentsArea,
  payoutsArea,
  photosArea,
  planningArea,
  searchArea,
  storeArea,
  upkeepArea,
];
