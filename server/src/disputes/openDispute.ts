import type { DisputeSubject } from '@eight-bells/contract/disputes/dispute';
import { lockCaptain } from '../captains/lockCaptain';
import { type Context, transact } from '../core/context';
import { refuse } from '../core/refusal';
import { alertOperators } from '../payments/alertOperators';
import { announceDisputeChange, listConcernedUserIds, requireParty } from './parties';

/** Records a party's report, notifies the operators and returns the dispute's id. */
export const openDispute = (
  ctx: Context,
  reporterId: string,
  { subject, subjectId, description }: DisputeSubject & { description: string },
): Promise<string> =>
  transact(ctx, async (tx) => {
    const { captainId } = await requireParty(tx, reporterId, { subject, subjectId });
    // Completion and payout take this lock before they check for an open dispute.
    if (captainId) await lockCaptain(tx, captainId);

    const dispute = await tx.db
      .insertInto('disputes')
      .values({ reporterId, [`${subject}Id`]: subjectId, description, createdAt: tx.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!dispute) refuse('dispute_already_open');

    await alertOperators(tx, 'A problem was reported', `Someone reported a problem with their ${subject}.`);
    announceDisputeChange(tx, await listConcernedUserIds(tx, dispute));
    return dispute.id;
  });
