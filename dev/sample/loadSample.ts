import type { Context } from '@eight-bells/server/core/context';
import type { StandIns } from '../server/standIns';
import { loadFamilies } from './accounts';
import { loadBookings } from './bookings';
import { loadCaptains } from './captains';
import { loadConsole } from './console';
import { loadConversations } from './conversations';
import { loadPayouts } from './payouts';
import { loadPlanning } from './planning';
import { loadStore } from './store';

/** In order: each part builds on the people and boats of those before it. */
const PARTS: ((ctx: Context, gateway: StandIns['gateway']) => Promise<void>)[] = [
  // People
  loadFamilies,

  // Captains and boats
  loadCaptains,

  // Requests, offers and conversations
  loadPlanning,

  // Bookings
  loadBookings,

  // Message photos and read positions
  loadConversations,

  // Payouts
  loadPayouts,

  // The store and disputes
  loadStore,

  // The operator
  loadConsole,
];

/** Fills a database that has no users yet, through the product's own functions. */
export async function loadSample(ctx: Context, gateway: StandIns['gateway']): Promise<boolean> {
  if (await ctx.db.selectFrom('users').select('id').limit(1).executeTakeFirst()) return false;
  for (const load of PARTS) await load(ctx, gateway);
  return true;
}
