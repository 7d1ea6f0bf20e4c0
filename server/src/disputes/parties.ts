import type { DisputeSubject } from '@eight-bells/contract/disputes/dispute';
import type { Context } from '../core/context';
import { announceChange } from '../core/live';
import { refuse } from '../core/refusal';
import type { DisputeRow } from './tables';

interface Parties {
  familyId: string;
  /** Absent for an order. */
  captainId?: string;
}

function findParties({ db }: Context, { subject, subjectId }: DisputeSubject): Promise<Parties | undefined> {
  if (subject === 'order') {
    return db
      .selectFrom('orders')
      .select('userId as familyId')
      .where('id', '=', subjectId)
      .where('paymentId', 'is not', null)
      .executeTakeFirst();
  }
  return db
    .selectFrom(subject === 'booking' ? 'bookings' : 'conversations')
    .select(['familyId', 'captainId'])
    .where('id', '=', subjectId)
    .executeTakeFirst();
}

/** Refuses with `not_found` unless `userId` is a party to the record. */
export async function requireParty(ctx: Context, userId: string, subject: DisputeSubject): Promise<Parties> {
  const parties = (await findParties(ctx, subject)) ?? refuse('not_found');
  if (parties.familyId !== userId && parties.captainId !== userId) refuse('not_found');
  return parties;
}

/** A booking's dispute holds the payout, so both parties see it. Any other is private to its reporter. */
export const isSharedSubject = (subject: DisputeSubject['subject']): boolean => subject === 'booking';

export async function listConcernedUserIds(ctx: Context, dispute: DisputeRow): Promise<string[]> {
  if (!isSharedSubject(dispute.subject)) return [dispute.reporterId];
  const { familyId, captainId } = await requireParty(ctx, dispute.reporterId, dispute);
  return captainId ? [familyId, captainId] : [familyId];
}

export const announceDisputeChange = (tx: Context, userIds: readonly string[]): void =>
  announceChange(tx, userIds, ['/disputes', '/bookings', '/captain/payouts']);
