import type { PayoutAccount, PayoutAccountInput } from '@eight-bells/contract/payouts/account';
import { selectDeletedUserId } from '../accounts/users';
import { alertUser } from '../alerts/alertUser';
import { requireLockedCaptain } from '../captains/captainRow';
import { type Context, transact } from '../core/context';
import { announceChange } from '../core/live';
import { refuse } from '../core/refusal';
import { type RateLimit, throttle } from '../core/throttle';
import { alertOperators } from '../payments/alertOperators';
import { buildAccountChangedAlert } from './alerts';

const ACCOUNT_RATE_LIMIT: RateLimit = { name: 'payout-account-changes', tries: 20, minutes: 60 };

export const findPayoutAccount = (ctx: Context, captainId: string) =>
  ctx.db.selectFrom('payoutAccounts').selectAll().where('captainId', '=', captainId).executeTakeFirst();

async function hasFailedPayout(ctx: Context, captainId: string): Promise<boolean> {
  const failedPayout = await ctx.db
    .selectFrom('payouts')
    .select('id')
    .where('captainId', '=', captainId)
    .where('paidAt', 'is', null)
    .where('status', '=', 'failed')
    .executeTakeFirst();
  return failedPayout !== undefined;
}

/** Stores the bank details in the gateway's vault. Of the numbers, only the last four digits are kept here. */
export async function savePayoutAccount(
  ctx: Context,
  captainId: string,
  input: PayoutAccountInput,
): Promise<PayoutAccount> {
  const gateway = ctx.gateway ?? refuse('payouts_unavailable');
  await throttle(ctx, ACCOUNT_RATE_LIMIT, captainId);
  const gatewayAccount = await gateway.storeBankAccount({ ...input, captainId });
  if (gatewayAccount === 'invalid') refuse('bank_account_rejected');
  if (gatewayAccount === 'unavailable') refuse('payouts_unavailable');

  const account = {
    holderName: input.holderName,
    lastFour: input.accountNumber.slice(-4),
    address: input.address,
  };
  const columns = {
    ...account,
    address: JSON.stringify(account.address),
    payoutAccountId: gatewayAccount.id,
  };
  await transact(ctx, async (tx) => {
    await requireLockedCaptain(tx, captainId);
    await tx.db
      .insertInto('payoutAccounts')
      .values({ captainId, ...columns })
      .onConflict((conflict) => conflict.column('captainId').doUpdateSet(columns))
      .execute();
    announceChange(tx, [captainId], ['/captain/payouts', '/captain/profile']);
    await alertUser(tx, captainId, buildAccountChangedAlert(account.lastFour));
    if (await hasFailedPayout(tx, captainId)) {
      await alertOperators(
        tx,
        'A failed payout has new bank details',
        'A captain with a failed payout has saved new bank details.',
      );
    }
  });
  return account;
}

/** Deletes the payout account of a deleted user. It is kept while any payout is still owed to them. */
export async function deleteUnusedPayoutAccount(tx: Context, userId: string): Promise<void> {
  const unpaidPayouts = tx.db
    .selectFrom('payouts')
    .select('id')
    .where('captainId', '=', userId)
    .where('paidAt', 'is', null);
  await tx.db
    .deleteFrom('payoutAccounts')
    .where('captainId', 'in', selectDeletedUserId(tx, userId))
    .where((eb) => eb.not(eb.exists(unpaidPayouts)))
    .execute();
}
