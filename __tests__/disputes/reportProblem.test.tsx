import { disputeRoutes } from '@eight-bells/contract/disputes/routes';
import { screen } from '@testing-library/react-native';
import { page, refusal } from '../support/fakeServer';
import { FAMILY } from '../support/people';
import { renderApp } from '../support/renderApp';
import { fillFields, pressControl } from '../support/userActions';

test('a failed report shows the error and keeps the description', async () => {
  await renderApp({
    signedInAs: FAMILY,
    link: '/report/conversation/00000000-0000-4000-8000-0000000000d1',
    replies: [
      [disputeRoutes.list, page([])],
      [disputeRoutes.create, refusal('server_fault')],
    ],
  });
  await fillFields({ 'What happened?': 'I was asked to pay outside the app.' });
  await pressControl('Send report');

  expect(screen.getByText(/Something went wrong on our side/)).toBeTruthy();
  expect(screen.getByDisplayValue('I was asked to pay outside the app.')).toBeTruthy();
});
