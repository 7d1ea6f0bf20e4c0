import type { Context } from '../core/context';

/** Deletes the items and ticks of every booking whose family is `userId`. */
export async function deleteChecklists({ db }: Context, userId: string): Promise<void> {
  const bookingIds = db.selectFrom('bookings').select('id').where('familyId', '=', userId);
  await db.deleteFrom('checklistItems').where('bookingId', 'in', bookingIds).execute();
  await db.deleteFrom('checklistTicks').where('bookingId', 'in', bookingIds).execute();
}
