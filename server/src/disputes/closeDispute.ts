import { formatDollars } from '@eight-bells/contract/core/money';
import type { DisputeResolution } from '@eight-bells/contract/disputes/dispute';
import { type Alert, alertUser } from '../alerts/alertUser';
import { type Context, transact } from '../core/context';
import { refuse } from '../core/refusal';
import { eraseDisputeDescriptions } from './eraseDisputeDescriptions';
import { announceDisputeChange, listConcernedUserIds } from './parties';
import type { DisputeRow } from './tables';

interface DisputeOutcome {
  resolution: DisputeResolution;
  refundCents?: number;
  /** Shown to every user whom the dispute concerns. */
  note: string;
}

function buildOutcomeAlert({ subject, subjectId, resolution, refundCents, outcomeNote }: DisputeRow): Alert {
  const paragraphs = [`Eight Bells support has reviewed the problem reported with your ${subject}.`];
  if (resolution === 'cancelled') paragraphs.push(`The ${subject} is canceled.`);
  if (refundCents > 0) paragraphs.push(`${formatDollars(refundCents)} goes back to the card that paid.`);
  if (outcomeNote) paragraphs.push(`Support wrote:\n${outcomeNote}`);
  return {
    subject: 'The reported problem has been reviewed',
    paragraphs,
    sms: 'Support has reviewed the report.',
    path: `/report/${subject}/${subjectId}`,
    essential: true,
  };
}

/**
 * Records the outcome and notifies the users concerned. It moves no money: the caller refunds or cancels in
 * the same transaction, which `dispute_closed` rolls back if another operator was first.
 */
export const closeDispute = (
  ctx: Context,
  disputeId: string,
  { resolution, refundCents = 0, note }: DisputeOutcome,
): Promise<void> =>
  transact(ctx, async (tx) => {
    const dispute = await tx.db
      .updateTable('disputes')
      .set({ closedAt: tx.clock.now(), resolution, refundCents, outcomeNote: note })
      .where('id', '=', disputeId)
      .where('closedAt', 'is', null)
      .returningAll()
      .executeTakeFirst();
    if (!dispute) refuse('dispute_closed');

    const userIds = await listConcernedUserIds(tx, dispute);
    for (const userId of userIds) await alertUser(tx, userId, buildOutcomeAlert(dispute));
    await eraseDisputeDescriptions(tx, dispute.reporterId);
    announceDisputeChange(tx, userIds);
  });
