import { guestRoutes } from '@eight-bells/contract/guests/routes';
import { useRead } from '../../hooks/useRead';

/** Saved on the device, because a text message can often be sent where there is no data connection. */
export function useGuestUrl(bookingId: string): string | null {
  return useRead(guestRoutes.readLink, { params: { id: bookingId } }, { saved: 'always' }).data?.url ?? null;
}
