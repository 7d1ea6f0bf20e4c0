import { alertUser } from '../alerts/alertUser';
import { type Context, transact } from '../core/context';
import { reinstatedAlert, suspendedAlert } from './alerts';
import { changeCaptain, requireLockedCaptain } from './captainRow';

/** Hides the captain's boats whatever their papers say. Bookings and conversations stay. */
export const suspendCaptain = (ctx: Context, { captainId, reason }: { captainId: string; reason: string }) =>
  transact(ctx, async (tx) => {
    const { suspendedAt } = await requireLockedCaptain(tx, captainId);
    if (suspendedAt) return;
    await changeCaptain(tx, captainId, { suspendedAt: tx.clock.now(), suspensionReason: reason });
    await alertUser(tx, captainId, suspendedAlert(reason));
  });

export const reinstateCaptain = (ctx: Context, captainId: string) =>
  transact(ctx, async (tx) => {
    const { suspendedAt } = await requireLockedCaptain(tx, captainId);
    if (!suspendedAt) return;
    await changeCaptain(tx, captainId, { suspendedAt: null, suspensionReason: null });
    await alertUser(tx, captainId, reinstatedAlert());
  });
