import { createItem } from '@eight-bells/contract/checklist/itemKey';
import { checklistRoutes } from '@eight-bells/contract/checklist/routes';
import { HOUR_MS } from '@eight-bells/contract/core/time';
import { fireEvent, screen } from '@testing-library/react-native';
import { pathKey } from '../../src/services/reads';
import { runtime } from '../../src/services/runtime';
import { endSession } from '../../src/store/signIn';
import { signOutWarnings } from '../../src/store/signOutWarnings';
import { refusal } from '../support/fakeServer';
import { FAMILY } from '../support/people';
import { renderApp, settle } from '../support/renderApp';
import { pressControl } from '../support/userActions';

const LINK = '/bookings/00000000-0000-4000-8000-0000000000b1/checklist';
const SHOES = createItem({ part: 'day', source: 'standard', text: 'Flat shoes' });

async function renderChecklist({ item = SHOES, updateReply = () => ({ items: [item] }) } = {}) {
  const app = await renderApp({
    signedInAs: FAMILY,
    link: LINK,
    replies: [
      [checklistRoutes.readChecklist, { items: [item] }],
      [checklistRoutes.updateChecklist, updateReply],
    ],
  });
  const getSentBodies = () => app.server.callsTo(checklistRoutes.updateChecklist).map(({ body }) => body);
  return { ...app, getSentBodies };
}

async function addItem(text) {
  await pressControl('Add your own item: Before you travel');
  await settle(() => fireEvent.changeText(screen.getByLabelText('What to bring or do'), text));
  await pressControl('Add to the checklist');
}

test('an offline tick is shown at once and sent on reconnection', async () => {
  const app = await renderChecklist();
  await app.setConnection('offline');
  await pressControl('Flat shoes', 'checkbox');
  expect(screen.getByRole('checkbox', { name: 'Flat shoes' })).toBeChecked();
  expect(app.getSentBodies()).toEqual([]);

  await app.setConnection('online');
  expect(app.getSentBodies()).toMatchObject([{ ticks: [{ key: SHOES.key, checked: true }] }]);
});

test('a tick is retried after a server fault', async () => {
  const updateReply = jest
    .fn()
    .mockReturnValueOnce(refusal('server_fault'))
    .mockReturnValue({ items: [SHOES] });
  const app = await renderChecklist({ updateReply });
  await pressControl('Flat shoes', 'checkbox');
  await app.wait(6000);
  const [firstBody, ...retries] = app.getSentBodies();
  expect(retries).toEqual([firstBody]);
});

test('a tick on a slow clock is stamped later than the tick it replaces', async () => {
  const changedAt = new Date(Date.now() + HOUR_MS).toISOString();
  const app = await renderChecklist({ item: { ...SHOES, checked: true, changedAt } });
  await pressControl('Flat shoes', 'checkbox');
  expect(Date.parse(app.getSentBodies()[0].ticks[0].changedAt)).toBeGreaterThan(Date.parse(changedAt));
});

test('a refused addition is reported and the ticks of its batch are resent', async () => {
  const updateReply = ({ body }) =>
    body.items.length > 0 ? refusal('checklist_full', { limit: '50' }) : { items: [SHOES] };
  const app = await renderChecklist({ updateReply });
  await app.setConnection('offline');
  await addItem('A poem');
  await pressControl('Flat shoes', 'checkbox');
  await app.setConnection('online');
  await settle();
  expect(screen.getByText(/We could not add: A poem/)).toBeTruthy();
  expect(app.getSentBodies().at(-1)).toMatchObject({ items: [], ticks: [{ key: SHOES.key }] });
});

test('a duplicate item is not added', async () => {
  const app = await renderChecklist();
  await addItem('flat shoes.');
  await app.wait(200);
  expect(screen.getByText(/already on your checklist, under “On the day”/)).toBeTruthy();
  expect(app.getSentBodies()).toEqual([]);
});

test('signing out warns of unsent changes', async () => {
  const app = await renderChecklist();
  await app.setConnection('offline');
  await pressControl('Flat shoes', 'checkbox');
  expect(signOutWarnings()).toEqual([expect.stringContaining('checklist')]);
});

test('a response that arrives after sign-out is not saved', async () => {
  let resolveReply;
  const app = await renderChecklist({
    updateReply: () => new Promise((resolve) => (resolveReply = resolve)),
  });
  await pressControl('Flat shoes', 'checkbox');
  await settle(endSession);
  await settle(() => resolveReply({ items: [SHOES] }));
  expect(runtime().queryClient.getQueryData(pathKey(LINK))).toBeUndefined();
  expect(app.getSentBodies()).toHaveLength(1);
});
