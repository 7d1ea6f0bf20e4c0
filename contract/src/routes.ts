import { accountRoutes } from './accounts/routes';
import { alertRoutes } from './alerts/routes';
import { boatRoutes } from './boats/routes';
import { bookingRoutes } from './bookings/routes';
import { calendarRoutes } from './calendar/routes';
import { captainRoutes } from './captains/routes';
import { checklistRoutes } from './checklist/routes';
import { consoleRoutes } from './console/routes';
import { conversationRoutes } from './conversations/routes';
import { disputeRoutes } from './disputes/routes';
import { guestRoutes } from './guests/routes';
import { guideRoutes } from './guides/routes';
import { healthRoutes } from './health/routes';
import { paymentRoutes } from './payments/routes';
import { payoutRoutes } from './payouts/routes';
import { photoRoutes } from './photos/routes';
import { planningRoutes } from './planning/routes';
import { searchRoutes } from './search/routes';
import { storeRoutes } from './store/routes';
import type { Route } from './core/route';

/** Every call that the server answers. */
export const ROUTE_TABLE: readonly Route[] = [
  accountRoutes,
  alertRoutes,
  boatRoutes,
  bookingRoutes,
  calendarRoutes,
  captainRoutes,
  checklistRoutes,
  consoleRoutes,
  conversationRoutes,
  disputeRoutes,
  guestRoutes,
  guideRoutes,
  healthRoutes,
  paymentRoutes,
  payoutRoutes,
  photoRoutes,
  planningRoutes,
  searchRoutes,
  storeRoutes,
].flatMap((area) => Object.values<Route>(area));
