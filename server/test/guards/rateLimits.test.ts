import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { consoleRoutes } from '@eight-bells/contract/console/routes';
import { photoRoutes } from '@eight-bells/contract/photos/routes';
import { storeRoutes } from '@eight-bells/contract/store/routes';
import { expect, test } from 'vitest';
import { unusedEmail, unusedPhone } from '../../../dev/given/accounts';
import { TEST_CARDS } from '../../../dev/standIns/gateway/testNumbers';
import { MAX_PENDING_EVENTS } from '../../src/http/sockets';
import { connectSocket } from '../conversations/socketClient';
import { worldForFile } from '../worldForFile';
import { seedCase } from './cases';
import { replaceField } from './fields';
import { createFixtures } from './fixtures';

const world = await worldForFile();
const fixtures = await createFixtures(world);

async function countRateLimited(callCount, sendCall) {
  const responses = await Promise.all(Array.from({ length: callCount }, (_, index) => sendCall(index)));
  return responses.filter(({ status }) => status === 429).length;
}

test.each([
  ['uploads', 200, photoRoutes.upload, 'photo', undefined],
  ['store card attempts', 30, storeRoutes.createOrder, 'body.card.number', TEST_CARDS.declined],
  ['operator password attempts', 20, consoleRoutes.requestCode, 'body.password', 'incorrect'],
  ['current password attempts', 20, accountRoutes.changePassword, 'body.currentPassword', 'incorrect'],
  ['codes to one e-mail address', 8, accountRoutes.requestEmailCode, 'body.email', unusedEmail()],
  ['codes to one phone number', 8, accountRoutes.requestPhoneCode, 'body.phone', unusedPhone()],
])('concurrent %s are limited to %i', async (_description, limit, route, path, value) => {
  const { owner, ...input } = await seedCase(fixtures, route);
  const sendCall = () => world.send(owner, route, replaceField(input, path, value));
  expect(await countRateLimited(limit + 2, sendCall)).toBe(2);
});

test('sign-in calls are limited to 600 per IP address, whatever X-Forwarded-For claims', async () => {
  await fixtures.resetRateLimits();
  const statuses = [];
  for (let index = 0; index <= 600; index++) {
    const response = await world.send(null, accountRoutes.signInByCode, {
      body: { phone: unusedPhone(), code: '000000' },
      headers: { 'x-forwarded-for': `192.0.2.${index % 250}` },
    });
    statuses.push(response.status);
  }
  expect(statuses.indexOf(429)).toBe(600);
});

test('a socket refuses events past MAX_PENDING_EVENTS while an earlier event is blocked', async () => {
  const { family, conversationId } = await fixtures.seedRequest();
  const { emitEvent, sendMessage } = await connectSocket(world.url, family);
  const pendingReplies = [];

  await world.ctx.db.transaction().execute(async (tx) => {
    await tx.selectFrom('conversations').select('id').where('id', '=', conversationId).forUpdate().execute();
    pendingReplies.push(sendMessage({ conversationId, text: 'Waits for the row lock' }));
    while (pendingReplies.length < MAX_PENDING_EVENTS) pendingReplies.push(emitEvent('join', conversationId));
    expect(await emitEvent('join', conversationId)).toMatchObject({ error: { code: 'rate_limited' } });
  });

  expect((await Promise.all(pendingReplies)).filter(({ error }) => error)).toEqual([]);
  expect(await emitEvent('join', conversationId)).toEqual({ lastSeq: 2 });
});
