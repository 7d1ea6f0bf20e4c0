import { MINUTE_MS } from '@eight-bells/contract/core/time';
import { expect, onTestFinished, test } from 'vitest';
import { seedMessage, seedMessages } from '../../../dev/given/conversations';
import { seedOffer, seedRequest } from '../../../dev/given/planning';
import { markRead } from '../../src/conversations/markRead';
import { sendUnreadAlerts } from '../../src/conversations/unreadAlerts';
import { worldForFile } from '../worldForFile';

const world = await worldForFile();
const { ctx, mailbox } = world;

const listAlerts = (address) =>
  mailbox.sentTo(address).filter(({ subject, text }) => /new message/.test(subject + text));

async function advanceMinutes(minutes) {
  world.clock.advance(minutes * MINUTE_MS);
  // Two servers can sweep at the same time.
  await Promise.all([sendUnreadAlerts.run(ctx), sendUnreadAlerts.run(ctx)]);
  await world.finishJobs();
}

async function seedUnread(count = 1) {
  const { conversationId, family, captain } = await seedRequest(ctx);
  await seedMessages(ctx, { conversationId, sender: captain, count });
  return {
    conversationId,
    family,
    sendAnother: () => seedMessage(ctx, { conversationId, sender: captain, text: 'Another' }),
    readAll: () => markRead(ctx, family.id, conversationId, 99),
  };
}

test('no alert is sent before 5 minutes', async () => {
  const { family } = await seedUnread();
  await advanceMinutes(4);
  expect(listAlerts(family.email)).toEqual([]);
});

test('a batch unread for 5 minutes sends one email with a link to the conversation', async () => {
  const { conversationId, family } = await seedUnread(3);
  await advanceMinutes(5);
  expect(listAlerts(family.email)).toMatchObject([
    {
      subject: 'Elena Marsh has sent you 3 new messages',
      text: expect.stringContaining(`/open?to=/conversations/${conversationId}`),
    },
  ]);
});

test("a captain's SMS alert omits the message text", async () => {
  const { conversationId, family, captain } = await seedRequest(ctx);
  await seedMessage(ctx, { conversationId, sender: family, text: 'Private' });
  await advanceMinutes(5);
  expect(listAlerts(captain.phone).map(({ text }) => text)).toEqual([
    `Eight Bells: You have a new message. ${world.url}/open?to=/conversations/${conversationId}`,
  ]);
});

test('reading within 5 minutes cancels the alert', async () => {
  const { family, readAll } = await seedUnread();
  await readAll();
  await advanceMinutes(5);
  expect(listAlerts(family.email)).toEqual([]);
});

test('the delay counts from the oldest message that is still unread', async () => {
  const { family, readAll, sendAnother } = await seedUnread();
  await readAll();
  await advanceMinutes(3);
  await sendAnother();
  await advanceMinutes(3);
  expect(listAlerts(family.email)).toHaveLength(0);
  await advanceMinutes(2);
  expect(listAlerts(family.email)).toHaveLength(1);
});

test('after an unread alert, further messages alert only 6 hours later', async () => {
  const { family, sendAnother } = await seedUnread();
  await advanceMinutes(5);
  await sendAnother();
  await advanceMinutes(60);
  expect(listAlerts(family.email)).toHaveLength(1);
  await advanceMinutes(5 * 60);
  expect(listAlerts(family.email)).toHaveLength(2);
});

test('reading starts a new batch', async () => {
  const { family, readAll, sendAnother } = await seedUnread();
  await advanceMinutes(5);
  await readAll();
  await sendAnother();
  await advanceMinutes(5);
  expect(listAlerts(family.email)).toHaveLength(2);
});

test('reading cancels the 6-hour delay that an earlier message was given', async () => {
  const { family, readAll, sendAnother } = await seedUnread();
  await advanceMinutes(5);
  await sendAnother();
  await readAll();
  await sendAnother();
  await advanceMinutes(5);
  expect(listAlerts(family.email)).toHaveLength(2);
});

test('an unread offer sends no alert beyond its own', async () => {
  const { family } = await seedOffer(ctx);
  await advanceMinutes(5);
  expect(mailbox.sentTo(family.email)).toHaveLength(1);
});

test('a mail outage delays the alert', async () => {
  mailbox.outages.mail = true;
  onTestFinished(() => void (mailbox.outages.mail = false));
  const { family } = await seedUnread();
  await advanceMinutes(5);
  expect(listAlerts(family.email)).toHaveLength(0);

  mailbox.outages.mail = false;
  await world.finishJobs();
  expect(listAlerts(family.email)).toHaveLength(1);
});
