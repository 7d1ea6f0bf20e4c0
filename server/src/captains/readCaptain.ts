import { type CaptainProfile, policyDaysLeft } from '@eight-bells/contract/captains/profile';
import type { Context } from '../core/context';
import { refuse } from '../core/refusal';
import { findCaptain } from './captainRow';

export async function readCaptain(ctx: Context, captainId: string): Promise<CaptainProfile> {
  const captain = (await findCaptain(ctx, captainId)) ?? refuse('not_found');
  const hasLapsed = captain.verification === 'verified' && policyDaysLeft(captain) < 0;
  return {
    ...captain,
    verification: hasLapsed ? 'expired' : captain.verification,
    submittedAt: captain.submittedAt.toISOString(),
    suspended: captain.suspendedAt !== null,
    payoutAccountId: null,
  };
}
