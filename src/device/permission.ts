import { type PermissionResponse, PermissionStatus } from 'expo';
import type { Permission } from '../services/device';

export function readPermission({ status, canAskAgain }: PermissionResponse): Permission {
  if (status === PermissionStatus.GRANTED) return 'granted';
  if (status === PermissionStatus.UNDETERMINED) return 'unasked';
  return canAskAgain ? 'refused' : 'blocked';
}
