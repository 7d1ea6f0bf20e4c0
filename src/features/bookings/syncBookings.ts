import type { Booking } from '@eight-bells/contract/bookings/booking';
import { bookingPeriod } from '@eight-bells/contract/bookings/input';
import { bookingRoutes } from '@eight-bells/contract/bookings/routes';
import type { User } from '@eight-bells/contract/accounts/user';
import { LIMITS } from '@eight-bells/contract/core/limits';
import { runtime } from '../../services/runtime';
import { prefetchChecklist } from '../checklist/useChecklist';
import { prefetchConversation } from '../conversations/prefetchConversation';
import { prefetchGuides } from '../guides/useGuides';
import { cacheBooking, evictBooking, listCachedBookings, prefetchBookingList } from './bookingQueries';
import { downloadDockPhoto, pruneDockPhotos } from './dockPhotos';
import { scheduleReminders } from './reminders';

async function fetchUpcomingBookings(signal: AbortSignal): Promise<Booking[]> {
  const bookings: Booking[] = [];
  let cursor: string | undefined;
  do {
    const query = { period: 'upcoming', limit: LIMITS.pageSize, cursor } as const;
    const page = await runtime().api.call(bookingRoutes.listBookings, { query }, { signal });
    bookings.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return bookings;
}

/** Makes the cache hold exactly `bookings`, which bounds its size and drops copies that may be outdated. */
function replaceCachedBookings(bookings: Booking[], requestedAtMs: number): void {
  const latestById = new Map(bookings.map((booking) => [booking.id, booking]));
  for (const booking of latestById.values()) cacheBooking(booking, requestedAtMs);
  for (const { id } of listCachedBookings()) {
    if (!latestById.has(id)) evictBooking(id, requestedAtMs);
  }
}

/**
 * Saves for offline use every upcoming booking of `user` with its dock photo, guide, checklist and conversation,
 * and the first page of past bookings. Returns the number of upcoming bookings.
 */
export async function syncBookings(user: Pick<User, 'id' | 'roles'>, signal: AbortSignal): Promise<number> {
  const requestedAtMs = Date.now();
  // Upcoming first: a booking that ends between the two requests then appears in both, never in neither.
  const upcoming = await fetchUpcomingBookings(signal);
  const past = await runtime().api.call(
    bookingRoutes.listBookings,
    { query: { period: 'past' } },
    { signal },
  );
  replaceCachedBookings([...upcoming, ...past.items], requestedAtMs);

  await Promise.all([
    scheduleReminders(),
    pruneDockPhotos(upcoming),
    upcoming.length > 0 && prefetchGuides(),
    ...user.roles.flatMap((role) => bookingPeriod.options.map((period) => prefetchBookingList(role, period))),
  ]);

  // Sequential and soonest first, so that a weak connection serves the next trip. The next sync retries failures.
  for (const booking of upcoming) {
    if (signal.aborted) break;
    await Promise.allSettled([
      downloadDockPhoto(booking),
      prefetchConversation(booking.conversationId),
      booking.familyId === user.id && prefetchChecklist(booking.id),
    ]);
  }
  return upcoming.length;
}
