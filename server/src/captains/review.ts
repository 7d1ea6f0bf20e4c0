import { policyDaysLeft } from '@eight-bells/contract/captains/profile';
import { alertUser } from '../alerts/alertUser';
import { type Context, transact } from '../core/context';
import { refuse } from '../core/refusal';
import { rejectedAlert, verifiedAlert } from './alerts';
import { changeCaptain, requireLockedCaptain } from './captainRow';
import { nextPolicyCheck } from './checkPolicies';

interface Submission {
  captainId: string;
  /** The one that the operator was shown. */
  submissionId: string;
}

async function requireUnderReview(tx: Context, { captainId, submissionId }: Submission) {
  const captain = await requireLockedCaptain(tx, captainId);
  if (captain.submissionId !== submissionId) refuse('papers_changed');
  if (!captain.awaitsReview) refuse('papers_already_reviewed');
  return captain;
}

export const verifyCaptain = (ctx: Context, submission: Submission): Promise<void> =>
  transact(ctx, async (tx) => {
    const captain = await requireUnderReview(tx, submission);
    const { policyExpiry } = captain.renewal ?? captain;
    if (policyExpiry < captain.today) refuse('policy_date_passed');
    await changeCaptain(tx, captain.userId, {
      ...captain.renewal,
      renewal: null,
      verification: 'verified',
      policyCheckOn: nextPolicyCheck({ policyExpiry, today: captain.today }),
    });
    await alertUser(tx, captain.userId, verifiedAlert(policyExpiry, captain.suspendedAt !== null));
  });

/** Rejecting a renewal leaves the verified papers in force. */
export const rejectCaptain = (ctx: Context, verdict: Submission & { reason: string }): Promise<void> =>
  transact(ctx, async (tx) => {
    const captain = await requireUnderReview(tx, verdict);
    await changeCaptain(tx, captain.userId, {
      rejectionReason: verdict.reason,
      verification: captain.renewal ? captain.verification : 'rejected',
    });
    const listedThrough = captain.renewal && policyDaysLeft(captain) >= 0 ? captain.policyExpiry : null;
    await alertUser(tx, captain.userId, rejectedAlert(verdict.reason, listedThrough));
  });
