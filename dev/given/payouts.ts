import type { PayoutAccountInput } from '@eight-bells/contract/payouts/account';
import { completeBooking } from '@eight-bells/server/bookings/completeBooking';
import type { Context } from '@eight-bells/server/core/context';
import { savePayoutAccount } from '@eight-bells/server/payouts/payoutAccount';
import { hoursEarlier } from '../sample/earlier';
import { TEST_BANK } from '../standIns/gateway/testNumbers';
import { type BookingOptions, seedBooking } from './payments';

const BOOKING_LEAD_DAYS = 10;

export const buildBankAccount = (overrides: Partial<PayoutAccountInput> = {}): PayoutAccountInput => ({
  holderName: 'Elena Marsh',
  routingNumber: TEST_BANK.routingNumber,
  accountNumber: TEST_BANK.accountNumber,
  address: { line1: '1220 Rosecrans Street', line2: '', city: 'San Diego', state: 'CA', zip: '92106' },
  ...overrides,
});

export const seedPayoutAccount = (ctx: Context, captainId: string, overrides?: Partial<PayoutAccountInput>) =>
  savePayoutAccount(ctx, captainId, buildBankAccount(overrides));

/** Creates a booking that was completed `daysAgo` days ago. With the default, its payout is due. */
export async function seedCompletedBooking(
  ctx: Context,
  { daysAgo = 4, ...options }: BookingOptions & { daysAgo?: number } = {},
) {
  const bookingContext = hoursEarlier(ctx, (daysAgo + BOOKING_LEAD_DAYS + 1) * 24);
  const booking = await seedBooking(bookingContext, { ...options, daysAhead: BOOKING_LEAD_DAYS });
  await completeBooking(hoursEarlier(ctx, daysAgo * 24), booking.id);
  return booking;
}
