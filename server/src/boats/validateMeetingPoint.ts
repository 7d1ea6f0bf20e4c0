import type { MeetingPoint } from '@eight-bells/contract/boats/meetingPoint';
import { LIMITS } from '@eight-bells/contract/core/limits';
import type { Position } from '@eight-bells/contract/core/wire';
import { milesBetween } from '@eight-bells/contract/search/distance';
import type { Context } from '../core/context';
import { refuse } from '../core/refusal';
import { requireOwnPhotos } from '../photos/photos';

/** Refuses a `meeting` that is too far from `origin`, or whose dock photo `ownerId` did not upload. */
export async function validateMeetingPoint(
  tx: Context,
  ownerId: string,
  origin: Position,
  meeting: MeetingPoint,
): Promise<void> {
  if (milesBetween(origin, meeting) > LIMITS.searchRadiusMiles) {
    refuse('meeting_point_too_far', { field: 'meeting.lat', limit: LIMITS.searchRadiusMiles });
  }
  if (meeting.photoUrl) {
    await requireOwnPhotos(tx, { ownerId, purpose: 'dock' }, 'meeting.photoUrl', [meeting.photoUrl]);
  }
}
