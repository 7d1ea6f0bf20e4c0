import { accountErrors } from './accounts/errors';
import { boatErrors } from './boats/errors';
import { bookingErrors } from './bookings/errors';
import { calendarErrors } from './calendar/errors';
import { captainErrors } from './captains/errors';
import { checklistErrors } from './checklist/errors';
import { consoleErrors } from './console/errors';
import { conversationErrors } from './conversations/errors';
import { coreErrors } from './core/errors';
import { disputeErrors } from './disputes/errors';
import { guestErrors } from './guests/errors';
import { paymentErrors } from './payments/errors';
import { payoutErrors } from './payouts/errors';
import { photoErrors } from './photos/errors';
import { planningErrors } from './planning/errors';
import { storeErrors } from './store/errors';

export const ERRORS = {
  ...coreErrors,
  ...accountErrors,
  ...boatErrors,
  ...bookingErrors,
  ...calendarErrors,
  ...captainErrors,
  ...checklistErrors,
  ...consoleErrors,
  ...conversationErrors,
  ...disputeErrors,
  ...guestErrors,
  ...paymentErrors,
  ...payoutErrors,
  ...photoErrors,
  ...planningErrors,
  ...storeErrors,
};

export type ErrorCode = keyof typeof ERRORS;

export const isErrorCode = (code: string): code is ErrorCode => Object.hasOwn(ERRORS, code);
