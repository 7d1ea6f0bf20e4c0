import { REBOOKING_WINDOW_DAYS } from '@eight-bells/contract/bookings/rules';
import { DAY_MS, HOUR_MS } from '@eight-bells/contract/core/time';
import { type RawBuilder, sql } from 'kysely';
import { applyQuietHours } from '../alerts/quietHours';
import { lockCaptain } from '../captains/lockCaptain';
import type { Context } from '../core/context';
import { type Sweep, transactEach } from '../core/jobs';
import { cancelBooking } from './cancelBooking';
import { completeBooking } from './completeBooking';
import { sendReminders } from './notifications';

const AUTO_COMPLETE_DELAY_MS = 24 * HOUR_MS;

interface BookingSweepOptions {
  name: string;
  buildCondition: (nowMs: number) => RawBuilder<boolean>;
  handler: (tx: Context, bookingId: string) => Promise<void>;
}

/** Runs `handler` for each booking that matches the condition, rechecked under its captain's lock. */
function defineBookingSweep({ name, buildCondition, handler }: BookingSweepOptions): Sweep {
  const selectDue = (ctx: Context) =>
    ctx.db
      .selectFrom('bookings')
      .select(['id', 'captainId'])
      .where(buildCondition(ctx.clock.now().getTime()));
  return {
    name,
    run: async (ctx) =>
      transactEach(applyQuietHours(ctx), await selectDue(ctx).execute(), async (tx, { id, captainId }) => {
        await lockCaptain(tx, captainId);
        if (await selectDue(tx).where('id', '=', id).executeTakeFirst()) await handler(tx, id);
      }),
  };
}

const completionSweep = defineBookingSweep({
  name: 'complete-bookings',
  buildCondition: (nowMs) => {
    const latestEnd = new Date(nowMs - AUTO_COMPLETE_DELAY_MS);
    // The bound on start_time alone is redundant, but lets the query use confirmed_bookings_by_start.
    return sql`status = 'confirmed'
      and weather is distinct from 'postponed'
      and start_time <= ${latestEnd}
      and start_time + make_interval(mins => duration_min) <= ${latestEnd}
      and not exists (select from disputes where booking_id = bookings.id and closed_at is null)`;
  },
  handler: (tx, bookingId) => completeBooking(tx, bookingId),
});

const postponementSweep = defineBookingSweep({
  name: 'refund-postponed-bookings',
  buildCondition: (nowMs) => {
    const latestStart = new Date(nowMs - REBOOKING_WINDOW_DAYS * DAY_MS);
    return sql`status = 'confirmed' and weather = 'postponed' and start_time <= ${latestStart}`;
  },
  handler: (tx, bookingId) => cancelBooking(tx, bookingId, { actor: 'system' }),
});

const reminderSweep = defineBookingSweep({
  name: 'send-booking-reminders',
  buildCondition: (nowMs) => sql`remind_at <= ${new Date(nowMs)}`,
  handler: sendReminders,
});

export const BOOKING_SWEEPS = [completionSweep, postponementSweep, reminderSweep];
