import { deleteBoat } from '../boats/deleteBoat';
import { boatsOf } from '../boats/ownBoats';
import type { Context } from '../core/context';
import { changeCaptain } from './captainRow';
import { lockCaptain } from './lockCaptain';

/** For a deleted account. Each boat keeps its name, harbor and prices for the records that mention it. */
export async function forgetCaptain(tx: Context, captainId: string): Promise<void> {
  await lockCaptain(tx, captainId);
  for (const { id } of await boatsOf(tx, captainId).execute()) await deleteBoat(tx, captainId, id);
  await tx.db
    .updateTable('boats')
    .set({ description: '', photos: [], meeting: '{}', whatToBring: [] })
    .where('captainId', '=', captainId)
    .execute();
  await tx.db
    .deleteFrom('captainDays')
    .where((day) => day.and({ captainId, kind: 'blocked' }))
    .execute();
  await changeCaptain(tx, captainId, {
    licenceNumber: '',
    licencePhotoUrl: '',
    insurer: '',
    policyNumber: '',
    certificateUrl: '',
    verification: 'expired',
    renewal: null,
    rejectionReason: null,
    suspensionReason: null,
  });
}
