import { sql } from 'kysely';
import type { Context } from '../core/context';

const LAST_US_ZONE = 'Pacific/Pago_Pago';

/**
 * For a query on `captains`: the date at the captain's departure points. A day is over only when it has ended
 * at all of them or, for a captain with no boat, everywhere in the country.
 */
export function captainToday({ clock }: Context) {
  const now = sql`${clock.now()}::timestamptz`;
  return sql<string>`(
    select coalesce(min(${now} at time zone time_zone), ${now} at time zone ${sql.lit(LAST_US_ZONE)})::date
    from boats where captain_id = captains.user_id and deleted_at is null
  )`;
}
