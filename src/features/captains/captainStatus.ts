import {
  type CaptainProfile,
  POLICY_REMINDER_DAYS,
  policyDaysLeft,
} from '@eight-bells/contract/captains/profile';
import { formatDay } from '@eight-bells/contract/core/time';
import { t } from '../../i18n/t';

/** `action` is what the captain must do about the status; null where there is nothing to do. */
const STATUS_PRESENTATION = {
  suspended: { tone: 'danger', icon: 'block', action: null },
  pending: { tone: 'info', icon: 'hourglass-empty', action: null },
  rejected: { tone: 'danger', icon: 'error-outline', action: 'resubmit' },
  expired: { tone: 'danger', icon: 'event-busy', action: 'renew' },
  renewalPending: { tone: 'info', icon: 'hourglass-empty', action: null },
  renewalRejected: { tone: 'caution', icon: 'error-outline', action: 'resubmit' },
  expiring: { tone: 'caution', icon: 'schedule', action: 'renew' },
  verified: { tone: 'success', icon: 'verified-user', action: null },
} as const;

type CaptainStatus = keyof typeof STATUS_PRESENTATION;

function getVerificationStatus(profile: CaptainProfile): CaptainStatus {
  const isVerified = profile.verification === 'verified';
  if (profile.awaitsReview) return isVerified ? 'renewalPending' : 'pending';
  if (profile.rejectionReason !== null) return isVerified ? 'renewalRejected' : 'rejected';
  if (!isVerified) return 'expired';
  return policyDaysLeft(profile) <= POLICY_REMINDER_DAYS[0] ? 'expiring' : 'verified';
}

/** The status that matters most to the captain now. A suspension outranks every verification status. */
export function describeCaptainStatus(profile: CaptainProfile) {
  const status = profile.suspended ? 'suspended' : getVerificationStatus(profile);
  const { tone, icon, action } = STATUS_PRESENTATION[status];
  const title = t(`captains.status.${status}.title`);
  const body = t(`captains.status.${status}.body`, {
    date: formatDay(profile.policyExpiry, 'long'),
    reason: (profile.suspended ? profile.suspensionReason : profile.rejectionReason) ?? '',
  });
  return { status, action, panelProps: { tone, icon, title, body } };
}
