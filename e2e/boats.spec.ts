import { boatRoutes } from '@eight-bells/contract/boats/routes';
import { searchRoutes } from '@eight-bells/contract/search/routes';
import { givenBoat, givenCaptain } from '../dev/given/captains';
import { seedBooking } from '../dev/given/payments';
import { plainJpeg } from '../dev/given/photos';
import { continueTo, pickPhotos, selectHomeCity } from './support/captainForms';
import { expect, test } from './support/fixtures';
import { getButton, getTextbox } from './support/locators';

test('a captain adds a boat across a restart, and search finds it', async ({ world, openApp, appUrl }) => {
  const captain = await givenCaptain(world.ctx);
  const page = await openApp({ as: captain, path: '/boats' });
  await getButton(page, 'Add a boat').click();
  await getTextbox(page, 'Boat name').fill('Kestrel');
  await getTextbox(page, 'Guest capacity').fill('6');

  await continueTo(page, 'Photos');
  await pickPhotos(page, 'Add photos', [await plainJpeg(), await plainJpeg()]);
  await expect(page.getByText('2 of 12 added')).toBeVisible();

  await continueTo(page, 'Boarding and comfort');
  await page.getByRole('radio', { name: 'Wheelchair boarding' }).click();
  await page.getByRole('checkbox', { name: 'Restroom' }).click();

  await continueTo(page, 'Services and prices');
  await getButton(page, 'Add a price').click();
  await getTextbox(page, 'What it is for').fill('Two hours');
  await getTextbox(page, 'Amount').fill('$1,250');
  await getButton(page, 'Save price').click();

  await continueTo(page, 'Departure point');
  await selectHomeCity(page, 'Miami, FL');
  await getTextbox(page, 'Harbor or marina').fill('Dinner Key');
  await expect(page.getByText('Eastern Time')).toBeVisible();

  await continueTo(page, 'Meeting point');
  await getTextbox(page, 'Street address').fill('3400 Pan American Drive');
  await page.goto(`${appUrl}/boats`);
  await getButton(page, 'Finish adding your boat').click();
  await getButton(page, 'Place the pin at the center').click();
  await pickPhotos(page, /Photo of the dock/, [await plainJpeg()]);
  await expect(page.getByRole('img', { name: 'Photo of the dock' })).toBeVisible();

  await continueTo(page, 'What to bring');
  await getButton(page, 'A warm layer').click();
  await getButton(page, 'Add an item').click();
  await getTextbox(page, 'Item 2').fill('The permit');
  await getButton(page, 'Add boat').click();

  await expect(getButton(page, /Kestrel/)).toContainText('Up to 6 guests · From $1,250');
  const { items } = await world.call(null, searchRoutes.boats, { query: { city: 'Miami, FL' } });
  expect(await world.call(captain, boatRoutes.read, { params: { id: items[0].id } })).toMatchObject({
    name: 'Kestrel',
    photos: [expect.any(String), expect.any(String)],
    boarding: 'rollOn',
    hasRestroom: true,
    meeting: { address: '3400 Pan American Drive', photoUrl: expect.any(String) },
    whatToBring: ['A warm layer', 'The permit'],
  });
});

test('a boat moves to another coast together with its meeting point', async ({ world, openApp }) => {
  const { id, captain } = await givenBoat(world.ctx);
  const page = await openApp({ as: captain, path: `/captain/boats/${id}` });
  await getButton(page, /Departure point/).click();
  await selectHomeCity(page, 'Miami, FL');
  await continueTo(page, 'Meeting point');
  await expect(page.getByText('You changed the departure point')).toBeVisible();
  await getButton(page, 'Save changes').click();
  await expect(page.getByRole('alert')).toHaveText('Please place the pin on the map.');
  await getButton(page, 'Place the pin at the center').click();
  await getButton(page, 'Save changes').click();
  await expect(getButton(page, /Departure point/)).toContainText('Eastern Time');
});

test('a capacity below a booked party is refused beside its field', async ({ world, openApp }) => {
  const { boat, captain } = await seedBooking(world.ctx, { groupSize: 8 });
  const page = await openApp({ as: captain, path: `/captain/boats/${boat.id}/basics` });
  await getTextbox(page, 'Guest capacity').fill('7');
  await getButton(page, 'Save changes').click();
  await expect(page.getByRole('alert')).toContainText('A group of 8 is booked');
  await expect(getTextbox(page, 'Guest capacity')).toHaveAttribute('aria-invalid', 'true');
});

test('deleting a booked boat offers deactivation instead', async ({ world, openApp }) => {
  const { boat, captain } = await seedBooking(world.ctx);
  const page = await openApp({ as: captain, path: `/captain/boats/${boat.id}` });
  await getButton(page, 'Delete this boat').click();
  await getButton(page, 'Delete boat').click();
  await getButton(page, 'Deactivate it').click();
  await expect(page.getByRole('switch', { name: 'Active' })).not.toBeChecked();
});

test('a deleted boat leaves the list', async ({ world, openApp }) => {
  const { captain } = await givenBoat(world.ctx);
  const page = await openApp({ as: captain, path: '/boats', size: 'tabletWide' });
  await getButton(page, 'Delete this boat').click();
  await getButton(page, 'Delete boat').click();
  await expect(page.getByText('No boats yet')).toBeVisible();
});
