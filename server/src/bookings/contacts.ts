import type { BackupContact } from '@eight-bells/contract/bookings/input';
import { type Context, transact } from '../core/context';
import { lockConfirmedBooking, updateBookingRow } from './bookingRow';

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
