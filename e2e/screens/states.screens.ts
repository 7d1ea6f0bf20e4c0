import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/fixtures';
import { getButton, waitForText } from '../support/locators';
import { goOffline } from '../support/network';
import { sampleLogin } from '../support/sampleLogin';
import { getBoatCard, searchCity } from '../support/search';
import { capture } from './capture';

const SERVER_ERROR = {
  status: 500,
  headers: { 'access-control-allow-origin': '*' },
  json: { error: { code: 'server_fault', message: 'The server could not finish this.' } },
};

const TABS = [
  { name: 'messages', login: 'family', apiPath: '/conversations' },
  { name: 'bookings', login: 'family', apiPath: '/bookings' },
  { name: 'guides', login: 'family', apiPath: '/guides' },
  { name: 'store', login: 'family', apiPath: '/products' },
  { name: 'inbox', login: 'captain', apiPath: '/conversations' },
  { name: 'calendar', login: 'captain', apiPath: '/calendar' },
  { name: 'boats', login: 'captain', apiPath: '/boats' },
  { name: 'payouts', login: 'captain', apiPath: '/payouts' },
];

for (const { name, login, apiPath } of TABS) {
  test(`the ${name} tab after a server error, and offline`, async ({ world, openApp, appUrl }) => {
    const page = await openApp({ as: await sampleLogin(world, login), path: '/favicon.ico' });
    await page.route(
      (url) => url.origin === world.url && url.pathname.includes(apiPath),
      (route) => route.fulfill(SERVER_ERROR),
    );
    await page.goto(`${appUrl}/${name}`);
    await waitForText(page, 'This did not load');
    await capture(page, `state-${name}-error`);

    await page.unrouteAll();
    await getButton(page, 'Try again').first().click();
    await goOffline(page);
    await waitForText(page, 'You are offline');
    await capture(page, `state-${name}-offline`);
  });
}

for (const name of ['conversations', 'bookings', 'checkout', 'orders']) {
  test(`a link to an unknown id under /${name}`, async ({ world, openApp }) => {
    const page = await openApp({ as: await sampleLogin(world, 'family'), path: `/${name}/${randomUUID()}` });
    await waitForText(page, 'We could not find this');
    await capture(page, `state-${name}-not-found`);
  });
}

test('the high-contrast theme', async ({ world, openApp, appUrl }) => {
  const page = await openApp({ as: await sampleLogin(world, 'family') });
  await getButton(page, /^Profile/).click();
  await getButton(page, /^Appearance/).click();
  await page.getByRole('radio', { name: 'High contrast' }).click();
  await capture(page, 'contrast-profile');

  await page.goto(appUrl);
  await searchCity(page, 'San Diego');
  await expect(getBoatCard(page, 'Evening Star')).toBeVisible();
  await capture(page, 'contrast-search');

  await page.goto(`${appUrl}/messages`);
  await getButton(page, /Offer to review/)
    .first()
    .click();
  await waitForText(page, 'Included');
  await capture(page, 'contrast-conversation');

  await page.goto(`${appUrl}/bookings`);
  await getButton(page, /Evening Star/).click();
  await waitForText(page, 'Arrive by');
  await capture(page, 'contrast-booking');
});
