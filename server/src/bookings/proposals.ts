import { randomUUID } from 'node:crypto';
import type { ProposalInput, StartInput } from '@eight-bells/contract/bookings/input';
import type { Role } from '@eight-bells/contract/core/wire';
import type { BoatDays } from '@eight-bells/contract/planning/boat';
import { claimDay, freeDay } from '../calendar/captainDays';
import { type Context, transact } from '../core/context';
import { dateIn, fromWallClock, zoned } from '../core/harborTime';
import { refuse } from '../core/refusal';
import { getRefundDeadlines } from '../payments/refundDeadlines';
import { requireFreeDay } from '../planning/checkTrip';
import { readCaptainDays, requireFutureDay, resolveStartTime } from '../planning/tripDays';
import { withdrawOffersForDay } from '../planning/withdrawOffersForDay';
import { type BookingRow, getBookingRow, lockConfirmedBooking, updateBookingRow } from './bookingRow';
import { publishBookingEvent } from './notifications';
import { getNextReminderTime } from './schedule';
import type { StoredProposal } from './tables';

function holdsDay(row: BookingRow, date: string): boolean {
  return row.date === date && row.weather !== 'postponed';
}

/** The captain's free days plus the booking's own, which stays available for a change of time on the day. */
export async function readAvailableDays(ctx: Context, bookingId: string): Promise<BoatDays> {
  const row = await getBookingRow(ctx, bookingId);
  const { from, to, taken } = await readCaptainDays(ctx, row.captainId, row.timeZone);
  const isTripDay = row.date === dateIn(ctx.clock.now(), row.timeZone);
  return { from: isTripDay ? row.date : from, to, taken: taken.filter((date) => !holdsDay(row, date)) };
}

export async function previewRefundDeadlines(
  ctx: Context,
  bookingId: string,
  { date, localTime }: StartInput,
) {
  const { amountCents, timeZone } = await getBookingRow(ctx, bookingId);
  return {
    refundDeadlines: getRefundDeadlines(amountCents, fromWallClock(date, localTime, timeZone), timeZone),
  };
}

/** A proposal holds no day. The current start stands until the other side accepts. */
export function proposeDate(
  ctx: Context,
  bookingId: string,
  actor: Role,
  { date, localTime, note }: ProposalInput,
): Promise<void> {
  return transact(ctx, async (tx) => {
    const row = await lockConfirmedBooking(tx, bookingId);
    if (date !== row.date) requireFutureDay(tx, date, row.timeZone);
    const startTime = resolveStartTime(tx, date, localTime, row.timeZone);
    const startMs = startTime.getTime();
    if (!holdsDay(row, date)) await requireFreeDay(tx, row.captainId, date);
    else if (startMs === row.startTime.getTime()) refuse('start_unchanged', { field: 'date' });

    const pending = row.proposal;
    const isDuplicate = pending?.proposedBy === actor && pending.startMs === startMs && pending.note === note;
    if (isDuplicate) return;

    const proposal: StoredProposal = { id: randomUUID(), proposedBy: actor, startMs, note };
    await updateBookingRow(tx, row, { proposal: JSON.stringify(proposal) });
    const start = zoned('startTime', startTime, row.timeZone);
    await publishBookingEvent(tx, bookingId, {
      actor,
      event: { kind: 'dateProposed', actor, ...start },
      note,
    });
  });
}

function requirePendingProposal({ proposal }: BookingRow, proposalId: string, now: Date): StoredProposal {
  const isPending = proposal?.id === proposalId && proposal.startMs > now.getTime();
  return isPending ? proposal : refuse('proposal_not_pending');
}

/** Swaps the captain's days in one transaction, so a refusal leaves the current day booked. */
export function acceptProposal(
  ctx: Context,
  bookingId: string,
  actor: Role,
  proposalId: string,
): Promise<void> {
  return transact(ctx, async (tx) => {
    const row = await lockConfirmedBooking(tx, bookingId);
    const { captainId, offerId, timeZone } = row;
    const now = tx.clock.now();
    const proposal = requirePendingProposal(row, proposalId, now);
    if (proposal.proposedBy === actor) refuse('own_proposal');

    const startTime = new Date(proposal.startMs);
    const date = dateIn(startTime, timeZone);
    await freeDay(tx, offerId);
    if (!(await claimDay(tx, { captainId, date, kind: 'booked', offerId }))) refuse('day_taken');
    await withdrawOffersForDay(tx, captainId, date);

    await updateBookingRow(tx, row, {
      date,
      startTime,
      proposal: null,
      weather: null,
      weatherNote: '',
      weatherPostedAt: null,
      remindAt: getNextReminderTime(startTime, now),
      revision: row.revision + 1,
    });
    const start = zoned('startTime', startTime, timeZone);
    await publishBookingEvent(tx, bookingId, { actor, event: { kind: 'dateAccepted', ...start } });
  });
}

/** Declines the other side's proposal, or withdraws the actor's own. */
export function declineProposal(
  ctx: Context,
  bookingId: string,
  actor: Role,
  proposalId: string,
): Promise<void> {
  return transact(ctx, async (tx) => {
    const row = await lockConfirmedBooking(tx, bookingId);
    const { proposedBy } = requirePendingProposal(row, proposalId, tx.clock.now());
    await updateBookingRow(tx, row, { proposal: null });
    const reason = proposedBy === actor ? 'withdrawn' : 'declined';
    await publishBookingEvent(tx, bookingId, { actor, event: { kind: 'proposalEnded', reason } });
  });
}
