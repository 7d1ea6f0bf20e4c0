import { createQueryClient } from '../../src/services/reads';
import { createSavedCache } from '../../src/services/savedCache';
import { fakeSavedData } from '../support/fakeDevice';

beforeEach(() => jest.useFakeTimers());

async function launch(storage) {
  const client = createQueryClient();
  const errors = [];
  const cache = createSavedCache(client, storage, (error) => errors.push(error));
  await cache.restore();
  cache.keepSaving();

  async function load(name: string, saved, data) {
    await client.fetchQuery({ queryKey: [name], queryFn: () => data, meta: { saved }, gcTime: Infinity });
    await jest.advanceTimersByTimeAsync(1000);
  }
  return { cache, errors, load, read: (name: string) => client.getQueryData([name]) };
}

function thread(messages: number, text: string) {
  const pageParams = Array.from({ length: messages / 50 }, (_, page) => `page-${page}`);
  const pages = pageParams.map((_, page) => ({
    items: Array.from({ length: 50 }, (_, line) => ({ id: page * 50 + line, text })),
    nextCursor: pageParams[page + 1] ?? null,
  }));
  return { pages, pageParams };
}

test('with 10,000 messages cached, bookings, unsent messages and the newest pages survive a restart', async () => {
  const storage = fakeSavedData();
  await storage.setItem('store/outbox', 'unsent');
  const long = thread(10_000, 'word '.repeat(60));
  const first = await launch(storage);
  await first.load('booking', 'always', { slip: 7 });
  await first.load('thread', 'always', long);
  expect(first.errors).toEqual([]);

  const { read } = await launch(storage);
  expect(read('booking')).toEqual({ slip: 7 });
  expect(await storage.getItem('store/outbox')).toBe('unsent');
  const { pages, pageParams } = read('thread');
  expect(pages[0]).toEqual(long.pages[0]);
  expect(pages.at(-1).nextCursor).toBe(long.pageParams[pageParams.length]);
});

test('when space runs out the oldest recent reads go first, counted in bytes, and never a booking', async () => {
  const storage = fakeSavedData();
  const names = Array.from({ length: 40 }, (_, index) => `thread-${index}`);
  const first = await launch(storage);
  await first.load('booking', 'always', { slip: 7 });
  for (const name of names) await first.load(name, 'recent', thread(50, '海'.repeat(1500)));
  expect(first.errors).toEqual([]);

  const { read } = await launch(storage);
  const kept = names.filter(read);
  expect(read('booking')).toEqual({ slip: 7 });
  expect(kept).toEqual(names.slice(-11));
});

test('a kill at any write leaves each read as it was or as it became', async () => {
  for (let writesLeft = 0, round = 0; round < 6; writesLeft = ++round) {
    const storage = fakeSavedData();
    let isDying = false;
    const setItem = (key, value) =>
      isDying && writesLeft-- <= 0 ? new Promise(() => {}) : storage.setItem(key, value);
    const first = await launch({ ...storage, setItem });
    await first.load('booking', 'always', { slip: 7 });
    await first.load('guide', 'always', { miles: 3 });
    isDying = true;
    await Promise.all([first.load('booking', 'always', { slip: 12 }), first.load('thread', 'recent', {})]);

    const { read } = await launch(storage);
    expect([7, 12]).toContain(read('booking').slip);
    expect(read('guide')).toEqual({ miles: 3 });
  }
});

test('only reads that ask are saved, and another use of one neither drops nor rewrites it', async () => {
  const storage = fakeSavedData();
  const first = await launch(storage);
  await first.load('search', undefined, { lat: 32.7 });
  await first.load('booking', 'always', { slip: 7 });

  const second = await launch(storage);
  await second.load('booking', undefined, { slip: 7 });

  const { read } = await launch(storage);
  expect([read('search'), read('booking')]).toEqual([undefined, { slip: 7 }]);
  expect(storage.setItem.mock.calls.filter(([, value]) => value.includes('slip'))).toHaveLength(1);
});

test('a wipe during a slow save leaves nothing behind', async () => {
  const storage = fakeSavedData();
  const setItem = (key, value) =>
    new Promise((done) => setTimeout(() => done(storage.setItem(key, value)), 700));
  const { cache, load } = await launch({ ...storage, setItem });
  await load('booking', 'always', { slip: 7 });
  await jest.advanceTimersByTimeAsync(200);

  await Promise.all([cache.wipe(), jest.advanceTimersByTimeAsync(10_000)]);
  expect(storage.setItem).toHaveBeenCalledWith(expect.anything(), '{"slip":7}');
  expect(JSON.stringify([...storage.values])).not.toMatch(/booking|slip/);
});
