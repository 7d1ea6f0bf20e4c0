import { givenCaptain } from '../../dev/given/captains';
import { BOAT_VIEWS, drawBoat } from '../../dev/pictures/pictures';
import { verifyCaptain } from '@eight-bells/server/captains/review';
import { continueTo, pickPhotos, selectHomeCity } from '../support/captainForms';
import { expect, test } from '../support/fixtures';
import { getButton, getTextbox } from '../support/locators';
import { capture } from './capture';

const BOAT_NAME = 'Spirit of the Western Approaches';
const BOAT_LOOK = { hull: 'trawler', color: 'navy', light: 'golden', coast: 'headland', seed: 2 };

test.use({ sample: false });

test('the Boats tab and each section of the boat form', async ({ world, openApp }) => {
  const captain = await givenCaptain(world.ctx, { verification: 'pending' });
  const page = await openApp({ as: captain, path: '/boats' });
  await expect(page.getByText('No boats yet')).toBeVisible();
  await capture(page, 'boats-empty');

  await getButton(page, 'Add a boat').click();
  await getTextbox(page, 'Boat name').fill(BOAT_NAME);
  await getTextbox(page, 'Guest capacity').fill('12');
  await capture(page, 'boats-form-basics');

  await continueTo(page, 'Photos');
  await pickPhotos(
    page,
    'Add photos',
    await Promise.all(BOAT_VIEWS.map((view) => drawBoat(BOAT_LOOK, view))),
  );
  await expect(page.getByText(`${BOAT_VIEWS.length} of 12 added`)).toBeVisible();
  await capture(page, 'boats-form-photos');

  await continueTo(page, 'Boarding and comfort');
  await capture(page, 'boats-form-comfort');

  await continueTo(page, 'Services and prices');
  await getButton(page, 'Add a price').click();
  await getTextbox(page, 'What it is for').fill('Sunset ash scattering, 3 hours');
  await getTextbox(page, 'Amount').fill('1,150');
  await capture(page, 'boats-form-price-sheet');
  await getButton(page, 'Save price').click();
  await capture(page, 'boats-form-pricing');

  await continueTo(page, 'Departure point');
  await selectHomeCity(page, 'San Diego, CA');
  await getTextbox(page, 'Harbor or marina').fill('Shelter Island');
  await capture(page, 'boats-form-departure');

  await continueTo(page, 'Meeting point');
  await getTextbox(page, 'Street address').fill('2071 Shelter Island Drive');
  await capture(page, 'boats-form-meeting');
  await getButton(page, 'Place the pin at the center').click();

  await continueTo(page, 'What to bring');
  await getButton(page, 'A warm layer').click();
  await capture(page, 'boats-form-packing');

  await getButton(page, 'Add boat').click();
  await getButton(page, 'Dismiss').click();
  await verifyCaptain(world.ctx, { captainId: captain.id, submissionId: captain.submissionId });
  await expect(page.getByText('Listed', { exact: true })).toBeVisible();
  await capture(page, 'boats-list');
  await getButton(page, new RegExp(BOAT_NAME)).click();
  await expect(page.getByText('What families see')).toBeVisible();
  await capture(page, 'boats-overview');
});
