import { POLICY_REMINDER_DAYS, policyDaysLeft } from '@eight-bells/contract/captains/profile';
import { dayOf, shiftDay } from '@eight-bells/contract/core/time';
import { sql } from 'kysely';
import { alertUser } from '../alerts/alertUser';
import { applyQuietHours } from '../alerts/quietHours';
import type { Context } from '../core/context';
import { type Sweep, transactEach } from '../core/jobs';
import { policyEndedAlert, policyEndingAlert } from './alerts';
import { changeCaptain, requireLockedCaptain } from './captainRow';
import { captainToday } from './captainToday';

/** The first reminder day still ahead, or else the day after the policy's last. */
export const nextPolicyCheck = ({ policyExpiry, today }: { policyExpiry: string; today: string }): string =>
  POLICY_REMINDER_DAYS.map((days) => shiftDay(policyExpiry, -days)).find((day) => day > today) ??
  shiftDay(policyExpiry, 1);

async function checkPolicy(tx: Context, captainId: string) {
  const captain = await requireLockedCaptain(tx, captainId);
  const { verification, policyCheckOn, policyExpiry, awaitsReview, today } = captain;
  // Another server's sweep, or a renewal, may have come first.
  if (verification !== 'verified' || !policyCheckOn || policyCheckOn > today) return;

  if (policyDaysLeft(captain) < 0) {
    await changeCaptain(tx, captainId, { verification: 'expired' });
    await alertUser(tx, captainId, policyEndedAlert(policyExpiry, awaitsReview));
  } else {
    await changeCaptain(tx, captainId, { policyCheckOn: nextPolicyCheck(captain) });
    if (!awaitsReview) await alertUser(tx, captainId, policyEndingAlert(policyExpiry));
  }
}

export const checkPolicies: Sweep = {
  name: 'check-insurance-policies',
  run: async (ctx) => {
    // No harbor's date is later than this, which lets the index pass over everyone else.
    const latestDate = shiftDay(dayOf(ctx.clock.now().toISOString()), 1);
    const dueCaptains = await ctx.db
      .selectFrom('captains')
      .select('userId')
      .where('verification', '=', sql.lit('verified'))
      .where('policyCheckOn', '<=', latestDate)
      .where('policyCheckOn', '<=', captainToday(ctx))
      .execute();
    await transactEach(applyQuietHours(ctx), dueCaptains, (tx, { userId }) => checkPolicy(tx, userId));
  },
};
