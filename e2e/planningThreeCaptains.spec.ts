import { dayOf, shiftDay } from '@eight-bells/contract/core/time';
import { givenPerson } from '../dev/given/accounts';
import { givenBoat, givenCaptain } from '../dev/given/captains';
import { payWithCard } from './support/checkout';
import { expect, test } from './support/fixtures';
import { getButton, getTextbox } from './support/locators';
import { goOffline, goOnline } from './support/network';
import { getComposer, getOfferCard, getRequestStrip, pickDate } from './support/planning';
import { getBoatCard } from './support/search';

const WISHES = 'A quiet morning off Point Loma.';
const QUESTION = 'What happens if the weather is bad on the day?';
const ANSWER = 'We choose a new day together, at the same price.';

async function submitOffer(page, price) {
  await getButton(page, 'Send offer').click();
  await getTextbox(page, 'Total price').fill(price);
  await getButton(page, 'Send offer').click();
}

/** The server processes the page's next `POST /offers`, but the response never arrives. */
function dropNextOfferResponse(page) {
  const handler = async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  };
  return page.route('**/offers', handler, { times: 1 });
}

test('a family asks three captains, one on a failing connection, and chooses without retyping', async ({
  world,
  openApp,
}) => {
  test.slow();
  const seedCaptainBoat = async (captainName, name) =>
    givenBoat(world.ctx, { name, captain: await givenCaptain(world.ctx, { name: captainName }) });
  const eveningStar = await seedCaptainBoat('Elena Marsh', 'Evening Star');
  const sandpiper = await seedCaptainBoat('Ruth Delgado', 'Sandpiper');
  const saudade = await seedCaptainBoat('Daniel Soares', 'Saudade');
  const family = await givenPerson(world.ctx, { name: 'Margaret Ellis' });
  const familyPage = await openApp({ as: family, path: `/boats/${eveningStar.id}/request` });

  await test.step('the family types one request', async () => {
    await pickDate(familyPage, shiftDay(dayOf(new Date().toISOString()), 20));
    await getTextbox(familyPage, 'Group size').fill('6');
    await getTextbox(familyPage, 'Wishes').fill(WISHES);
    await getButton(familyPage, 'Send request').click();
  });

  for (const { name, captain } of [sandpiper, saudade]) {
    await test.step(`the family sends it to ${name} without typing`, async () => {
      await getRequestStrip(familyPage).click();
      await getButton(familyPage, 'Ask another captain').click();
      await getBoatCard(familyPage, name).click();
      await getButton(familyPage, 'Send request').click();
      await expect(familyPage.getByRole('heading', { name: captain.name })).toBeVisible();
    });
  }

  await test.step('the family asks a suggested question', async () => {
    await getButton(familyPage, 'Suggested questions').click();
    await getButton(familyPage, QUESTION).click();
    await getButton(familyPage, 'Send').click();
  });

  async function openEmailLink({ captain }) {
    await world.finishJobs();
    const [path] = world.mailbox
      .sentTo(captain.email)
      .at(-1)
      .text.match(/\/conversations\/\S+/);
    const page = await openApp({ as: captain, path });
    await expect(page.getByText(WISHES)).toBeVisible();
    return page;
  }
  const firstPage = await openEmailLink(eveningStar);
  await submitOffer(firstPage, '900');
  const secondPage = await openEmailLink(sandpiper);
  await submitOffer(secondPage, '1,250');
  const unreliablePage = await openEmailLink(saudade);

  await test.step('the third captain answers offline, and the message arrives after reconnecting', async () => {
    await expect(unreliablePage.getByText(QUESTION, { exact: true }).last()).toBeVisible();
    await goOffline(unreliablePage);
    await getComposer(unreliablePage).fill(ANSWER);
    await getButton(unreliablePage, 'Send').click();
    await submitOffer(unreliablePage, '770');
    await expect(unreliablePage.getByRole('alert')).toContainText('This needs a connection');
    await goOnline(unreliablePage);
    await expect(familyPage.getByText(ANSWER)).toBeVisible();
  });

  await test.step('the offer is stored once, although its first response is lost', async () => {
    await dropNextOfferResponse(unreliablePage);
    await getButton(unreliablePage, 'Send offer').click();
    await expect(unreliablePage.getByRole('alert')).toContainText('We could not reach Eight Bells');
    await getButton(unreliablePage, 'Send offer').click();
    await expect(getButton(getOfferCard(unreliablePage, 'Offer of $770'), 'Revise offer')).toBeVisible();
    await expect(getOfferCard(familyPage, /offer of/i)).toHaveCount(1);
  });

  await test.step('the family compares three offers and pays for one', async () => {
    await getButton(familyPage, 'Compare your 3 offers').click();
    await expect(familyPage.getByRole('group', { name: /Price:/ })).toHaveText([
      '$900',
      '$1,250',
      '$770Lowest',
    ]);
    await getButton(familyPage, 'Accept the offer for Saudade').click();
    await payWithCard(familyPage);
  });

  await test.step('one tap thanks the other two captains', async () => {
    await getButton(familyPage, 'Close the other requests').click();
    for (const page of [firstPage, secondPage]) {
      await expect(
        page.getByText('Margaret Ellis has booked another boat, and thanks you').last(),
      ).toBeVisible();
    }
  });
});
