import { bookingRoutes } from '@eight-bells/contract/bookings/routes';
import { givenBoat } from '../dev/given/captains';
import { seedBooking } from '../dev/given/payments';
import { expect, test } from './support/fixtures';
import { goOffline, goOnline } from './support/network';
import { waitUntilSaved } from './support/savedData';

const getCheckbox = (page, name) => page.getByRole('checkbox', { name, exact: true });

test("offline changes survive a restart and the captain's edit, then reach another device", async ({
  world,
  openApp,
}) => {
  const boat = await givenBoat(world.ctx, { whatToBring: ['A framed photograph', 'Gloves'] });
  const { id, family, captain } = await seedBooking(world.ctx, { boat });
  const path = `/bookings/${id}/checklist`;
  const phone = await openApp({ as: family, path });
  const tablet = await openApp({ as: family, path, size: 'tablet' });
  await waitUntilSaved(phone, 'checklist');

  await goOffline(phone);
  await getCheckbox(phone, 'A framed photograph').click();
  await phone.getByRole('button', { name: 'Add your own item: On the day' }).click();
  await phone.getByRole('textbox', { name: 'What to bring or do' }).fill('Dad’s cap');
  await phone.getByRole('button', { name: 'Add to the checklist' }).click();
  await getCheckbox(phone, 'Dad’s cap').click();
  await phone.reload();
  await expect(getCheckbox(phone, 'Dad’s cap')).toBeChecked();

  await getCheckbox(tablet, 'Flat shoes').click();
  const whatToBring = ['The flag', 'A framed photograph'];
  await world.call(captain, bookingRoutes.updateDetails, { params: { id }, body: { whatToBring } });
  await goOnline(phone);

  for (const page of [phone, tablet]) {
    for (const name of ['A framed photograph', 'Dad’s cap', 'Flat shoes']) {
      await expect(getCheckbox(page, name)).toBeChecked();
    }
    await expect(getCheckbox(page, 'The flag')).not.toBeChecked();
  }

  await tablet.getByRole('button', { name: 'Remove Dad’s cap' }).click();
  await tablet.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(getCheckbox(phone, 'Dad’s cap')).toBeHidden();
});

test("a new booking lists the captain's items in Booking Detail", async ({ world, openApp }) => {
  const boat = await givenBoat(world.ctx, { whatToBring: ['A framed photograph'] });
  const { id, family } = await seedBooking(world.ctx, { boat });
  const page = await openApp({ as: family, path: `/bookings/${id}` });
  await expect(page.getByText('A framed photograph')).toBeVisible();
});

test('a tick in Booking Detail appears in the whole checklist', async ({ world, openApp }) => {
  const { id, family } = await seedBooking(world.ctx);
  const page = await openApp({ as: family, path: `/bookings/${id}` });
  await getCheckbox(page, 'Get the California disposition permit').click();
  await page.getByRole('button', { name: 'See the whole checklist' }).click();
  const section = page.getByRole('group', { name: 'Before you travel' });
  await expect(getCheckbox(section, 'Get the California disposition permit')).toBeChecked();
});

test('from the day before the trip, the checklist opens at the items for the day', async ({
  world,
  openApp,
}) => {
  const { id, family } = await seedBooking(world.ctx, { daysAhead: 1 });
  const page = await openApp({ as: family, path: `/bookings/${id}` });
  await page.getByRole('button', { name: 'See the whole checklist' }).click();
  await expect(page.getByRole('heading', { name: 'On the day' })).toBeInViewport();
  await expect(page.getByRole('heading', { name: 'Before you travel' })).not.toBeInViewport();
});
