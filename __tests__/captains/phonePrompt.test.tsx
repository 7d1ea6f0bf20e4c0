import { captainRoutes } from '@eight-bells/contract/captains/routes';
import { conversationRoutes } from '@eight-bells/contract/conversations/routes';
import { screen } from '@testing-library/react-native';
import { page } from '../support/fakeServer';
import { CAPTAIN } from '../support/people';
import { renderApp } from '../support/renderApp';
import { PROFILE } from './fixtures';

test.each(['/captain/status', '/inbox'])('%s asks a captain to prove an unproved number', async (link) => {
  await renderApp({
    link,
    signedInAs: { ...CAPTAIN, phoneProved: false, textAlerts: true },
    replies: [
      [captainRoutes.profile, PROFILE],
      [conversationRoutes.listConversations, page([])],
    ],
  });
  expect(await screen.findByText('Confirm your phone number')).toBeOnTheScreen();
});
