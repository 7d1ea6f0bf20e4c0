export interface GuestsTables {
  guestLinks: { bookingId: string; token: string };
  calendarLinks: { bookingId: string; userId: string; tokenHash: string; expiresAt: Date };
}
