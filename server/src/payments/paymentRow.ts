import type { Updateable } from 'kysely';
import { generateGatewayId } from '../adapters/gateway';
import type { Context } from '../core/context';
import { announceChange } from '../core/live';
import type { Payment, PaymentsTables } from './tables';

type NewPayment = { userId: string; amountCents: number } & ({ offerId: string } | { orderId: string });

export const selectPayment = (ctx: Context, id: string) =>
  ctx.db.selectFrom('payments').selectAll().where('id', '=', id);

/** Inserts an `open` payment and returns its id. Commit it with its hold before charging. */
export async function createPayment(tx: Context, fields: NewPayment): Promise<string> {
  const id = generateGatewayId('pay');
  const now = tx.clock.now();
  await tx.db
    .insertInto('payments')
    .values({ ...fields, id, createdAt: now, nextCheckAt: now })
    .execute();
  return id;
}

export async function updatePayment(
  tx: Context,
  { id, userId }: Payment,
  changes: Updateable<PaymentsTables['payments']>,
): Promise<void> {
  await tx.db.updateTable('payments').set(changes).where('id', '=', id).execute();
  if (changes.status || changes.holdReleasedAt) announceChange(tx, [userId], ['/payments']);
}
