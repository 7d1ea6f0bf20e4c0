import { type CaptainProfile, policyDaysLeft } from '@eight-bells/contract/captains/profile';
import type { Context } from '../core/context';
import { refuse } from '../core/refusal';
import { findCaptain } from './captainRow';

export async function readCaptain(ctx: Context, captainId: string): Promise<CaptainProfile> {
  const captain = (await findCaptain(ctx, captainId)) ?? refuse('not_found');
  const payoutAccount = await ctx.db
    .selectFrom('payoutAccounts')
    .select('payoutAccountId')
    .where('captainId', '=', captainId)
    .executeTakeFirst();
  const isExpired = captain.verification === 'verified' && policyDaysLeft(captain) < 0;
  return {
    ...captain,
    verification: isExpired ? 'expired' : captain.verification,
    submittedAt: captain.submittedAt.toISOString(),
    suspended: captain.suspendedAt !== null,
    payoutAccountId: payoutAccount?.payoutAccountId ?? null,
  };
}
