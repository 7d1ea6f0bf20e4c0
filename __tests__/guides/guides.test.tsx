import { guideRoutes } from '@eight-bells/contract/guides/routes';
import { fireEvent, screen } from '@testing-library/react-native';
import { searchStates } from '../../src/features/guides/searchStates';
import { page, refusal } from '../support/fakeServer';
import { renderApp, settle } from '../support/renderApp';

const buildGuide = (stateCode, title) => ({
  stateCode,
  title,
  summary: `Summary for ${title}`,
  minDistanceNote: 'At least 3 nautical miles',
  permitSteps: ['Get the permit', 'Return the permit'],
  burialSteps: [],
  travelSteps: [],
  dayChecklist: ['Flat shoes'],
  offices: ['The county registrar'],
  sources: [{ kind: 'law', title: '40 CFR 229.1', url: null }],
  updatedAt: '2030-03-04T12:00:00.000Z',
});

const GUIDES = page([buildGuide('CA', 'California'), buildGuide('US', 'Federal rules')]);
const replies = [[guideRoutes.listGuides, GUIDES]];

test('a visitor opens a guide from the Guides tab', async () => {
  await renderApp({ link: '/guides', replies });
  await settle(() => fireEvent.press(screen.getByRole('button', { name: 'California' })));
  expect(screen.getByText('Summary for California')).toBeTruthy();
  expect(screen.getByText('Updated March 4, 2030')).toBeTruthy();
});

test('a tablet shows the general guide beside the list before a state is selected', async () => {
  await renderApp({ link: '/guides', window: 'tablet', replies });
  expect(screen.getByRole('button', { name: 'California' })).toBeTruthy();
  expect(screen.getByText('Summary for Federal rules')).toBeTruthy();
});

test('a state without a guide opens the general guide', async () => {
  await renderApp({ link: '/guides/co', replies });
  expect(screen.getByText(/no separate guide for Colorado/)).toBeTruthy();
  expect(screen.getByText('Summary for Federal rules')).toBeTruthy();
});

test('a failed load can be retried', async () => {
  const app = await renderApp({
    link: '/guides',
    replies: [[guideRoutes.listGuides, refusal('server_fault')]],
  });
  app.server.reply(guideRoutes.listGuides, GUIDES);
  await settle(() => fireEvent.press(screen.getByRole('button', { name: 'Try again' })));
  expect(screen.getByRole('button', { name: 'California' })).toBeTruthy();
});

test.each([
  [' new  york ', 'NY'],
  ['Hawaiʻi', 'HI'],
  ['or', 'OR'],
  ['D.C.', 'DC'],
  ['Calif.', 'CA'],
])('searchStates ranks %j as %s first', (query, expectedCode) => {
  expect(searchStates(query)[0].code).toBe(expectedCode);
});
