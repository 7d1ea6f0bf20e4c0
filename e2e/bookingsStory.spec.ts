import { bookingRoutes } from '@eight-bells/contract/bookings/routes';
import { formatDay, shiftDay } from '@eight-bells/contract/core/time';
import { formatPhone } from '@eight-bells/contract/input/contact';
import ICAL from 'ical.js';
import { givenBoat, givenCaptain, HARBORS } from '../dev/given/captains';
import { givenPhoto } from '../dev/given/photos';
import { seedOffer } from '../dev/given/planning';
import { getVisibleText, pickDate, pressButton } from './support/bookings';
import { payWithCard } from './support/checkout';
import { expect, test } from './support/fixtures';
import { fillFields } from './support/forms';

async function seedStoryOffer(ctx) {
  const captain = await givenCaptain(ctx);
  const { lat, lng } = HARBORS.sanDiego;
  const meeting = {
    address: '2071 Shelter Island Drive',
    dock: 'B',
    slip: '14',
    lat,
    lng,
    directions: 'Take the gate with the blue roof.',
    photoUrl: await givenPhoto(ctx, { ownerId: captain.id, purpose: 'dock' }),
  };
  return seedOffer(ctx, {
    boat: await givenBoat(ctx, { captain, meeting }),
    groupSize: 10,
    mobilityNeeds: 'One wheelchair',
  });
}

const readLatestShare = (page) => page.evaluate(() => window.eightBells.shared?.at(-1).text ?? '');
const listReminderTitles = (page) =>
  page.evaluate(() => window.eightBells.reminders?.map(({ title }) => title));

test('relatives in three time zones reach the right slip after the date and the boat have moved', async ({
  world,
  openApp,
}) => {
  test.slow();
  const offer = await seedStoryOffer(world.ctx);
  const newDate = shiftDay(offer.date, 2);
  const captainPhone = formatPhone(offer.captain.phone);
  const family = await openApp({
    as: offer.family,
    path: `/checkout/${offer.id}`,
    context: { timezoneId: 'America/New_York' },
  });
  const captain = await openApp({
    as: offer.captain,
    path: '/captain/bookings',
    context: { timezoneId: 'America/Los_Angeles' },
  });
  const relative = await openApp({ context: { timezoneId: 'Pacific/Honolulu', javaScriptEnabled: false } });

  await test.step('the family pays, gives a number and turns on reminders', async () => {
    await payWithCard(family);
    await expect(getVisibleText(family, /^8:40 AM P[SD]T$/)).toBeVisible();
    await pressButton(family, 'Your number for the day');
    await fillFields(family, { 'Phone number': '212.555.0142' });
    await pressButton(family, 'Share with the captain');
    await pressButton(family, 'Remind me on this device');
    await expect.poll(() => listReminderTitles(family)).toHaveLength(2);
  });

  await test.step("the captain sees the family's number and needs", async () => {
    await pressButton(captain, 'Ruth Okafor');
    await expect(getVisibleText(captain, '(212) 555-0142')).toBeVisible();
    await expect(getVisibleText(captain, 'One wheelchair')).toBeVisible();
  });

  await test.step('a signed-out relative opens the shared link', async () => {
    await pressButton(family, 'Share with family');
    await pressButton(family, 'Share the link');
    await expect.poll(() => readLatestShare(family)).toContain('/trip/');
    await relative.goto(/http\S+/.exec(await readLatestShare(family))[0]);
    await expect(getVisibleText(relative, 'Slip 14')).toBeVisible();
    await family.keyboard.press('Escape');
  });

  await test.step('the captain postpones', async () => {
    await pressButton(captain, 'Weather update');
    await captain.getByRole('radio', { name: 'Postponed' }).click();
    await fillFields(captain, { 'Note to the family': 'A gale is forecast.' });
    await pressButton(captain, 'Postpone the trip');
    await expect(getVisibleText(family, 'A gale is forecast.')).toBeVisible();
    await expect.poll(() => listReminderTitles(family)).toEqual([]);
    await relative.reload();
    await expect(getVisibleText(relative, /postponed/i)).toBeVisible();
  });

  await test.step('both see the new deadlines and agree on a date', async () => {
    await pressButton(captain, 'Propose a new date');
    await pressButton(captain, 'New date:');
    await pickDate(captain, newDate);
    await expect(getVisibleText(captain, '$450 refund')).toBeVisible();
    await pressButton(captain, 'Send proposal');
    await pressButton(family, 'Review the new date');
    await expect(getVisibleText(family, '$450 refund')).toBeVisible();
    await pressButton(family, 'Accept the new date');
    await expect(captain.getByRole('heading', { name: formatDay(newDate) })).toBeVisible();
    await expect
      .poll(() => listReminderTitles(family))
      .toEqual(Array(2).fill(`Your trip on ${formatDay(newDate, 'short')}`));
  });

  await test.step('the captain moves the boat and learns that the family has seen it', async () => {
    await pressButton(captain, 'Change the meeting point');
    await fillFields(captain, { Dock: 'F', Slip: '3' });
    await pressButton(captain, 'Save and tell the family');
    await expect(getVisibleText(captain, 'Ruth Okafor has not confirmed')).toBeVisible();
    await expect(getVisibleText(family, 'The captain changed the dock and slip')).toBeVisible();
    await expect(getVisibleText(family, /^Changed$/)).toBeVisible();
    await pressButton(family, 'I have seen this');
    await expect(getVisibleText(captain, 'Ruth Okafor has seen your change')).toBeVisible();
  });

  await test.step('the family tells the guests', async () => {
    await pressButton(family, 'Tell your guests');
    await pressButton(family, 'Send the message');
    await expect.poll(() => readLatestShare(family)).toContain('Dock F, Slip 3');
  });

  await test.step("the relative's page and calendar have the new plan", async () => {
    await relative.reload();
    for (const text of [formatDay(newDate), '8:40 AM', 'Slip 3', captainPhone, 'A warm layer']) {
      await expect(getVisibleText(relative, text)).toBeVisible();
    }
    const feed = await (await fetch(`${relative.url()}/calendar.ics`)).text();
    const event = new ICAL.Event(new ICAL.Component(ICAL.parse(feed)).getFirstSubcomponent('vevent'));
    const { items } = await world.call(offer.family, bookingRoutes.listBookings, { query: {} });
    expect(event.startDate.toJSDate()).toEqual(new Date(items[0].startTime));
    expect(event.location).toContain('Dock F, Slip 3');
  });

  await test.step('both apps restart with the server unreachable', async () => {
    await world.stopServer();
    await Promise.all([family.reload(), captain.reload()]);
    for (const page of [family, captain]) {
      for (const text of [
        formatDay(newDate),
        'Dock F, Slip 3',
        'blue roof',
        '32.71520, -117.22680',
        /^Saved .* ago$/,
      ]) {
        await expect(getVisibleText(page, text)).toBeVisible();
      }
      await expect(
        page.getByRole('button', { name: 'Photo of the dock' }).locator('img').last(),
      ).toHaveJSProperty('naturalWidth', 96);
    }
    await expect(getVisibleText(family, captainPhone)).toBeVisible();
    await expect(getVisibleText(family, 'California disposition permit')).toBeVisible();
  });

  await test.step('the unopened conversation and guide were saved too', async () => {
    await pressButton(family, 'Open the conversation');
    await expect(getVisibleText(family, 'A gale is forecast.')).toBeVisible();
    await pressButton(family, /^Back$/);
    await pressButton(family, 'Guide for California');
    await expect(getVisibleText(family, '500 yards')).toBeVisible();
  });
});
