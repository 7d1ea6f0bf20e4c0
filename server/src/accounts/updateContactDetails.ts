import { redactListings } from '../boats/redactListings';
import { publishCaptainPhoneChange } from '../bookings/contacts';
import type { Context } from '../core/context';
import { updateUser, type UserRow } from './users';

type ContactColumns = Partial<Pick<UserRow, 'email' | 'emailProved' | 'phone' | 'phoneProved'>>;

/** Saves `changes` and updates the records that depend on them. A new number or address requires `lockAccount`. */
export async function updateContactDetails(
  tx: Context,
  previousUser: UserRow,
  changes: ContactColumns,
): Promise<UserRow> {
  const user = await updateUser(tx, previousUser.id, changes);
  if (!user.isCaptain) return user;

  const hasNewPhone = user.phone !== previousUser.phone;
  if (hasNewPhone || user.email !== previousUser.email) await redactListings(tx, user.id);
  if (hasNewPhone) await publishCaptainPhoneChange(tx, user.id);
  return user;
}
