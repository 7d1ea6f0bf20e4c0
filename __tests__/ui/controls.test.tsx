import { useInfiniteQuery } from '@tanstack/react-query';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, Modal } from 'react-native';
import { usePanes } from '../../src/hooks/usePanes';
import { CallFailure } from '../../src/services/callFailure';
import { ActionButton } from '../../src/ui/ActionButton';
import { confirm } from '../../src/ui/confirm';
import { Gallery } from '../../src/ui/Gallery';
import { Loaded } from '../../src/ui/Loaded';
import { NoteSheet } from '../../src/ui/NoteSheet';
import { showNotice } from '../../src/ui/notice';
import { Page } from '../../src/ui/Page';
import { PagedList } from '../../src/ui/PagedList';
import { Sheet } from '../../src/ui/Sheet';
import { Stepper } from '../../src/ui/Stepper';
import { TwoPanes } from '../../src/ui/TwoPanes';
import { Words } from '../../src/ui/Words';
import { press, pushScreen, show, wait } from './show';

test('a busy button and a stepper at its limit ignore presses', async () => {
  const acted = jest.fn();
  await show(
    <>
      <ActionButton label="Pay" busy onPress={acted} />
      <Stepper label="Guests" value={6} max={6} onChange={acted} />
    </>,
  );
  for (const name of ['Pay', 'More: Guests', 'Fewer: Guests']) await press(name);
  expect(acted.mock.calls).toEqual([[5]]);
});

test('an error banner outlasts a confirmation', async () => {
  await show(null);
  act(() => showNotice({ tone: 'success', text: 'Saved' }));
  await wait(7000);
  expect(screen.queryByText('Saved')).toBeNull();
  act(() => showNotice({ tone: 'danger', text: 'Not saved' }));
  await wait(7000);
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  await press('Dismiss');
  expect(screen.queryByText('Not saved')).toBeNull();
});

test('an open sheet takes the reading focus, and shows banners and questions from its own modal', async () => {
  const onClose = jest.fn();
  const answered = jest.fn();
  await show(<Sheet title="Filters" onClose={onClose} />);
  expect(AccessibilityInfo.sendAccessibilityEvent.mock.lastCall[1]).toBe('focus');
  const sheet = screen.UNSAFE_getByType(Modal);

  act(() => showNotice({ tone: 'info', text: 'New offer' }));
  expect(within(sheet).getByText('New offer')).toBeOnTheScreen();
  await press('Dismiss');

  act(() => void confirm({ title: 'Clear all?', confirmLabel: 'Clear' }).then(answered));
  fireEvent(within(sheet).getByText('Clear all?'), 'requestClose');
  await wait(500);
  expect(answered).toHaveBeenCalledWith(false);
  expect(onClose).not.toHaveBeenCalled();

  fireEvent(sheet, 'requestClose');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a sheet is hidden while its screen is covered, and returns with its text', async () => {
  await show(<NoteSheet title="Decline?" noteLabel="Note" confirmLabel="Decline" onClose={jest.fn()} />);
  fireEvent.changeText(screen.getByLabelText('Note'), 'Too early');
  await pushScreen();
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  await press('Back');
  await wait(500);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Too early');
});

test('a note outlives a failed try, and goes with the next', async () => {
  const onConfirm = jest.fn().mockRejectedValueOnce(new CallFailure('timedOut')).mockResolvedValue(null);
  const onClose = jest.fn();
  await show(
    <NoteSheet
      title="Decline?"
      noteLabel="Note"
      confirmLabel="Decline"
      onConfirm={onConfirm}
      onClose={onClose}
    />,
  );
  fireEvent.changeText(screen.getByLabelText('Note'), 'Thank you');
  await press('Decline');
  expect(await screen.findByText(/did not answer in time/)).toBeOnTheScreen();
  await press('Close');
  await press('Keep editing');
  await wait(500);
  expect(onClose).not.toHaveBeenCalled();

  await press('Decline');
  expect(onConfirm.mock.calls).toEqual([['Thank you'], ['Thank you']]);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  ['saved data, though its refresh failed', 'Slip 14', 'offline', 'Slip 14'],
  ['that nothing is saved for offline', undefined, 'offline', 'You are offline'],
  ['why a load failed', undefined, 'unreachable', /could not reach/],
])('a screen shows %s', async (_name, data, kind, shown) => {
  const query = { data, error: new CallFailure(kind), fetchStatus: 'idle', refetch: jest.fn() };
  await show(<Loaded query={query}>{(text) => <Words>{text}</Words>}</Loaded>);
  expect(screen.getByText(shown)).toBeOnTheScreen();
});

test('a list keeps its rows when the next page fails, and tries again only when asked', async () => {
  const queryFn = jest
    .fn()
    .mockResolvedValueOnce({ items: [{ id: 'First' }], nextCursor: 'next' })
    .mockRejectedValueOnce(new CallFailure('timedOut'))
    .mockResolvedValueOnce({ items: [{ id: 'Second' }], nextCursor: null });
  function List() {
    const query = useInfiniteQuery({
      queryKey: ['rows'],
      queryFn,
      initialPageParam: '',
      getNextPageParam: (page) => page.nextCursor,
    });
    return <PagedList query={query} empty={null} renderItem={({ id }) => <Words>{id}</Words>} />;
  }
  await show(<List />);
  expect(await screen.findByText('The rest did not load')).toBeOnTheScreen();
  expect(screen.getByText('First')).toBeOnTheScreen();
  await wait(5000);
  expect(queryFn).toHaveBeenCalledTimes(2);
  await press('Try again');
  expect(await screen.findByText('Second')).toBeOnTheScreen();
});

test('an item opens beside its list on a tablet, and as its own screen on a phone', async () => {
  const push = jest.fn();
  const resize = (width) => act(() => Dimensions.set({ window: { ...Dimensions.get('window'), width } }));
  function Panes() {
    const { open, selected } = usePanes(push);
    return (
      <TwoPanes
        list={<ActionButton label="Open" onPress={() => open('Item')} />}
        detail={selected && <Page title={selected} />}
      />
    );
  }
  await show(<Panes />);
  resize(820);
  await press('Open');
  expect(screen.getByRole('heading', { name: 'Item' })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'Back' })).toHaveLength(1);

  resize(390);
  await press('Open');
  expect(screen.queryByText('Item')).toBeNull();
  expect(push.mock.calls).toEqual([['Item']]);
});

test('photos can be stepped through and enlarged without a gesture', async () => {
  await show(
    <Gallery photos={['Bow', 'Deck'].map((label) => ({ label, source: { uri: `file:///${label}.jpg` } }))} />,
  );
  await press('Next photo');
  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  await press('View full screen: Deck');
  await press('Zoom in');
  expect(screen.getByRole('button', { name: 'Zoom out' })).toBeOnTheScreen();
  await press('Close');
  expect(screen.queryByLabelText('Photo viewer')).toBeNull();
});
