import type { Booking } from '@eight-bells/contract/bookings/booking';
import type { BookingPeriod } from '@eight-bells/contract/bookings/input';
import { bookingRoutes } from '@eight-bells/contract/bookings/routes';
import type { Route } from '@eight-bells/contract/core/route';
import type { Role } from '@eight-bells/contract/core/wire';
import type { Query } from '@tanstack/react-query';
import { useRead, useReadPages } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';
import { pagesOptions, pathKey, readOptions } from '../../services/reads';
import { runtime } from '../../services/runtime';
import { useSession } from '../../store/session';

const PERSISTENCE = { saved: 'always' } as const;
const { listBookings, readBooking } = bookingRoutes;

export const BOOKINGS_QUERY_KEY = pathKey(listBookings.path);

const buildDetailOptions = (id: string) => readOptions(readBooking, { params: { id } }, PERSISTENCE);

const isDetailQuery = ({ queryKey }: Query) => queryKey.length === 2 && typeof queryKey[1] === 'string';

export function useBooking(id: string) {
  return useRead(readBooking, { params: { id } }, PERSISTENCE);
}

export function useBookingList(role: Role, period: BookingPeriod) {
  return useReadPages(listBookings, { query: { role, period } }, PERSISTENCE);
}

export function prefetchBookingList(role: Role, period: BookingPeriod): Promise<void> {
  return runtime().queryClient.prefetchInfiniteQuery(
    pagesOptions(listBookings, { query: { role, period } }, PERSISTENCE),
  );
}

/** A mutation whose response is the updated booking. */
export function useBookingWrite<R extends Route & Pick<typeof readBooking, 'response'>>(route: R) {
  return useWrite(route, {
    refreshes: [listBookings.path, '/requests', '/captain/calendar'],
    onSuccess: (booking) => cacheBooking(booking, Date.now()),
  });
}

function isCachedAfter(id: string, timeMs: number): boolean {
  const state = runtime().queryClient.getQueryState(buildDetailOptions(id).queryKey);
  return (state?.dataUpdatedAt ?? 0) > timeMs;
}

/** Stores `booking` as a persisted detail query, unless a copy has arrived since `requestedAtMs`. */
export function cacheBooking(booking: Booking, requestedAtMs: number): void {
  // A mutation's response can arrive after its user has signed out.
  const userId = useSession.getState().user?.id;
  if (userId !== booking.familyId && userId !== booking.captainId) return;
  if (isCachedAfter(booking.id, requestedAtMs)) return;

  const { queryClient } = runtime();
  const options = buildDetailOptions(booking.id);
  // setQueryData alone would create the query without the `meta` that marks it for persistence.
  void queryClient.ensureQueryData({ ...options, initialData: booking });
  queryClient.setQueryData(options.queryKey, booking);
}

/** Removes the booking and the queries under its path, unless it is on screen or newer than `requestedAtMs`. */
export function evictBooking(id: string, requestedAtMs: number): void {
  if (isCachedAfter(id, requestedAtMs)) return;
  runtime().queryClient.removeQueries({ queryKey: buildDetailOptions(id).queryKey, type: 'inactive' });
}

export function listCachedBookings(): Booking[] {
  return runtime()
    .queryClient.getQueriesData<Booking>({ queryKey: BOOKINGS_QUERY_KEY, predicate: isDetailQuery })
    .flatMap(([, booking]) => booking ?? []);
}
