import type { Updateable } from 'kysely';
import type { Context } from '../core/context';
import { announceChange } from '../core/live';
import { refuse } from '../core/refusal';
import type { OrderRow, StoreTables } from './tables';

/** The lock order is the order, then its payment, then its products. */
export async function lockOrder(tx: Context, orderId: string): Promise<OrderRow> {
  const order = await tx.db
    .selectFrom('orders')
    .selectAll()
    .where('id', '=', orderId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return order ?? refuse('not_found');
}

export async function updateOrder(
  tx: Context,
  { id, userId }: OrderRow,
  changes: Updateable<StoreTables['orders']>,
): Promise<void> {
  await tx.db.updateTable('orders').set(changes).where('id', '=', id).execute();
  announceChange(tx, [userId], ['/orders']);
}
