import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { formatPhone } from '@eight-bells/contract/input/contact';
import { describe, expect, test } from 'vitest';
import { unusedPhone } from '../../../dev/given/accounts';
import { givenBoat, givenCaptain } from '../../../dev/given/captains';
import { seedBooking } from '../../../dev/given/payments';
import { requestCode } from '../accounts/support';
import { setUpBookingTests } from './support';

const { world, readAs, listMail } = await setUpBookingTests();

async function provePhone(captain, phone) {
  const code = await requestCode(world, captain, accountRoutes.requestPhoneCode, { phone });
  await world.call(captain, accountRoutes.provePhone, { body: { phone, code } });
}

async function seedBookingWithUnprovedPhone() {
  const captain = await givenCaptain(world.ctx, { phoneProved: false });
  return seedBooking(world.ctx, { boat: await givenBoat(world.ctx, { captain }) });
}

describe("a captain's new phone number", () => {
  test('is mailed to a booked family', async () => {
    const booking = await seedBooking(world.ctx);
    const phone = unusedPhone();
    await provePhone(booking.captain, phone);
    expect(await listMail(booking.family, /changed the details/)).toMatchObject([
      { text: expect.stringContaining(formatPhone(phone)) },
    ]);
  });

  test('is marked on the booking, also when it is not proved', async () => {
    const booking = await seedBookingWithUnprovedPhone();
    await world.call(booking.captain, accountRoutes.updateMe, { body: { phone: unusedPhone() } });
    const { change } = await readAs('family', booking);
    expect(change).toMatchObject({ fields: ['captainPhone'], isAcknowledged: false });
  });
});

test('proving the current phone number marks no change', async () => {
  const booking = await seedBookingWithUnprovedPhone();
  await provePhone(booking.captain, booking.captain.phone);
  expect((await readAs('family', booking)).change).toBeNull();
});
