import { alertUser } from '../alerts/alertUser';
import { resendConfirmations } from '../bookings/notifications';
import type { Context, Viewer } from '../core/context';
import { enqueue } from '../core/jobs';
import { resendReceipts } from '../store/resendReceipts';
import { mailFormerAddress, phoneProved } from './alerts';
import { redeemCode } from './codes';
import { requireCurrentPassword } from './passwordChange';
import { mailCode, textCode } from './sendCode';
import { updateContactDetails } from './updateContactDetails';
import { lockAccount, readUser, type UserRow } from './users';

// That another account has an address or number is said only to someone who has just proved it theirs.

export async function requestEmailCode(
  ctx: Context,
  { userId }: Viewer,
  { email, currentPassword }: { email: string; currentPassword?: string },
): Promise<void> {
  const user = await readUser(ctx, userId);
  if (email !== user.email) await requireCurrentPassword(ctx, user, currentPassword);
  await mailCode(ctx, { purpose: 'proveEmail', to: email, userId });
}

export async function saveProvedEmail(tx: Context, previousUser: UserRow, email: string): Promise<UserRow> {
  const user = await updateContactDetails(tx, previousUser, { email, emailProved: true });
  const previousProvedEmail = previousUser.emailProved ? previousUser.email : null;
  if (previousProvedEmail === email) return user;

  if (previousProvedEmail) await enqueue(tx, mailFormerAddress, { to: previousProvedEmail });
  else await resendReceipts(tx, user.id);
  await resendConfirmations(tx, user.id);
  return user;
}

export const proveEmail = (
  ctx: Context,
  viewer: Viewer,
  { email, code }: { email: string; code: string },
): Promise<UserRow> =>
  redeemCode(ctx, { purpose: 'proveEmail', to: email, userId: viewer.userId }, code, async (tx) =>
    saveProvedEmail(tx, await lockAccount(tx, viewer), email),
  );

export const requestPhoneCode = (ctx: Context, { userId }: Viewer, phone: string): Promise<void> =>
  textCode(ctx, { purpose: 'provePhone', to: phone, userId });

export const provePhone = (
  ctx: Context,
  viewer: Viewer,
  { phone, code }: { phone: string; code: string },
): Promise<UserRow> =>
  redeemCode(ctx, { purpose: 'provePhone', to: phone, userId: viewer.userId }, code, async (tx) => {
    const user = await lockAccount(tx, viewer);
    if (user.emailProved) await alertUser(tx, user.id, phoneProved(phone));
    return updateContactDetails(tx, user, { phone, phoneProved: true });
  });
