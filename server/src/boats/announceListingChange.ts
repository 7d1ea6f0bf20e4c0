import { OPEN_STATUSES } from '@eight-bells/contract/planning/request';
import type { Context } from '../core/context';
import { announceChange } from '../core/live';

/** Requests and offers embed their boat, including `listed`, which enables Accept and Send offer. */
export async function announceListingChange(tx: Context, captainId: string): Promise<void> {
  const requests = await tx.db
    .selectFrom('requests')
    .select('familyId')
    .distinct()
    .where('captainId', '=', captainId)
    .where('status', 'in', OPEN_STATUSES)
    .execute();
  announceChange(tx, [captainId, ...requests.map(({ familyId }) => familyId)], ['/requests', '/offers']);
}
