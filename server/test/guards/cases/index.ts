import { ROUTE_TABLE } from '@eight-bells/contract/routes';
import { ACCOUNT_CASES } from './accounts';
import { BOOKING_CASES } from './bookings';
import { CAPTAIN_CASES } from './captains';
import { CATALOG_CASES } from './catalog';
import { CONSOLE_CASES } from './console';
import { PLANNING_CASES } from './planning';

const CASES = new Map([
  ...ACCOUNT_CASES,
  ...BOOKING_CASES,
  ...CAPTAIN_CASES,
  ...CATALOG_CASES,
  ...CONSOLE_CASES,
  ...PLANNING_CASES,
]);

/** Rows of `[title, route]` for `test.each`. */
export const ROUTE_ROWS = ROUTE_TABLE.map((route) => [`${route.method} ${route.path}`, route]);

/**
 * Seeds the records for one successful call to `route`, and returns:
 * - `params`, `query`, `body`, `photo`: the input, with every optional field set.
 * - `owner`: the caller for whom it succeeds. Omitted for a visitor.
 * - `counterpart`: the record's other party, if the route is closed to that role.
 * - `privateValue`: a string that only the owner's response may contain.
 */
export async function seedCase(fixtures, route) {
  const seed = CASES.get(route);
  if (!seed) throw new Error(`server/test/guards/cases has no case for ${route.method} ${route.path}`);
  await fixtures.resetRateLimits();
  return seed(fixtures);
}
