import { alertRoutes } from '@eight-bells/contract/alerts/routes';
import { healthRoutes } from '@eight-bells/contract/health/routes';
import { photoRoutes } from '@eight-bells/contract/photos/routes';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { plainJpeg } from '../../../dev/given/photos';
import { startSession } from '../../src/accounts/sessions';
import { alertUser } from '../../src/alerts/alertUser';
import { transact } from '../../src/core/context';
import { pageByTime } from '../../src/core/paging';
import { throttle } from '../../src/core/throttle';
import { worldForFile } from '../worldForFile';

const world = await worldForFile();

async function person(fields = {}) {
  const { id } = await world.ctx.db
    .insertInto('users')
    .values({ name: 'Someone', createdAt: new Date(0), ...fields })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, token: await startSession(world.ctx, id) };
}

const upload = (who, photo, purpose = 'boat') =>
  world.call(who, photoRoutes.upload, { query: { purpose }, photo });
const read = (who, url, size?) =>
  world.send(who, photoRoutes.read, { params: { id: url.split('/')[2] }, query: { size } });
const bytesOf = async (response) => Buffer.from(await (await response).arrayBuffer());

test('the server answers again after a restart', async () => {
  await world.stopServer();
  await world.startServer();
  expect(await world.call(null, healthRoutes.check)).toEqual({ status: 'ok' });
});

test('the log names the route and never the URL', async () => {
  await world.send(null, alertRoutes.open, { query: { to: '/bookings/private-word' } });
  await expect.poll(() => world.logLines.join()).toContain('"route":"/open"');
  expect(world.logLines.join()).not.toContain('private-word');
});

test('a rate limit names the wait and counts each person apart', async () => {
  const limit = { name: 'example', tries: 1, minutes: 5 };
  await throttle(world.ctx, limit, 'one');
  await expect(throttle(world.ctx, limit, 'one')).rejects.toThrow('Wait 5 minutes');
  await throttle(world.ctx, limit, 'another');
});

test('pages have no gaps or repeats where rows share a time', async () => {
  const people = await Promise.all(Array.from({ length: 5 }, () => person({ name: 'Paged' })));
  const query = world.ctx.db.selectFrom('users').select('id').where('name', '=', 'Paged');
  const seen = [];
  let cursor;
  do {
    const page = await pageByTime(
      query,
      { time: 'createdAt', id: 'id', direction: 'desc' },
      { cursor, limit: 2 },
    );
    seen.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  expect(seen).toEqual(
    people
      .map(({ id }) => id)
      .sort()
      .reverse(),
  );
});

describe('photos', () => {
  test('are turned upright, resized and stripped of their location', async () => {
    const noise = { type: 'gaussian', mean: 128, sigma: 60 };
    const photo = await sharp({
      create: { width: 2400, height: 600, channels: 3, background: '#000', noise },
    })
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '32/1 42/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const { url } = await upload(await person(), photo);
    const { width, height, exif } = await sharp(await bytesOf(read(null, url))).metadata();
    expect({ width, height, exif }).toEqual({ width: 500, height: 2000, exif: undefined });
    expect((await bytesOf(read(null, url, 'thumb'))).length).toBeLessThanOrEqual(40_000);
  });

  test('that are private open only for their owner', async () => {
    const owner = await person();
    const { url } = await upload(owner, await plainJpeg(), 'document');
    const replies = await Promise.all([owner, await person(), null].map((who) => read(who, url)));
    expect(replies.map(({ status }) => status)).toEqual([200, 404, 401]);
  });

  test.each([
    ['text', async () => Buffer.from('not a picture'), 'photo_unreadable'],
    [
      'a drawing',
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      'photo_unreadable',
    ],
    ['half a JPEG', async () => (await plainJpeg(900, 900)).subarray(0, 2000), 'photo_unreadable'],
    ['20 MB and a byte', async () => Buffer.alloc(20 * 1024 * 1024 + 1), 'photo_too_large'],
    ['64 megapixels', () => plainJpeg(8000, 8000), 'photo_too_many_pixels'],
  ])('refuse %s by name', async (_, make, code) => {
    await expect(upload(await person(), await make())).rejects.toMatchObject({ code });
  });
});

describe('alerts', () => {
  const alert = {
    subject: 'An offer',
    paragraphs: ['It is $900.'],
    path: '/conversations/abc',
    sms: 'You have an offer.',
  };

  test('tell an unproved address only that something is waiting, and an unproved number nothing', async () => {
    const { id } = await person({
      email: 'unproved@example.com',
      phone: '+16195550111',
      textAlertsChoice: true,
    });
    await alertUser(world.ctx, id, alert);
    await world.finishJobs();
    const [mail] = world.mailbox.sentTo('unproved@example.com');
    expect(mail.subject).toContain('Something is waiting');
    expect(mail.text).not.toContain('$900');
    expect(world.mailbox.sentTo('+16195550111')).toEqual([]);
  });

  test('wait out a mail outage, and their link opens the screen', async () => {
    const { id } = await person({
      email: 'proved@example.com',
      emailProved: true,
      phone: '+16195550112',
      phoneProved: true,
      isCaptain: true,
    });
    world.mailbox.outages.mail = true;
    await alertUser(world.ctx, id, alert);
    await world.finishJobs();
    expect(world.mailbox.sentTo('proved@example.com')).toEqual([]);
    const link = world.mailbox.sentTo('+16195550112')[0].text.split(' ').at(-1);
    expect((await fetch(link, { redirect: 'manual' })).headers.get('location')).toBe(
      'eightbells://conversations/abc',
    );

    world.mailbox.outages.mail = false;
    await world.finishJobs();
    expect(world.mailbox.sentTo('proved@example.com')).toMatchObject([{ subject: 'An offer' }]);
  });

  test('are not sent for a change that was rolled back', async () => {
    const { id } = await person({ email: 'undone@example.com' });
    const undone = transact(world.ctx, async (tx) => {
      await alertUser(tx, id, alert);
      throw new Error('undone');
    });
    await expect(undone).rejects.toThrow('undone');
    await world.finishJobs();
    expect(world.mailbox.sentTo('undone@example.com')).toEqual([]);
  });
});
