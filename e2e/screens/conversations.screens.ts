import { blockCounterpart } from '@eight-bells/server/conversations/blocks';
import { markRead } from '@eight-bells/server/conversations/markRead';
import { savePhoto } from '@eight-bells/server/photos/photos';
import { givenPerson } from '../../dev/given/accounts';
import { givenBoat, givenCaptain } from '../../dev/given/captains';
import { seedMessage } from '../../dev/given/conversations';
import { seedOffer, seedRequest } from '../../dev/given/planning';
import { drawDock } from '../../dev/pictures/pictures';
import { hoursEarlier } from '../../dev/sample/earlier';
import { expect, test } from '../support/fixtures';
import { goOffline, goOnline } from '../support/network';
import { sampleLogin } from '../support/sampleLogin';
import { capture } from './capture';

test.describe('with sample data', () => {
  test.use({ sample: true });

  test('Messages and Inbox tabs', async ({ world, openApp }) => {
    const family = await openApp({
      as: await sampleLogin(world, 'family'),
      path: '/messages',
      size: 'tabletWide',
    });
    await family
      .getByRole('button', { name: /Offer to review/ })
      .first()
      .click();
    await expect(family.getByRole('textbox', { name: 'Message' })).toBeVisible();
    await capture(family, 'conversations-messages');

    const captain = await openApp({
      as: await sampleLogin(world, 'captain'),
      path: '/inbox',
      size: 'tabletWide',
    });
    await captain
      .getByRole('button', { name: /Your turn/ })
      .first()
      .click();
    await expect(captain.getByRole('textbox', { name: 'Message' })).toBeVisible();
    await capture(captain, 'conversations-inbox');
  });
});

test.describe('without sample data', () => {
  test.use({ sample: false });

  test('empty Messages and Inbox tabs', async ({ world, openApp }) => {
    const family = await openApp({ as: await givenPerson(world.ctx), path: '/messages' });
    await expect(family.getByText('No conversations yet')).toBeVisible();
    await capture(family, 'conversations-messages-empty');

    const captain = await openApp({
      as: await givenCaptain(world.ctx, { verification: 'pending' }),
      path: '/inbox',
    });
    await expect(captain.getByText('No new requests')).toBeVisible();
    await capture(captain, 'conversations-inbox-empty');
  });

  test('a conversation in each delivery state, with long names', async ({ world, openApp }) => {
    const { ctx } = world;
    const yesterday = hoursEarlier(ctx, 24);
    const captain = await givenCaptain(ctx, { name: 'Maximiliana Featherstonehaugh-Okonkwo' });
    const boat = await givenBoat(ctx, { captain, name: 'Our Lady of the Western Evening Star' });
    const request = await seedRequest(yesterday, { boat });
    const { conversationId, family } = request;
    const question = await seedMessage(yesterday, {
      conversationId,
      sender: family,
      text: 'My mother uses a walker. Is the dock level?',
    });
    await markRead(ctx, captain.id, conversationId, question.seq);
    const photo = await savePhoto(ctx, { ownerId: captain.id, purpose: 'message' }, await drawDock(1));
    await seedMessage(ctx, {
      conversationId,
      sender: captain,
      photoUrl: photo.url,
      text: 'It is. The county permit is at example.com/permit',
    });

    const page = await openApp({ as: family, path: `/conversations/${conversationId}` });
    await expect(page.getByText('The county permit')).toBeVisible();
    await capture(page, 'conversation');

    await goOffline(page);
    await page.getByRole('textbox', { name: 'Message' }).fill('Thank you. That helps.');
    await page.getByRole('button', { name: 'Send', exact: true }).click();
    await page.getByRole('button', { name: 'Add a photo' }).click();
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Choose from your photos' }).click();
    await (
      await fileChooser
    ).setFiles({ name: 'dock.jpg', mimeType: 'image/jpeg', buffer: await drawDock(2) });
    await page
      .getByRole('textbox', { name: 'Message' })
      .fill('Is this the right gate? We would like to come by the day before to see where to park.');
    await capture(page, 'conversation-queued');

    await blockCounterpart(ctx, family.id, conversationId);
    await goOnline(page);
    await expect(page.getByText('Failed to send')).toBeVisible();
    await capture(page, 'conversation-failed');
  });

  test("the captain's view with hidden contact details, and the menu", async ({ world, openApp }) => {
    const { conversationId, captain } = await seedOffer(world.ctx);
    await seedMessage(world.ctx, { conversationId, sender: captain, text: `Call me at ${captain.phone}.` });
    const page = await openApp({ as: captain, path: `/conversations/${conversationId}` });
    await expect(page.getByText('We took out your phone number')).toBeVisible();
    await capture(page, 'conversation-captain');

    await page.getByRole('button', { name: 'Report or block' }).click();
    await capture(page, 'conversation-menu');
  });
});
