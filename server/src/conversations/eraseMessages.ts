import type { Context } from '../core/context';

/** Account deletion: clears the text and photos that `userId` sent. The rows stay, so `seq` keeps no gaps. */
export async function eraseMessages(tx: Context, userId: string): Promise<void> {
  await tx.db
    .updateTable('messages')
    .set({ text: '', photoUrl: null, contactHidden: false })
    .where('senderId', '=', userId)
    .execute();
  await tx.db.deleteFrom('blocks').where('blockerId', '=', userId).execute();
}
