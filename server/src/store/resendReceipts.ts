import { alertUser } from '../alerts/alertUser';
import type { Context } from '../core/context';
import { buildReceiptAlert } from './alerts';

/** Mails the receipts of undelivered orders. Call it when the user first proves an address. */
export async function resendReceipts(tx: Context, userId: string): Promise<void> {
  const orders = await tx.db
    .selectFrom('orders')
    .selectAll()
    .where('userId', '=', userId)
    .where('status', 'in', ['paid', 'shipped'])
    .execute();
  for (const order of orders) await alertUser(tx, userId, { ...buildReceiptAlert(order), sms: undefined });
}
