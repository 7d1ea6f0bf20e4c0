import { bookingRoutes } from '@eight-bells/contract/bookings/routes';
import { formatDay, shiftDay } from '@eight-bells/contract/core/time';
import { formatPhone } from '@eight-bells/contract/input/contact';
import { givenBoat, givenCaptain, HARBORS } from '../dev/given/captains';
import { givenPhoto } from '../dev/given/photos';
import { seedOffer } from '../dev/given/planning';
import { parseCalendarEvent } from '../dev/world/parseCalendarEvent';
import { payWithCard } from './support/checkout';
import { expect, test } from './support/fixtures';
import { clickButtonContaining, fillFields, pickCalendarDay } from './support/forms';
import { waitForText } from './support/locators';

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
    await waitForText(family, /^8:40 AM P[SD]T$/);
    await clickButtonContaining(family, 'Your number for the day');
    await fillFields(family, { 'Phone number': '212.555.0142' });
    await clickButtonContaining(family, 'Share with the captain');
    await clickButtonContaining(family, 'Remind me on this device');
    await expect.poll(() => listReminderTitles(family)).toHaveLength(2);
  });

  await test.step("the captain sees the family's number and needs", async () => {
    await clickButtonContaining(captain, 'Ruth Okafor');
    await waitForText(captain, '(212) 555-0142');
    await waitForText(captain, 'One wheelchair');
  });

  await test.step('a signed-out relative opens the shared link', async () => {
    await clickButtonContaining(family, 'Share with family');
    await clickButtonContaining(family, 'Share the link');
    await expect.poll(() => readLatestShare(family)).toContain('/trip/');
    await relative.goto(/http\S+/.exec(await readLatestShare(family))[0]);
    await waitForText(relative, 'Slip 14');
    await family.keyboard.press('Escape');
  });

  await test.step('the captain postpones', async () => {
    await clickButtonContaining(captain, 'Weather update');
    await captain.getByRole('radio', { name: 'Postponed' }).click();
    await fillFields(captain, { 'Note to the family': 'A gale is forecast.' });
    await clickButtonContaining(captain, 'Postpone the trip');
    await waitForText(family, 'A gale is forecast.');
    await expect.poll(() => listReminderTitles(family)).toEqual([]);
    await relative.reload();
    await waitForText(relative, /postponed/i);
  });

  await test.step('both see the new deadlines and agree on a date', async () => {
    await clickButtonContaining(captain, 'Propose a new date');
    await clickButtonContaining(captain, 'New date:');
    await pickCalendarDay(captain, newDate);
    await waitForText(captain, '$450 refund');
    await clickButtonContaining(captain, 'Send proposal');
    await clickButtonContaining(family, 'Review the new date');
    await waitForText(family, '$450 refund');
    await clickButtonContaining(family, 'Accept the new date');
    await expect(captain.getByRole('heading', { name: formatDay(newDate) })).toBeVisible();
    await expect
      .poll(() => listReminderTitles(family))
      .toEqual(Array(2).fill(`Your trip on ${formatDay(newDate, 'short')}`));
  });

  await test.step('the captain moves the boat and learns that the family has seen it', async () => {
    await clickButtonContaining(captain, 'Change the meeting point');
    await fillFields(captain, { Dock: 'F', Slip: '3' });
    await clickButtonContaining(captain, 'Save and tell the family');
    await waitForText(captain, 'Ruth Okafor has not confirmed');
    await waitForText(family, 'The captain changed the dock and slip');
    await waitForText(family, /^Changed$/);
    await clickButtonContaining(family, 'I have seen this');
    await waitForText(captain, 'Ruth Okafor has seen your change');
  });

  await test.step('the family tells the guests', async () => {
    await clickButtonContaining(family, 'Tell your guests');
    await clickButtonContaining(family, 'Send the message');
    await expect.poll(() => readLatestShare(family)).toContain('Dock F, Slip 3');
  });

  await test.step("the relative's page and calendar have the new plan", async () => {
    await relative.reload();
    for (const text of [formatDay(newDate), '8:40 AM', 'Slip 3', captainPhone, 'A warm layer']) {
      await waitForText(relative, text);
    }
    const feed = await (await fetch(`${relative.url()}/calendar.ics`)).text();
    const event = parseCalendarEvent(feed);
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
        await waitForText(page, text);
      }
      const dockPhoto = page.getByRole('button', { name: 'Photo of the dock' });
      await dockPhoto.scrollIntoViewIfNeeded();
      await expect(dockPhoto.locator('img').last()).toHaveJSProperty('naturalWidth', 96);
    }
    await waitForText(family, captainPhone);
    await waitForText(family, 'California disposition permit');
  });

  await test.step('the unopened conversation and guide were saved too', async () => {
    await clickButtonContaining(family, 'Open the conversation');
    await waitForText(family, 'A gale is forecast.');
    await clickButtonContaining(family, /^Back$/);
    await clickButtonContaining(family, 'Guide for California');
    await waitForText(family, '500 yards');
  });
});
