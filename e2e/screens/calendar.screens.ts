import { blockDay } from '@eight-bells/server/calendar/blockDay';
import { givenPerson } from '../../dev/given/accounts';
import { seedBooking } from '../../dev/given/payments';
import { seedOffer } from '../../dev/given/planning';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { goOffline } from '../support/network';
import { capture } from './capture';

test.use({ sample: false, worldOptions: { now: '2031-10-07T20:00:00Z' } });

test('a busy month, an empty month and a month that is not saved offline', async ({ world, openApp }) => {
  const { ctx } = world;
  const family = await givenPerson(ctx, { name: 'Maximiliana Featherstonehaugh-Okonkwo' });
  const { boat, captain } = await seedBooking(ctx, { family, date: '2031-10-11' });
  await seedBooking(ctx, { boat, date: '2031-10-24' });
  await seedOffer(ctx, { boat, date: '2031-10-18' });
  for (const date of ['2031-10-14', '2031-10-15']) await blockDay(ctx, captain.id, date);

  const page = await openApp({ as: captain, path: '/calendar' });
  await expect(page.getByText('1 open offer')).toBeVisible();
  await capture(page, 'calendar-month');

  await getButton(page, 'Next month').click();
  await expect(page.getByText('Nothing planned this month')).toBeVisible();
  await capture(page, 'calendar-empty');

  await goOffline(page);
  await getButton(page, 'Next month').click();
  await expect(page.getByText('This is not saved on your device yet')).toBeVisible();
  await capture(page, 'calendar-offline');
});
