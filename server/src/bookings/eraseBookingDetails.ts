import type { Context } from '../core/context';

/** Removes a deleted account's personal details from its bookings. Dates, amounts and trip records remain. */
export async function eraseBookingDetails(tx: Context, userId: string): Promise<void> {
  await tx.db.updateTable('bookings').set({ familyPhone: null }).where('familyId', '=', userId).execute();
  await tx.db
    .updateTable('bookings')
    .set({ meeting: '{}', whatToBring: [], backupContact: null, weatherNote: '' })
    .where('captainId', '=', userId)
    .execute();
}
