import { sql } from 'kysely';
import { alertUser } from '../alerts/alertUser';
import { applyQuietHours } from '../alerts/quietHours';
import type { Context } from '../core/context';
import { dateIn } from '../core/harborTime';
import { eachDue, type Sweep, transactEach } from '../core/jobs';
import { buildReplyReminderAlert, buildExpiryReminderAlert, buildOtherBoatsAlert } from './alerts';
import { endRequest } from './closeRequest';
import { expireDueOffers } from './expireOffers';
import { readOffer } from './readOffers';
import { isHeld, lockOffer, lockRequest, selectRequests } from './rows';
import { getReplyDeadline, unansweredSince } from './replyTimeout';

// The US time zone with the largest UTC offset. It bounds the index scan on `requests.date`.
const EARLIEST_ZONE = 'Pacific/Guam';

async function closePastRequest(tx: Context, { id }: { id: string }): Promise<void> {
  const request = await lockRequest(tx, id);
  const hasPassed = request.date < dateIn(tx.clock.now(), request.boat.timeZone);
  if (request.status === 'new' && hasPassed) await endRequest(tx, request, 'datePassed');
}

/** Skips `offered` requests, because their open offer may be for a later date. */
async function closePastRequests(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const requests = await ctx.db
    .selectFrom('requests')
    .innerJoin('boats', 'boats.id', 'requests.boatId')
    .select('requests.id')
    .where('status', '=', sql.lit('new'))
    .where('date', '<', dateIn(now, EARLIEST_ZONE))
    .where('date', '<', sql<string>`(${now}::timestamptz at time zone boats.time_zone)::date`)
    .execute();
  await transactEach(ctx, requests, closePastRequest);
}

async function sendReplyReminder(tx: Context, { id }: { id: string }): Promise<void> {
  const { replyCheckAt } = await lockRequest(tx, id);
  const now = tx.clock.now();
  if (!replyCheckAt || replyCheckAt > now) return;
  const request = await selectRequests(tx)
    .select(unansweredSince)
    .where('requests.id', '=', id)
    .executeTakeFirstOrThrow();

  const finalCheckAt = request.unansweredSince && getReplyDeadline(request.unansweredSince, 'showOtherBoats');
  if (finalCheckAt && replyCheckAt < finalCheckAt) {
    await alertUser(tx, request.captainId, buildReplyReminderAlert(request));
  }
  if (finalCheckAt && finalCheckAt <= now)
    await alertUser(tx, request.familyId, buildOtherBoatsAlert(request));
  await tx.db
    .updateTable('requests')
    .set({ replyCheckAt: finalCheckAt && finalCheckAt > now ? finalCheckAt : null })
    .where('id', '=', id)
    .execute();
}

async function sendReplyReminders(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const requests = await ctx.db
    .selectFrom('requests')
    .select('id')
    .where('replyCheckAt', '<=', now)
    .execute();
  await transactEach(ctx, requests, sendReplyReminder);
}

async function sendExpiryReminder(tx: Context, { id }: { id: string }): Promise<void> {
  const { remindAt, familyId } = await lockOffer(tx, id);
  if (!remindAt) return;
  await tx.db.updateTable('offers').set({ remindAt: null }).where('id', '=', id).execute();
  const offer = await readOffer(tx, id, familyId);
  if (offer.status === 'open' && offer.boat.listed)
    await alertUser(tx, familyId, buildExpiryReminderAlert(offer));
}

async function sendExpiryReminders(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const offers = await ctx.db
    .selectFrom('offers')
    .select('id')
    .where('status', '=', sql.lit('open'))
    .where('remindAt', '<=', now)
    .where((eb) => eb.not(isHeld))
    .execute();
  await transactEach(ctx, offers, sendExpiryReminder);
}

// Expiry and closing run first, so that no reminder refers to an ended offer or request.
const STEPS = [expireDueOffers, closePastRequests, sendReplyReminders, sendExpiryReminders];

export const followUpRequests: Sweep = {
  name: 'follow-up-requests',
  run: (ctx) => eachDue(STEPS, (step) => step(applyQuietHours(ctx))),
};
