export interface GuestsTables {
  guestLinks: { bookingId: string; token: string };
}
