import { sql } from 'kysely';
import { alertUser } from '../alerts/alertUser';
import { applyQuietHours } from '../alerts/quietHours';
import { type Context, transact } from '../core/context';
import { dateIn } from '../core/harborTime';
import { eachDue, type Sweep } from '../core/jobs';
import { buildReplyReminderAlert, buildExpiryReminderAlert, buildOtherBoatsAlert } from './alerts';
import { endRequest } from './closeRequest';
import { expireDueOffers } from './expireOffers';
import { readOffer } from './readOffers';
import { isHeld, lockOffer, lockRequest, selectRequests } from './rows';
import { getReplyDeadline, unansweredSince } from './replyTimeout';

// The US time zone with the largest UTC offset. It bounds the index scan on `requests.date`.
const EARLIEST_ZONE = 'Pacific/Guam';

type DueQuery = (ctx: Context, now: Date) => { execute: () => Promise<{ id: string }[]> };

/** Runs `handler` for each due row in its own transaction. `handler` must lock the row and recheck it. */
const createSweepStep =
  (selectDue: DueQuery, handler: (tx: Context, id: string) => Promise<void>) => async (ctx: Context) =>
    eachDue(await selectDue(ctx, ctx.clock.now()).execute(), ({ id }) =>
      transact(ctx, (tx) => handler(tx, id)),
    );

/** Skips `offered` requests, because their open offer may be for a later date. */
const closePastRequests = createSweepStep(
  ({ db }, now) =>
    db
      .selectFrom('requests')
      .innerJoin('boats', 'boats.id', 'requests.boatId')
      .select('requests.id')
      .where('status', '=', sql.lit('new'))
      .where('date', '<', dateIn(now, EARLIEST_ZONE))
      .where('date', '<', sql<string>`(${now}::timestamptz at time zone boats.time_zone)::date`),
  async (tx, id) => {
    const request = await lockRequest(tx, id);
    const hasPassed = request.date < dateIn(tx.clock.now(), request.boat.timeZone);
    if (request.status === 'new' && hasPassed) await endRequest(tx, request, 'datePassed');
  },
);

const sendReplyReminders = createSweepStep(
  ({ db }, now) => db.selectFrom('requests').select('id').where('replyCheckAt', '<=', now),
  async (tx, id) => {
    const { replyCheckAt } = await lockRequest(tx, id);
    const now = tx.clock.now();
    if (!replyCheckAt || replyCheckAt > now) return;
    const request = await selectRequests(tx)
      .select(unansweredSince)
      .where('requests.id', '=', id)
      .executeTakeFirstOrThrow();

    const finalCheckAt =
      request.unansweredSince && getReplyDeadline(request.unansweredSince, 'showOtherBoats');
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
  },
);

const sendExpiryReminders = createSweepStep(
  ({ db }, now) =>
    db
      .selectFrom('offers')
      .select('id')
      .where('status', '=', sql.lit('open'))
      .where('remindAt', '<=', now)
      .where((eb) => eb.not(isHeld)),
  async (tx, id) => {
    const { remindAt, familyId } = await lockOffer(tx, id);
    if (!remindAt) return;
    await tx.db.updateTable('offers').set({ remindAt: null }).where('id', '=', id).execute();
    const offer = await readOffer(tx, id, familyId);
    if (offer.status === 'open' && offer.boat.listed)
      await alertUser(tx, familyId, buildExpiryReminderAlert(offer));
  },
);

// Expiry and closing run first, so that no reminder refers to an ended offer or request.
const STEPS = [expireDueOffers, closePastRequests, sendReplyReminders, sendExpiryReminders];

export const followUpRequests: Sweep = {
  name: 'follow-up-requests',
  run: (ctx) => eachDue(STEPS, (step) => step(applyQuietHours(ctx))),
};
