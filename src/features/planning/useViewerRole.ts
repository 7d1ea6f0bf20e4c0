import { getParticipantRole } from '@eight-bells/contract/core/roles';
import type { Role } from '@eight-bells/contract/core/wire';
import { useUser } from '../../store/session';

/** The signed-in user's role on a request or offer. It is independent of the app's current mode. */
export function useViewerRole(record: { captainId: string }): Role {
  return getParticipantRole(record, useUser()?.id);
}
