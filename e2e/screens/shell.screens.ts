import { expect, test } from '../support/fixtures';
import { goOffline, goOnline } from '../support/network';
import { capture } from './capture';

test.use({ sample: false });

test('a private tab as a visitor sees it, under each connection banner', async ({ world, openApp }) => {
  const page = await openApp({ path: '/bookings' });
  await expect(page.getByText('Your bookings will be here')).toBeVisible();
  await capture(page, 'shell-invitation');

  await goOffline(page);
  await expect(page.getByText('You are offline')).toBeVisible();
  await capture(page, 'shell-offline');

  await world.stopServer();
  await goOnline(page);
  await expect(page.getByText('We cannot reach Eight Bells')).toBeVisible();
  await capture(page, 'shell-unreachable');
});

test('a start that fails', async ({ world, openApp }) => {
  await world.stopServer();
  const page = await openApp({ as: { token: 'left-by-an-earlier-install' } });
  await expect(page.getByText('Eight Bells could not start')).toBeVisible();
  await capture(page, 'shell-start-failed');
});
