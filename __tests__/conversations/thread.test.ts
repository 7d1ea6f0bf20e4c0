import { splitLinks } from '../../src/features/conversations/splitLinks';
import { getContiguousSeq, syncThread } from '../../src/features/conversations/thread';
import { buildThreadRows } from '../../src/features/conversations/threadRows';
import { FAMILY } from '../support/people';
import { buildMessage, buildThread } from './fixtures';

const createFetcher =
  (lastSeq: number) =>
  async ({ beforeSeq = lastSeq + 1, limit }) =>
    buildThread(beforeSeq - 1).slice(0, limit);

describe('syncThread', () => {
  test('fills every gap, including one larger than a page', async () => {
    const cached = [buildMessage(50), ...buildThread(10)];
    expect(await syncThread({ fetchPage: createFetcher(300), getCached: () => cached })).toEqual(
      buildThread(300),
    );
  });

  test('keeps a live message that arrives during the fetch', async () => {
    let cached = buildThread(5);
    const sync = syncThread({ fetchPage: createFetcher(5), getCached: () => cached });
    cached = buildThread(6);
    expect(await sync).toEqual(buildThread(6));
  });

  test('drops the cached messages below a gap of more than 500', async () => {
    const thread = await syncThread({ fetchPage: createFetcher(1000), getCached: () => buildThread(5) });
    expect(thread).toEqual(buildThread(1000, 971));
  });
});

test('getContiguousSeq stops below the oldest gap', () => {
  expect(getContiguousSeq([buildMessage(9), buildMessage(6), ...buildThread(3)])).toBe(3);
});

describe('buildThreadRows', () => {
  const listRowTypes = (options) =>
    buildThreadRows({ entries: [], userId: FAMILY.id, ...options }).map(({ type }) => type);

  test("starts a day at midnight in the departure point's zone", () => {
    const times = ['2027-01-06T00:01:00-10:00', '2027-01-05T23:59:00-10:00', '2027-01-05T08:00:00-10:00'];
    const thread = times.map((sentAt, index) => buildMessage(9 - index, { sentAt }));
    expect(listRowTypes({ thread })).toEqual(['message', 'message', 'day', 'message']);
  });

  test('omits an outbox entry whose message is already stored', () => {
    const thread = [buildMessage(9, { senderId: FAMILY.id, clientId: 'a' })];
    expect(listRowTypes({ thread, entries: [{ clientId: 'a' }, { clientId: 'b' }] })).toEqual([
      'message',
      'pending',
    ]);
  });
});

describe.each([
  ['See epa.gov/ocean-dumping.', ['http://epa.gov/ocean-dumping']],
  ['Call (858) 555-0199 or clerk@example.com', ['tel:+18585550199', 'mailto:clerk@example.com']],
  ['https://example.com/858-555-0199', ['https://example.com/858-555-0199']],
  ['$1,250.00 for 12 guests on 3/14/2027', []],
  ['javascript:alert(1) eightbells://profile/delete', []],
])('splitLinks(%j)', (text, expectedUrls) => {
  test('finds the expected URLs', () => {
    expect(splitLinks(text).flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
  });

  test('preserves the text', () => {
    expect(
      splitLinks(text)
        .map((segment) => segment.text)
        .join(''),
    ).toBe(text);
  });
});
