import type { RequestReason, RequestStatus } from '@eight-bells/contract/planning/request';
import type { Context } from '../core/context';

export async function setRequestStatus(
  tx: Context,
  requestId: string,
  status: RequestStatus,
  reason: RequestReason | null = null,
): Promise<void> {
  await tx.db.updateTable('requests').set({ status, reason }).where('id', '=', requestId).execute();
}
