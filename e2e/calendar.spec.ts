import { planningRoutes } from '@eight-bells/contract/planning/routes';
import { givenPerson } from '../dev/given/accounts';
import { givenBoat, HARBORS } from '../dev/given/captains';
import { seedBooking } from '../dev/given/payments';
import { DEFAULT_OFFER, seedOffer, seedRequest } from '../dev/given/planning';
import { expect, test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';

const DATE = '2031-10-15';
const DATE_LABEL = 'Wednesday, October 15, 2031';

test.use({ worldOptions: { now: '2031-10-02T20:00:00Z' } });

test('acceptance check 9: a booking is on the calendar, and its date cannot be offered again', async ({
  world,
  openApp,
}) => {
  const { id: requestId, boat, captain } = await seedRequest(world.ctx, { date: DATE });
  const family = await givenPerson(world.ctx, { name: 'Walter Brandt' });
  const booking = await seedBooking(world.ctx, { boat, family, date: DATE });

  const page = await openApp({ as: captain, path: '/calendar' });
  await expect(page.getByText('9:00 AM PDT · Walter Brandt')).toBeVisible();
  await getButton(page, `${DATE_LABEL}, Booked`).click();
  await expect(page).toHaveURL(new RegExp(`/bookings/${booking.id}`));

  const offerPage = await openApp({ as: captain, path: `/requests/${requestId}/offer` });
  await getButton(offerPage, /^Date: /).click();
  await expect(getButton(offerPage, `${DATE_LABEL}, not available`)).toBeDisabled();
  const offerAttempt = world.call(captain, planningRoutes.sendOffer, {
    body: { ...DEFAULT_OFFER, requestId },
  });
  await expect(offerAttempt).rejects.toMatchObject({ code: 'day_taken' });
});

test('a Honolulu captain blocks the 15th, and a phone in New York is refused only the 15th', async ({
  world,
  openApp,
}) => {
  const boat = await givenBoat(world.ctx, HARBORS.honolulu);
  const captainPage = await openApp({
    as: boat.captain,
    path: '/calendar',
    context: { timezoneId: 'Pacific/Honolulu' },
  });
  await getButton(captainPage, DATE_LABEL).click();
  await expect(getButton(captainPage, `${DATE_LABEL}, Blocked`)).toBeVisible();

  const familyPage = await openApp({
    as: await givenPerson(world.ctx),
    path: `/boats/${boat.id}/request`,
    context: { timezoneId: 'America/New_York' },
  });
  await getButton(familyPage, /^Date: /).click();
  await expect(getButton(familyPage, /October 15, 2031/)).toBeDisabled();
  await expect(getButton(familyPage, /October 14, 2031/)).toBeEnabled();
  await expect(getButton(familyPage, /October 16, 2031/)).toBeEnabled();
});

test('a second tap unblocks a day in a later month', async ({ world, openApp }) => {
  const { captain } = await givenBoat(world.ctx);
  const page = await openApp({ as: captain, path: '/calendar' });
  const monthResponse = page.waitForResponse(/month=2031-11/);
  await getButton(page, 'Next month').click();
  await monthResponse;
  await expect(page.getByText('Nothing planned this month')).toBeVisible();
  await getButton(page, 'Monday, November 3, 2031').click();
  await getButton(page, 'Monday, November 3, 2031, Blocked').click();
  await expect(getButton(page, 'Monday, November 3, 2031')).toBeVisible();
});

test('blocking a day with an open offer asks first, then withdraws the offer', async ({ world, openApp }) => {
  const { id, captain, family } = await seedOffer(world.ctx, { date: DATE });
  const page = await openApp({ as: captain, path: '/calendar' });
  await getButton(page, `${DATE_LABEL}, 1 open offer`).click();
  await expect(getVisibleText(page, 'Blocking it withdraws the offer')).toBeVisible();
  await getButton(page, 'Block and withdraw the offer').click();
  await expect(getButton(page, `${DATE_LABEL}, Blocked`)).toBeVisible();
  expect((await world.call(family, planningRoutes.readOffer, { params: { id } })).status).toBe('withdrawn');
});
