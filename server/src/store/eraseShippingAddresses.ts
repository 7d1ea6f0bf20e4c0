import { selectDeletedUserId } from '../accounts/users';
import type { Context } from '../core/context';

/** Does nothing unless the account is deleted. A paid order keeps its address until it ships or is refunded. */
export async function eraseShippingAddresses(tx: Context, userId: string): Promise<void> {
  await tx.db
    .updateTable('orders')
    .set({ shippingAddress: null })
    .where('userId', '=', selectDeletedUserId(tx, userId))
    .where('status', '<>', 'paid')
    .execute();
}
