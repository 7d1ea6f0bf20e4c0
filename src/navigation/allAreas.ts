import type { Area } from './area';
import { accounts } from './areas/accounts';
import { boats } from './areas/boats';
import { bookings } from './areas/bookings';
import { calendar } from './areas/calendar';
import { captains } from './areas/captains';
import { checklist } from './areas/checklist';
import { conversations } from './areas/conversations';
import { disputes } from './areas/disputes';
import { guides } from './areas/guides';
import { payments } from './areas/payments';
import { payouts } from './areas/payouts';
import { planning } from './areas/planning';
import { search } from './areas/search';
import { store } from './areas/store';

export const AREAS: Area[] = [
  accounts,
  boats,
  bookings,
  calendar,
  captains,
  checklist,
  conversations,
  disputes,
  guides,
  payments,
  payouts,
  planning,
  search,
  store,
];
