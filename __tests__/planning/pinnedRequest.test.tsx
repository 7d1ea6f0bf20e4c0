import { planningRoutes } from '@eight-bells/contract/planning/routes';
import { screen } from '@testing-library/react-native';
import { buildReplies, CONVERSATION_LINK } from '../conversations/fixtures';
import { FAMILY } from '../support/people';
import { renderApp } from '../support/renderApp';
import { OFFER, REQUEST } from './fixtures';

test('the pinned request shows an expiry as soon as the offer card does', async () => {
  const offer = { ...OFFER, expiresAt: new Date(Date.now() + 5000).toISOString() };
  const request = { ...REQUEST, status: 'offered', offers: [offer] };
  const app = await renderApp({
    link: CONVERSATION_LINK,
    signedInAs: FAMILY,
    replies: [...buildReplies(), [planningRoutes.readRequest, request]],
  });
  await screen.findByText(/^Offer open/);
  await app.wait(6000);
  expect(screen.getByText(/^Offer expired/)).toBeOnTheScreen();
});
