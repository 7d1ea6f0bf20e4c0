import type { BackupContact } from '@eight-bells/contract/bookings/input';
import { type Context, transact } from '../core/context';
import { lockConfirmedBooking, selectBookingRows, updateBookingRow } from './bookingRow';
import { publishDetailChange } from './updateDetails';

export function setFamilyPhone(ctx: Context, bookingId: string, familyPhone: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const row = await lockConfirmedBooking(tx, bookingId);
    await updateBookingRow(tx, row, { familyPhone });
  });
}

export function setBackupContact(
  ctx: Context,
  bookingId: string,
  contact: BackupContact | null,
): Promise<void> {
  return transact(ctx, async (tx) => {
    const row = await lockConfirmedBooking(tx, bookingId);
    await updateBookingRow(tx, row, { backupContact: contact && JSON.stringify(contact) });
  });
}

/** Publishes the captain's new number on each upcoming booking. The caller holds the captain's lock. */
export async function publishCaptainPhoneChange(tx: Context, captainId: string): Promise<void> {
  const rows = await selectBookingRows(tx)
    .where('bookings.captainId', '=', captainId)
    .where('bookings.status', '=', 'confirmed')
    .execute();
  for (const row of rows) await publishDetailChange(tx, row, ['captainPhone']);
}
