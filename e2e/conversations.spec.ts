import { MINUTE_MS } from '@eight-bells/contract/core/time';
import { markRead } from '@eight-bells/server/conversations/markRead';
import { givenPerson } from '../dev/given/accounts';
import { seedMessage, seedMessages } from '../dev/given/conversations';
import { plainJpeg } from '../dev/given/photos';
import { seedOffer, seedRequest } from '../dev/given/planning';
import { startFaultProxy } from '../dev/world/faultProxy';
import { expect, test as base } from './support/fixtures';
import { goOffline, goOnline } from './support/network';
import { getComposer } from './support/planning';

const test = base.extend({
  tripRequest: async ({ world }, use) => use(await seedRequest(world.ctx)),
  faultProxy: async ({ world }, use) => {
    const faultProxy = await startFaultProxy(world.url);
    await use(faultProxy);
    faultProxy.stop();
  },
  openConversation: async ({ openApp, tripRequest }, use) =>
    use(async (role, options = {}) => {
      const page = await openApp({
        as: tripRequest[role],
        path: `/conversations/${tripRequest.conversationId}`,
        ...options,
      });
      await expect(getComposer(page)).toBeVisible();
      await expect(page.getByRole('progressbar')).toBeHidden();
      return page;
    }),
});

const getText = (page, text) => page.getByText(text, { exact: true });

const listSentTexts = async ({ ctx }) =>
  (await ctx.db.selectFrom('messages').select('text').where('clientId', 'is not', null).execute()).map(
    ({ text }) => text,
  );

async function sendText(page, text) {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

async function attachPhoto(page, buffer) {
  await page.getByRole('button', { name: 'Add a photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from your photos' }).click();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

async function scrollBy(page, deltaY) {
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, deltaY);
  await page.waitForTimeout(150);
}

/** Scrolls up to "Message 1" and returns the number of each "Message N" rendered on the way, ascending. */
async function collectMessageNumbers(page) {
  const numbers = new Set<number>();
  do {
    await scrollBy(page, -500);
    for (const text of await page.getByText(/^Message \d+$/).allTextContents())
      numbers.add(Number(text.split(' ')[1]));
  } while (!numbers.has(1));
  return [...numbers].sort((a, b) => a - b);
}

test('a message sent offline shows as queued, then as sent after reconnecting', async ({
  world,
  openConversation,
}) => {
  const page = await openConversation('family');
  await goOffline(page);
  await sendText(page, 'Is there shade?');
  await expect(getText(page, 'Queued')).toBeVisible();
  expect(await listSentTexts(world)).toEqual([]);

  await goOnline(page);
  await expect(getText(page, 'Sent')).toBeVisible();
  expect(await listSentTexts(world)).toEqual(['Is there shade?']);
});

test('two browsers exchange typing, a message and its read receipt', async ({ openConversation }) => {
  const [family, captain] = await Promise.all([
    openConversation('family', { size: 'tablet' }),
    openConversation('captain'),
  ]);
  await getComposer(captain).fill('Good');
  await expect(family.getByText('Elena Marsh is typing')).toBeVisible();
  await sendText(captain, 'Good morning');
  await expect(getText(family, 'Good morning')).toBeInViewport();
  await expect(getText(captain, 'Seen')).toBeVisible();
});

for (const [fault, directions, storedCount] of [
  ['a lost acknowledgement', ['responses'], 1],
  ['silently dropped traffic', ['requests', 'responses'], 0],
]) {
  test(`after ${fault}, the message stays queued and then arrives once`, async ({
    world,
    faultProxy,
    openConversation,
  }) => {
    const page = await openConversation('family', { apiUrl: faultProxy.url });
    await page.clock.install();
    await page.reload();
    await sendText(page, 'First');
    await expect(getText(page, 'Sent')).toBeVisible();

    faultProxy.discardTraffic(...directions);
    await sendText(page, 'Second');
    await expect(getText(page, 'Queued')).toBeVisible();
    await expect.poll(() => listSentTexts(world)).toHaveLength(1 + storedCount);

    faultProxy.restoreTraffic();
    await page.clock.fastForward(13_000);
    await expect(getText(page, 'Sent')).toHaveCount(2);
    await expect(getText(page, 'Second')).toHaveCount(1);
    expect(await listSentTexts(world)).toHaveLength(2);
  });
}

test('a photo with text queued before a restart arrives as one message that opens', async ({
  world,
  openConversation,
}) => {
  const family = await openConversation('family');
  await goOffline(family);
  await attachPhoto(family, await plainJpeg(900, 600));
  await expect(family.getByRole('button', { name: 'Remove Photo 1' })).toBeVisible();
  await sendText(family, 'This is the urn');
  await family.reload();
  await expect(getText(family, 'Queued')).toBeVisible();
  await goOnline(family);
  await expect(getText(family, 'Sent')).toBeVisible();
  expect(await listSentTexts(world)).toEqual(['This is the urn']);

  const captain = await openConversation('captain');
  await captain.getByRole('button', { name: /View full screen/ }).click();
  const photo = captain.getByRole('img', { name: 'Photo from Ruth Okafor' });
  await expect(photo).toHaveJSProperty('naturalWidth', 900);
});

test('HEIC bytes named .jpg are refused before they reach the draft', async ({ openConversation }) => {
  const page = await openConversation('family');
  await attachPhoto(page, Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'));
  await expect(page.getByText('We could not read that photo')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send', exact: true })).toBeDisabled();
});

test('more than a page of messages and an offer missed offline all appear', async ({
  world,
  tripRequest,
  openConversation,
}) => {
  const { conversationId, captain } = tripRequest;
  const page = await openConversation('family');
  await goOffline(page);
  await expect(page.getByText('You are offline')).toBeVisible();
  await seedMessages(world.ctx, { conversationId, sender: captain, count: 45 });
  await seedOffer(world.ctx, { request: tripRequest });
  await goOnline(page);

  await expect(page.getByRole('button', { name: /^Accept/ })).toBeInViewport();
  expect(await collectMessageNumbers(page)).toEqual(Array.from({ length: 45 }, (_, index) => index + 1));
});

test('an offer appears in an open conversation after a server restart', async ({
  world,
  tripRequest,
  openConversation,
}) => {
  const page = await openConversation('family');
  await world.stopServer();
  await world.startServer();
  await expect.poll(() => world.ctx.io.sockets.sockets.size).toBe(1);
  await seedOffer(world.ctx, { request: tripRequest });
  await expect(page.getByRole('button', { name: /^Accept/ })).toBeInViewport();
});

test('loading older messages keeps the scroll position', async ({ world, tripRequest, openConversation }) => {
  await seedMessages(world.ctx, {
    conversationId: tripRequest.conversationId,
    sender: tripRequest.family,
    count: 100,
  });
  const page = await openConversation('family');
  await expect(getText(page, 'Message 100')).toBeInViewport();
  const heldRequests = [];
  await page.route(/beforeSeq/, (route) => void heldRequests.push(route));
  const oldest = getText(page, 'Message 71');
  await expect(async () => {
    await scrollBy(page, -1000);
    await expect(oldest).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  const before = await oldest.boundingBox();

  await heldRequests[0].continue();
  await expect(getText(page, 'Message 70')).toBeVisible();
  await page.waitForTimeout(300);
  expect(Math.abs((await oldest.boundingBox()).y - before.y)).toBeLessThanOrEqual(2);
});

test('a conversation opens at its first unread message', async ({ world, tripRequest, openConversation }) => {
  const { conversationId, family, captain } = tripRequest;
  await seedMessages(world.ctx, { conversationId, sender: captain, count: 60 });
  await markRead(world.ctx, family.id, conversationId, 41);
  const page = await openConversation('family');
  await expect(page.getByRole('button', { name: /Go to the latest message, 1\d/ })).toBeVisible();
  await expect(getText(page, 'New messages')).toBeInViewport();
  await expect(getText(page, 'Message 41')).toBeInViewport();
});

test('the newest message stays in view when a keyboard-sized area is lost', async ({
  world,
  tripRequest,
  openConversation,
}) => {
  await seedMessages(world.ctx, {
    conversationId: tripRequest.conversationId,
    sender: tripRequest.family,
    count: 20,
  });
  const page = await openConversation('family', { size: 'smallPhone' });
  await expect(getText(page, 'Message 20')).toBeInViewport();
  await page.setViewportSize({ width: 360, height: 740 - 300 });
  await getComposer(page).fill('A draft that is long enough to wrap');
  await page.waitForTimeout(300);
  await expect(getText(page, 'Message 20')).toBeInViewport({ ratio: 1 });
});

test('the Inbox and its badge update live beside the open conversation', async ({
  world,
  tripRequest,
  openApp,
}) => {
  const page = await openApp({ as: tripRequest.captain, path: '/inbox', size: 'tabletWide' });
  await page.getByRole('button', { name: /Ruth Okafor, 1 unread message, Your turn/ }).click();
  await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
  await sendText(page, 'Morning or evening?');
  await expect(
    page.getByRole('button', { name: /Waiting for family.*You: Morning or evening/ }),
  ).toBeVisible();

  await seedRequest(world.ctx, {
    boat: tripRequest.boat,
    family: await givenPerson(world.ctx, { name: 'Sam Lee' }),
  });
  await expect(page.getByRole('button', { name: /Sam Lee, 1 unread message/ })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Inbox, 1' })).toBeVisible();
});

test("an unread alert's link opens the conversation through sign-in", async ({ world, openApp }) => {
  const password = 'a long calm harbor';
  const family = await givenPerson(world.ctx, { password });
  const { conversationId, captain } = await seedRequest(world.ctx, { family });
  await seedMessage(world.ctx, { conversationId, sender: captain, text: 'That morning is free' });
  world.clock.advance(5 * MINUTE_MS);
  await world.runSweeps();
  const [link] = /http\S+/.exec(world.mailbox.sentTo(family.email).at(-1).text);

  const page = await openApp();
  await page.goto(link);
  await page.getByRole('textbox', { name: 'Email' }).fill(family.email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(getText(page, 'That morning is free')).toBeVisible();
});

test('blocking from the menu replaces the composer for both participants', async ({ openConversation }) => {
  const [family, captain] = await Promise.all([openConversation('family'), openConversation('captain')]);
  await family.getByRole('button', { name: 'Report or block' }).click();
  await family.getByRole('button', { name: 'Block Elena Marsh' }).click();
  await family.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(family.getByText('You have blocked Elena Marsh')).toBeVisible();
  await expect(captain.getByText('You can no longer send messages')).toBeVisible();
});
