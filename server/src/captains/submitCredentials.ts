import { randomUUID } from 'node:crypto';
import { type Credentials, policyDaysLeft } from '@eight-bells/contract/captains/profile';
import { type Context, transact } from '../core/context';
import { announceChange } from '../core/live';
import { refuse } from '../core/refusal';
import { requireOwnPhotos } from '../photos/photos';
import { changeCaptain, requireLockedCaptain } from './captainRow';

async function giveCaptainRole(tx: Context, userId: string, givenPhone: string | undefined) {
  const user = await tx.db
    .selectFrom('users')
    .select(['phone', 'phoneProved'])
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const phone = givenPhone ?? user.phone ?? refuse('required', { field: 'phone' });
  // A proved number signs its owner in, so only a code may replace it.
  if (user.phoneProved && phone !== user.phone) refuse('captain_phone_proved', { field: 'phone' });
  await tx.db.updateTable('users').set({ isCaptain: true, phone }).where('id', '=', userId).execute();
  announceChange(tx, [userId], ['/me']);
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
