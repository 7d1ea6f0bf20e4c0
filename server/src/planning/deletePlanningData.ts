import type { Context } from '../core/context';
import { closeOpenRequests } from './closeRequest';

/** Closes the open requests of `userId` in both roles, and deletes their request text and saved replies. */
export async function deletePlanningData(tx: Context, userId: string): Promise<void> {
  await closeOpenRequests(tx, { familyId: userId }, 'accountDeleted');
  await closeOpenRequests(tx, { captainId: userId }, 'accountDeleted');
  await tx.db
    .updateTable('requests')
    .set({ wishes: '', inMemoryOf: '', mobilityNeeds: '' })
    .where('familyId', '=', userId)
    .execute();
  await tx.db.deleteFrom('savedReplies').where('captainId', '=', userId).execute();
}
