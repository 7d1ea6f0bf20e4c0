import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';
import { CAPTAIN, FAMILY } from '../support/people';
import { renderApp, settle } from '../support/renderApp';
import { buildMessage, buildReplies, CONVERSATION_LINK } from './fixtures';

async function renderConversation() {
  const app = await renderApp({ signedInAs: FAMILY, link: CONVERSATION_LINK, replies: buildReplies() });
  await app.wait(1000);
  ScrollView.prototype.scrollToEnd.mockClear();
  return app;
}

const fireListEvent = (name, ...args) =>
  settle(() => fireEvent(screen.getByText('Message 2'), name, ...args));

test('an incoming message is announced with its sender', async () => {
  const app = await renderConversation();
  await app.socket.receive('message:new', buildMessage(3));
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    `${CAPTAIN.name}: Message 3`,
    { queue: true },
  );
});

test('a list at its end follows growing content', async () => {
  await renderConversation();
  await fireListEvent('contentSizeChange', 390, 2000);
  expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalled();
});

test('a list that is being dragged does not follow growing content', async () => {
  await renderConversation();
  await fireListEvent('scrollBeginDrag', { nativeEvent: { contentOffset: { x: 0, y: 0 } } });
  await fireListEvent('contentSizeChange', 390, 2000);
  expect(ScrollView.prototype.scrollToEnd).not.toHaveBeenCalled();
});
