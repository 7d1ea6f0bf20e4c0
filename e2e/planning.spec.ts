import { DAY_MS } from '@eight-bells/contract/core/time';
import { blockDay } from '@eight-bells/server/calendar/blockDay';
import { changeRequest } from '@eight-bells/server/planning/changeRequest';
import { givenPerson } from '../dev/given/accounts';
import { givenBoat, HARBORS } from '../dev/given/captains';
import { seedOffer, seedRequest } from '../dev/given/planning';
import { expect, test } from './support/fixtures';
import { getButton, getTextbox, getVisibleText } from './support/locators';
import { getComposer, getOfferCard, getRequestStrip, pickDate } from './support/planning';

const buildConversationPath = ({ conversationId }) => `/conversations/${conversationId}`;

test('a group of 13 on a boat for 12 shows an inline error and disables submit', async ({
  world,
  openApp,
}) => {
  const boat = await givenBoat(world.ctx, { capacity: 12 });
  const page = await openApp({ as: await givenPerson(world.ctx), path: `/boats/${boat.id}/request` });

  await getTextbox(page, 'Group size').fill('13');
  await expect(page.getByRole('alert')).toHaveText('This boat takes up to 12 guests.');
  await expect(getButton(page, 'Send request')).toBeDisabled();

  await getTextbox(page, 'Group size').fill('12');
  await expect(getButton(page, 'Send request')).toBeEnabled();
});

test('a $900 offer appears to the family as a card, and no charge exists', async ({ world, openApp }) => {
  const boat = await givenBoat(world.ctx, { prices: [{ label: 'Trip', amountCents: 75_000, unit: 'flat' }] });
  const request = await seedRequest(world.ctx, { boat });
  const familyPage = await openApp({ as: request.family, path: buildConversationPath(request) });
  const captainPage = await openApp({ as: request.captain, path: buildConversationPath(request) });

  await getButton(captainPage, 'Send offer').click();
  await getTextbox(captainPage, 'Total price').fill('$900');
  await getButton(captainPage, 'Send offer').click();

  const card = getOfferCard(familyPage, 'Offer of $900');
  await expect(card).toContainText(/9:00 AM P[SD]T, for 2 hours/);
  await expect(getButton(card, 'Accept')).toBeEnabled();
  expect(await (await fetch(`${world.url}/dev/charges`)).json()).toMatchObject({ items: [] });
});

test('an offer that expires on screen reads "Expired" and disables Accept', async ({ world, openApp }) => {
  const offer = await seedOffer(world.ctx, { expiresInDays: 1 });
  const page = await openApp({ as: offer.family, path: buildConversationPath(offer) });
  const card = getOfferCard(page, 'Offer of $900');
  await expect(getButton(card, 'Accept')).toBeEnabled();

  world.clock.advance(DAY_MS);
  await page.clock.setSystemTime(world.clock.now());

  await expect(card.getByText('Expired', { exact: true })).toBeVisible();
  await expect(getButton(card, 'Accept')).toBeDisabled();
});

test('a Honolulu captain blocks the 15th, and a phone in New York is refused only the 15th', async ({
  world,
  openApp,
}) => {
  const month = new Date(Date.now() + 45 * DAY_MS).toISOString().slice(0, 7);
  const boat = await givenBoat(world.ctx, HARBORS.honolulu);
  await blockDay(world.ctx, boat.captain.id, `${month}-15`);
  const page = await openApp({
    as: await givenPerson(world.ctx),
    path: `/boats/${boat.id}/request`,
    context: { timezoneId: 'America/New_York' },
  });

  await pickDate(page, `${month}-14`);
  await getButton(page, /^Date:/).click();
  await expect(page.getByRole('dialog').getByRole('button', { disabled: true })).toHaveText(['15']);
  await getButton(page, / 16, /).click();
  await getTextbox(page, 'Group size').fill('4');
  await getButton(page, 'Send request').click();

  await expect(getRequestStrip(page)).toContainText(' 16 · 4 guests');
});

test('a revised offer lists what changed', async ({ world, openApp }) => {
  const offer = await seedOffer(world.ctx);
  const page = await openApp({ as: offer.captain, path: buildConversationPath(offer) });

  await getButton(page, 'Revise offer').click();
  await getTextbox(page, 'Total price').fill('850');
  await getButton(page, 'Send revised offer').click();

  await expect(getOfferCard(page, 'Revised offer of $850')).toContainText('$50 less (was $900)');
  await expect(getOfferCard(page, 'Offer of $900')).toContainText('Replaced');
});

for (const { role, action, expectedStatus } of [
  { role: 'family', action: 'Decline', expectedStatus: 'Declined' },
  { role: 'captain', action: 'Withdraw', expectedStatus: 'Withdrawn' },
]) {
  test(`the ${role} can ${action.toLowerCase()} an offer with a note`, async ({ world, openApp }) => {
    const offer = await seedOffer(world.ctx);
    const page = await openApp({ as: offer[role], path: buildConversationPath(offer) });

    await getButton(page, action).click();
    await getTextbox(page, /^Note to/).fill('The morning is too early.');
    await getButton(page, `${action} offer`).click();

    await expect(getOfferCard(page, 'Offer of $900')).toContainText(expectedStatus);
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page.getByText('The morning is too early.', { exact: true })).toBeVisible();
  });
}

for (const { role, action, expectedEvent } of [
  { role: 'family', action: 'Withdraw', expectedEvent: 'You withdrew the request.' },
  { role: 'captain', action: 'Decline', expectedEvent: 'You declined the request.' },
]) {
  test(`the ${role} can ${action.toLowerCase()} a request`, async ({ world, openApp }) => {
    const request = await seedRequest(world.ctx);
    const page = await openApp({ as: request[role], path: buildConversationPath(request) });

    await getRequestStrip(page).click();
    await getButton(page, `${action} request`).click();
    await getTextbox(page, /^Note to/).waitFor();
    await getButton(page, `${action} request`).click();

    await expect(getVisibleText(page, expectedEvent)).toBeVisible();
  });
}

test('changing the group size withdraws the open offer after a confirmation', async ({ world, openApp }) => {
  const offer = await seedOffer(world.ctx);
  const page = await openApp({ as: offer.family, path: buildConversationPath(offer) });

  await getRequestStrip(page).click();
  await getButton(page, 'Change request').click();
  await getTextbox(page, 'Group size').fill('9');
  await getButton(page, 'Save changes').click();
  await getButton(page, 'Change the request').click();

  await expect(getVisibleText(page, 'You changed the request: 9 guests.')).toBeVisible();
  await expect(getOfferCard(page, 'Offer of $900')).toContainText('Withdrawn');
});

test('the offer form adopts a request change and keeps edited fields', async ({ world, openApp }) => {
  const request = await seedRequest(world.ctx);
  const page = await openApp({ as: request.captain, path: buildConversationPath(request) });
  await getButton(page, 'Send offer').click();
  await getTextbox(page, 'What is included').fill('A bugler');

  await changeRequest(world.ctx, request.family.id, request.id, { serviceType: 'burial' });
  await getButton(page, 'Update my offer').click();
  await getButton(page, 'Send offer').click();

  await expect(getOfferCard(page, 'Offer of $6,000')).toContainText('A bugler');
});

test('a captain saves a reply and inserts it into a message', async ({ world, openApp }) => {
  const request = await seedRequest(world.ctx);
  const page = await openApp({ as: request.captain, path: buildConversationPath(request) });

  await getButton(page, 'Saved replies').click();
  await getTextbox(page, 'New saved reply').fill('At sea until five.');
  await getButton(page, 'Save reply').click();
  await getButton(page, 'At sea until five.').click();

  await expect(getComposer(page)).toHaveValue('At sea until five.');
});

test('the 48-hour email links to other boats', async ({ world, openApp }) => {
  const { family } = await seedRequest(world.ctx);
  await givenBoat(world.ctx, { name: 'Sandpiper' });
  world.clock.advance(2 * DAY_MS);
  await world.runSweeps();

  const [link] = world.mailbox
    .sentTo(family.email)
    .at(-1)
    .text.match(/http\S+/);
  const page = await openApp({ as: family, path: new URL(link).searchParams.get('to') });

  await expect(getButton(page, /^Sandpiper\. /)).toBeVisible();
});
