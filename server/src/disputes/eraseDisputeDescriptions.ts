import { selectDeletedUserId } from '../accounts/users';
import type { Context } from '../core/context';

/** Does nothing unless the account is deleted. An open dispute keeps its text until it is closed. */
export async function eraseDisputeDescriptions(tx: Context, userId: string): Promise<void> {
  await tx.db
    .updateTable('disputes')
    .set({ description: '' })
    .where('reporterId', '=', selectDeletedUserId(tx, userId))
    .where('closedAt', 'is not', null)
    .execute();
}
