import { randomUUID } from 'node:crypto';
import { type Credentials, policyDaysLeft } from '@eight-bells/contract/captains/profile';
import { recordPhone } from '../accounts/profile';
import { readUser, updateUser } from '../accounts/users';
import { type Context, transact } from '../core/context';
import { refuse } from '../core/refusal';
import { requireOwnPhotos } from '../photos/photos';
import { changeCaptain, requireLockedCaptain } from './captainRow';

async function giveCaptainRole(tx: Context, userId: string, phone: string | undefined) {
  if (phone) await recordPhone(tx, userId, phone);
  const user = await readUser(tx, userId);
  if (!user.phone) refuse('required', { field: 'phone' });
  if (!user.isCaptain) await updateUser(tx, userId, { isCaptain: true, activeMode: 'captain' });
}

/** Puts papers up for review and returns the submission's id. A verified captain stays listed meanwhile. */
export function submitCredentials(ctx: Context, userId: string, { phone, ...papers }: Credentials) {
  return transact(ctx, async (tx) => {
    const owner = { ownerId: userId, purpose: 'document' } as const;
    await requireOwnPhotos(tx, owner, 'licencePhotoUrl', [papers.licencePhotoUrl]);
    await requireOwnPhotos(tx, owner, 'certificateUrl', [papers.certificateUrl]);

    const submission = { submissionId: randomUUID() as string, submittedAt: tx.clock.now() };
    await tx.db
      .insertInto('captains')
      .values({ userId, ...papers, ...submission })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const captain = await requireLockedCaptain(tx, userId);
    if (papers.policyExpiry < captain.today) refuse('policy_date_passed', { field: 'policyExpiry' });
    await giveCaptainRole(tx, userId, phone);

    const isRenewal = captain.verification === 'verified' && policyDaysLeft(captain) >= 0;
    await changeCaptain(tx, userId, {
      ...(isRenewal
        ? { renewal: JSON.stringify(papers) }
        : { ...papers, verification: 'pending', renewal: null }),
      ...submission,
      rejectionReason: null,
    });
    return submission.submissionId;
  });
}
