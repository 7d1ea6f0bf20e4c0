import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { bookingRoutes } from '@eight-bells/contract/bookings/routes';
import { conversationRoutes } from '@eight-bells/contract/conversations/routes';
import { photoRoutes } from '@eight-bells/contract/photos/routes';
import { fireEvent, screen } from '@testing-library/react-native';
import { readOptions } from '../../src/services/reads';
import { runtime } from '../../src/services/runtime';
import { beginSession, endSession, suspendSession } from '../../src/store/signIn';
import { TAB_ROLE } from '../../src/ui/tabRoles';
import { NO_ANSWER, page, refusal } from '../support/fakeServer';
import { CAPTAIN, FAMILY, sessionOf } from '../support/people';
import { renderApp, settle } from '../support/renderApp';
import { fillFields, pressControl } from '../support/userActions';
import { buildMessage, buildReplies, buildThread, CONVERSATION_LINK as link } from './fixtures';

async function pressAndAdvanceTimers(name) {
  await pressControl(name);
  // On iOS, a sheet's action runs after its dismissal delay.
  await settle(() => jest.advanceTimersByTimeAsync(100));
}

const buildError = (code) => ({ error: { code, message: code } });
const acknowledgeSend = ({ clientId, text }) => buildMessage(3, { clientId, text, senderId: FAMILY.id });

const renderConversation = (options = {}) =>
  renderApp({
    signedInAs: FAMILY,
    link,
    replies: buildReplies(),
    events: { join: () => ({ lastSeq: 2 }), 'message:send': acknowledgeSend },
    ...options,
  });

async function sendText(text) {
  await fillFields({ Message: text });
  await pressAndAdvanceTimers('Send');
}

describe('a refused message', () => {
  async function renderRefusedMessage() {
    const app = await renderConversation();
    app.socket.answer('message:send', () => buildError('pair_blocked'));
    await sendText('Refused');
    app.socket.answer('message:send', acknowledgeSend);
  }

  test('shows the reason', async () => {
    await renderRefusedMessage();
    expect(screen.getByText(/blocked the other/)).toBeOnTheScreen();
  });

  test('does not block a later message', async () => {
    await renderRefusedMessage();
    await sendText('Later');
    expect(screen.getByText('Sent')).toBeOnTheScreen();
    expect(screen.getByText('Failed to send')).toBeOnTheScreen();
  });

  test('can be retried', async () => {
    await renderRefusedMessage();
    await pressAndAdvanceTimers('Try again');
    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    await renderRefusedMessage();
    await pressAndAdvanceTimers('Delete');
    await pressAndAdvanceTimers('Delete message');
    expect(screen.queryByText('Refused')).toBeNull();
  });
});

test('a server fault leaves a message queued until a retry succeeds', async () => {
  const app = await renderConversation();
  app.socket.answer('message:send', () => buildError('database_unavailable'));
  await sendText('Hello');
  expect(screen.getByText('Queued')).toBeOnTheScreen();
  app.socket.answer('message:send', acknowledgeSend);
  await app.wait(2500);
  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

test('a draft survives a restart', async () => {
  const app = await renderConversation();
  await fillFields({ Message: 'Half a thought' });
  await app.restart({ link });
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
});

test('an overlong draft names the limit and cannot be sent', async () => {
  await renderConversation();
  await fillFields({ Message: 'a'.repeat(4001) });
  expect(screen.getByText(/4,?000 characters or fewer/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('canceling a photo upload returns its caption to the draft', async () => {
  const app = await renderConversation();
  app.server.reply(photoRoutes.upload, NO_ANSWER);
  await pressAndAdvanceTimers('Add a photo');
  await pressAndAdvanceTimers('Take a photo');
  await sendText('The urn');
  expect(screen.getByRole('progressbar', { name: 'Sending the photo' })).toBeOnTheScreen();
  await pressAndAdvanceTimers('Cancel sending');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('The urn');
});

test('a denied camera permission shows the Settings hint', async () => {
  const app = await renderConversation({
    device: { photoPicker: { pick: async () => ({ outcome: 'denied' }) } },
  });
  await pressAndAdvanceTimers('Add a photo');
  await pressAndAdvanceTimers('Take a photo');
  await pressAndAdvanceTimers('Open Settings');
  expect(app.device.openSettings).toHaveBeenCalled();
});

test('a live message that skips a sequence number triggers a gap fill', async () => {
  const app = await renderConversation();
  app.server.reply(conversationRoutes.listMessages, page(buildThread(4)));
  await app.socket.receive('message:new', buildMessage(4));
  expect(screen.getByText('Message 3')).toBeOnTheScreen();
});

test('no read receipt is sent while another screen covers the conversation', async () => {
  const app = await renderConversation();
  // A native scroll view reports its initial position, which FlashList needs to compute viewability.
  const dimensions = { width: 390, height: 844 };
  fireEvent.scroll(screen.getByText('Message 2'), {
    nativeEvent: { contentOffset: { x: 0, y: 0 }, contentSize: dimensions, layoutMeasurement: dimensions },
  });
  await app.openLink('/about');
  await app.socket.receive('message:new', buildMessage(3));
  await app.wait(1000);
  expect(app.socket.sent('message:read')).toEqual([]);
  await pressAndAdvanceTimers('Back');
  await app.wait(1000);
  expect(app.socket.sent('message:read')).toMatchObject([{ seq: 3 }]);
});

describe('with a message queued offline', () => {
  async function renderQueuedMessage(options?) {
    const app = await renderConversation(options);
    await app.setConnection('offline');
    await sendText('Unsent');
    return app;
  }

  async function signInOnline(app, user) {
    app.server.reply(accountRoutes.me, user);
    await settle(() => beginSession(sessionOf(user)));
    await app.setConnection('online');
    await app.wait(5000);
  }

  test('signing out warns of it', async () => {
    const app = await renderQueuedMessage();
    await app.openLink('/profile');
    await pressAndAdvanceTimers('Sign out');
    expect(screen.getByText(/One of your messages has not been sent/)).toBeOnTheScreen();
  });

  test.each([
    ['a sign-out', endSession],
    ['a 401', suspendSession],
  ])('after %s, the next user neither sees nor sends it', async (_cause, closeSession) => {
    const app = await renderQueuedMessage();
    await settle(closeSession);
    app.server.reply(conversationRoutes.getConversation, refusal('not_found'));
    app.server.reply(conversationRoutes.listMessages, refusal('not_found'));
    app.server.reply(conversationRoutes.listConversations, page([]));
    await signInOnline(app, CAPTAIN);
    await app.openLink(link);

    expect(app.socket.sent('message:send')).toEqual([]);
    expect(screen.queryByText(/Unsent|Message 2/)).toBeNull();
    expect([...app.device.savedData.values.values()].join()).not.toMatch(/Unsent|Message 2/);
  });

  test('after a 401, the same user sends it on signing in', async () => {
    const app = await renderQueuedMessage();
    await settle(suspendSession);
    await signInOnline(app, FAMILY);
    expect(app.socket.sent('message:send')).toMatchObject([{ text: 'Unsent' }]);
  });
});

test('with 10,000 messages cached under a 2 MB value limit, a booking and the outbox survive a restart', async () => {
  const thread = buildThread(10_000, 1, { text: 'A long message. '.repeat(15) });
  const app = await renderConversation({ replies: buildReplies(thread) });
  const bookingQuery = readOptions(
    bookingRoutes.readBooking,
    { params: { id: 'booking-1' } },
    { saved: 'always' },
  );
  app.server.reply(bookingRoutes.readBooking, { id: 'booking-1' });
  await settle(() => runtime().queryClient.prefetchQuery(bookingQuery));
  await app.setConnection('offline');
  await sendText('Unsent');
  await app.restart({ link });

  expect(runtime().queryClient.getQueryData(bookingQuery.queryKey)).toEqual({ id: 'booking-1' });
  expect(screen.getByText('Unsent')).toBeOnTheScreen();
  expect(screen.getAllByText(/A long message/).length).toBeGreaterThan(1);
});

test('the Messages tab opens a conversation beside the list on a tablet', async () => {
  await renderConversation({ link: '/messages', window: 'tablet' });
  await pressAndAdvanceTimers(/Tomas Reyes, Your turn/);
  expect(screen.getByText('Message 1')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Tomas Reyes, Your turn/, selected: true })).toBeOnTheScreen();
});

const renderInbox = () =>
  renderConversation({
    signedInAs: CAPTAIN,
    link: '/inbox',
    replies: buildReplies(undefined, { role: 'captain' }),
  });

test('the Inbox tab shows its unread count', async () => {
  await renderInbox();
  expect(screen.getByRole(TAB_ROLE, { name: 'Inbox, 3' })).toBeOnTheScreen();
});

test("the mode switch shows the other mode's unread count", async () => {
  await renderInbox();
  await pressAndAdvanceTimers('Profile, 1');
  expect(screen.getByRole(TAB_ROLE, { name: /Family.*, 1/ })).toBeOnTheScreen();
});
