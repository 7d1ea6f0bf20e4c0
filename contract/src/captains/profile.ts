import { z } from 'zod';
import { DAY_MS } from '../core/time';
import { calendarDate, instant } from '../core/wire';
import { phoneNumber } from '../input/contact';
import { line } from '../input/text';
import { photoUrl } from '../photos/photo';

/** A captain's license and insurance. */
export const papers = z.object({
  licenceNumber: line(40).min(1),
  licencePhotoUrl: photoUrl,
  insurer: line(120).min(1),
  policyNumber: line(60).min(1),
  policyExpiry: calendarDate,
  certificateUrl: photoUrl,
});
export type Papers = z.infer<typeof papers>;

/** The phone number may be left out where the account has one. */
export const credentials = papers.extend({ phone: phoneNumber.optional() });
export type Credentials = z.infer<typeof credentials>;

const verification = z.enum(['pending', 'verified', 'rejected', 'expired']);
export type Verification = z.infer<typeof verification>;

export const captainProfile = papers.extend({
  userId: z.string(),
  verification,
  /** Newer papers, which wait for review or were rejected while the verified ones stand. */
  renewal: papers.nullable(),
  awaitsReview: z.boolean(),
  /** Why the latest papers were rejected. */
  rejectionReason: z.string().nullable(),
  submissionId: z.string(),
  submittedAt: instant,
  suspended: z.boolean(),
  suspensionReason: z.string().nullable(),
  payoutAccountId: z.string().nullable(),
  /** The date at the captain's departure points. */
  today: z.string(),
});
export type CaptainProfile = z.infer<typeof captainProfile>;

/** How many days before a policy's last day its captain is reminded, earliest first. */
export const POLICY_REMINDER_DAYS = [30, 7] as const;

/** Zero on the policy's last day, and negative once it has lapsed. */
export const policyDaysLeft = ({ policyExpiry, today }: { policyExpiry: string; today: string }): number =>
  (Date.parse(policyExpiry) - Date.parse(today)) / DAY_MS;
