import { type CaptainProfile, papers } from '@eight-bells/contract/captains/profile';
import { problem } from '@eight-bells/contract/core/problem';
import { phoneNumber } from '@eight-bells/contract/input/contact';
import { photoUrl } from '@eight-bells/contract/photos/photo';
import { z } from 'zod';

/** A server photo URL, or the name of a kept file. Documents stay on the device until they are submitted. */
const photoReference = z.string().min(1, problem('photo_required'));

export const isUploadedPhoto = (reference: string): boolean => photoUrl.safeParse(reference).success;

export const papersForm = papers.extend({
  phone: phoneNumber,
  licencePhotoUrl: photoReference,
  certificateUrl: photoReference,
});

export type PapersFormValues = z.input<typeof papersForm>;
export type DocumentPhotoName = 'licencePhotoUrl' | 'certificateUrl';

export const EMPTY_PAPERS_VALUES: PapersFormValues = {
  phone: '',
  licenceNumber: '',
  licencePhotoUrl: '',
  insurer: '',
  policyNumber: '',
  policyExpiry: '',
  certificateUrl: '',
};

/** The latest submission or, where that was verified, the same with its policy date and certificate cleared. */
export function buildResubmissionValues(profile: CaptainProfile): PapersFormValues {
  const values = { ...papers.parse(profile.renewal ?? profile), phone: '' };
  const wasVerified = !profile.awaitsReview && profile.rejectionReason === null;
  return wasVerified ? { ...values, policyExpiry: '', certificateUrl: '' } : values;
}
