import { bookingRoutes } from '@eight-bells/contract/bookings/routes';
import { savePhoto } from '@eight-bells/server/photos/photos';
import { givenBoat } from '../../dev/given/captains';
import { seedSharedBooking } from '../../dev/given/guests';
import { drawDock } from '../../dev/pictures/pictures';
import { expect, test } from '../support/fixtures';
import { goOffline } from '../support/network';
import { capture } from './capture';

const scrollToHeading = (page, name) =>
  page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());

async function seedChangedTrip(world) {
  const whatToBring = ['Flat, soft-soled shoes', 'The DD-214 and the flag, for military honors', 'Gloves'];
  const boat = await givenBoat(world.ctx, { whatToBring });
  const booking = await seedSharedBooking(world.ctx, { boat, inMemoryOf: 'Bartholomew Okafor-Villanueva' });
  const callAsCaptain = (route, body) =>
    world.call(booking.captain, route, { params: { id: booking.id }, body });
  const photo = await savePhoto(
    world.ctx,
    { ownerId: booking.captain.id, purpose: 'dock' },
    await drawDock(2),
  );
  const meeting = {
    ...boat.meeting,
    photoUrl: photo.url,
    directions:
      'Walk past the harbor office to the second gate.\nThe boat is on the left, with a blue canopy.',
    parking: 'The lot by the launch ramp is free until noon.',
    stepFreeRoute: 'Use the long ramp beside the fuel dock.',
  };
  const { change } = await callAsCaptain(bookingRoutes.updateDetails, { meeting });
  await world.call(booking.family, bookingRoutes.acknowledgeChange, {
    params: { id: booking.id },
    body: change,
  });
  await callAsCaptain(bookingRoutes.updateDetails, { meeting: { ...meeting, slip: '22' } });
  await callAsCaptain(bookingRoutes.setBackupContact, { name: 'Sam Whitlock', phone: '6195550142' });
  await callAsCaptain(bookingRoutes.postWeather, {
    status: 'watching',
    note: 'I will decide by 6 PM the day before.',
  });
  return { ...booking, callAsCaptain };
}

test('the Guides tab and Guide Detail', async ({ openApp }) => {
  const page = await openApp({ path: '/guides' });
  await expect(page.getByRole('button', { name: 'California' })).toBeVisible();
  await capture(page, 'guides-list');

  await page.getByLabel('Find a state').fill('Atlantis');
  await capture(page, 'guides-no-match');

  await page.getByLabel('Find a state').fill('ca');
  await page.getByRole('button', { name: 'California' }).click();
  await capture(page, 'guides-detail');
  await scrollToHeading(page, 'Who to ask');
  await capture(page, 'guides-sources');
});

test('the checklist', async ({ world, openApp }) => {
  const { id, family } = await seedChangedTrip(world);
  const page = await openApp({ as: family, path: `/bookings/${id}` });
  await page.getByRole('checkbox', { name: 'Get the California disposition permit' }).click();
  await scrollToHeading(page, 'What to bring');
  await capture(page, 'checklist-summary');

  await page.getByRole('button', { name: 'See the whole checklist' }).click();
  await capture(page, 'checklist');

  await goOffline(page);
  await page.getByRole('button', { name: 'Add your own item: On the day' }).click();
  await page
    .getByRole('textbox', { name: 'What to bring or do' })
    .fill('Dad’s Navy cap, from the hall closet');
  await capture(page, 'checklist-add');
  await page.getByRole('button', { name: 'Add to the checklist' }).click();
  await capture(page, 'checklist-offline');
});

test('the sharing sheets', async ({ world, openApp }) => {
  const { id, family } = await seedChangedTrip(world);
  const page = await openApp({ as: family, path: `/bookings/${id}` });
  await page.getByRole('button', { name: 'Tell your guests' }).click();
  await capture(page, 'guests-tell');
  await page.getByRole('button', { name: 'I have told them' }).click();

  await page.getByRole('button', { name: 'Share with family' }).click();
  await capture(page, 'guests-share');
});

test('the guest page', async ({ world, page }) => {
  const { guestUrl, callAsCaptain } = await seedChangedTrip(world);
  await page.goto(guestUrl);
  await capture(page, 'guests-page', { fullPage: true });

  await callAsCaptain(bookingRoutes.postWeather, { status: 'postponed', note: 'The swell is too high.' });
  await page.reload();
  await capture(page, 'guests-page-postponed');

  await callAsCaptain(bookingRoutes.cancelBooking, {});
  await page.reload();
  await capture(page, 'guests-page-canceled');
});
