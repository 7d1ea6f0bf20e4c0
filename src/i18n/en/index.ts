import { about } from './about';
import { accounts, accountErrorWords } from './accounts';
import { boats, boatErrorWords } from './boats';
import { bookings, bookingErrorWords } from './bookings';
import { calendar, calendarErrorWords } from './calendar';
import { captains, captainErrorWords } from './captains';
import { checklist, checklistErrorWords } from './checklist';
import { conversations, conversationErrorWords } from './conversations';
import { device } from './device';
import { disputes, disputeErrorWords } from './disputes';
import { guests, guestErrorWords } from './guests';
import { guides } from './guides';
import { map } from './map';
import { payments, paymentErrorWords } from './payments';
import { payouts, payoutErrorWords } from './payouts';
import { photos, photoErrorWords } from './photos';
import { planning, planningErrorWords } from './planning';
import { profile } from './profile';
import { search } from './search';
import { shell } from './shell';
import { store, storeErrorWords } from './store';
import { ui } from './ui';
import { coreErrorWords } from './core';

export const en = {
  about,
  accounts,
  boats,
  bookings,
  calendar,
  captains,
  checklist,
  conversations,
  device,
  disputes,
  guests,
  guides,
  map,
  payments,
  payouts,
  photos,
  planning,
  profile,
  search,
  shell,
  store,
  ui,
} as const;

export const errorWords = {
  ...coreErrorWords,
  ...accountErrorWords,
  ...boatErrorWords,
  ...bookingErrorWords,
  ...calendarErrorWords,
  ...captainErrorWords,
  ...checklistErrorWords,
  ...conversationErrorWords,
  ...disputeErrorWords,
  ...guestErrorWords,
  ...paymentErrorWords,
  ...payoutErrorWords,
  ...photoErrorWords,
  ...planningErrorWords,
  ...storeErrorWords,
};
