import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { boatRoutes } from '@eight-bells/contract/boats/routes';
import { photoRoutes } from '@eight-bells/contract/photos/routes';
import { planningRoutes } from '@eight-bells/contract/planning/routes';
import { searchRoutes } from '@eight-bells/contract/search/routes';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { plainJpeg } from '../../../dev/given/photos';
import { shippedPath } from '../../src/paths';
import { connectSocket } from '../conversations/socketClient';
import { worldForFile } from '../worldForFile';
import { seedCase } from './cases';
import { replaceField } from './fields';
import { createFixtures } from './fixtures';

const MEGABYTE = 1024 * 1024;
const MAX_RESIDENT_MEGABYTES = 512;

const world = await worldForFile();
const fixtures = await createFixtures(world);
const peakMemoryFile = join(world.folder, 'peak-memory');
const server = await world.startProcess({ PEAK_MEMORY_FILE: peakMemoryFile }, [
  '--import=tsx',
  `--import=${new URL('reportPeakMemory.mjs', import.meta.url)}`,
  shippedPath('src', 'main.ts'),
]);

const createImage = (width, height) =>
  sharp({ create: { width, height, channels: 4, background: '#5b8fa380' } });
const uploadPhoto = (photo) =>
  server.call(fixtures.boat.captain, photoRoutes.upload, { query: { purpose: 'boat' }, photo });
const createPaddedJpeg = async (byteCount) => Buffer.concat([await plainJpeg()], byteCount);

test.each([
  ['body.wishes', 'too_long:1000', planningRoutes.createRequest, '🌊'.repeat(1000), 'a'.repeat(1001)],
  [
    'body.photos',
    'too_many:12',
    boatRoutes.create,
    ...[12, 13].map((length) => Array(length).fill(fixtures.boat.photos[0])),
  ],
  ['body.capacity', 'too_high:150', boatRoutes.create, 150, 151],
  ['body.amountCents', 'too_low:$1', planningRoutes.sendOffer, 100, 99],
  ['body.amountCents', 'too_high:$100,000', planningRoutes.sendOffer, 10_000_000, 10_000_001],
  ['body.expiresInDays', 'too_high:14', planningRoutes.sendOffer, 14, 15],
  ['query.limit', 'too_high:100', searchRoutes.boats, 100, 101],
])(
  '%s is accepted at its limit and refused past it with %s',
  async (path, expectedProblem, route, validValue, excessValue) => {
    const { owner, ...input } = await seedCase(fixtures, route);
    await expect(server.call(owner, route, replaceField(input, path, excessValue))).rejects.toMatchObject({
      status: 400,
      fields: { [path.split('.')[1]]: expectedProblem },
    });
    expect((await server.send(owner, route, replaceField(input, path, validValue))).status).toBe(200);
  },
);

test('a message is accepted at 4,000 characters and refused past that', async () => {
  const { captain, conversationId } = await fixtures.seedRequest();
  const { sendMessage } = await connectSocket(server.url, captain);
  expect(await sendMessage({ conversationId, text: '🌊'.repeat(4000) })).toMatchObject({ status: 'sent' });
  expect((await sendMessage({ conversationId, text: 'a'.repeat(4001) })).error.fields).toEqual({
    text: 'too_long:4000',
  });
});

test('a JSON body over 100 KB is refused', async () => {
  const call = server.call(fixtures.boat.captain, planningRoutes.saveReply, {
    body: { text: 'a'.repeat(100 * 1024) },
  });
  await expect(call).rejects.toMatchObject({ status: 413, code: 'body_too_large', limit: '100' });
});

test.each([
  ['a file one byte over 20 MB', 'photo_too_large', '20', () => createPaddedJpeg(20 * MEGABYTE + 1)],
  ['a 100 MB file', 'photo_too_large', '20', () => createPaddedJpeg(100 * MEGABYTE)],
  ['a 61-megapixel JPEG', 'photo_too_many_pixels', '60', () => plainJpeg(10_000, 6100)],
  [
    'a 26-megapixel progressive JPEG',
    'photo_too_many_pixels',
    '25',
    () => createImage(6500, 4000).jpeg({ progressive: true }).toBuffer(),
  ],
  [
    'a 16-bit PNG 9,000 pixels wide',
    'photo_edge_too_long',
    '8192',
    () => createImage(9000, 10).toColourspace('rgb16').png().toBuffer(),
  ],
  [
    'a PNG 100,000 pixels wide',
    'photo_edge_too_long',
    '16384',
    () => createImage(100_000, 10).png().toBuffer(),
  ],
])('%s is refused with %s', async (_description, code, limit, createPhoto) => {
  await expect(uploadPhoto(await createPhoto())).rejects.toMatchObject({ status: 413, code, limit });
});

test('concurrent uploads of the largest permitted photos succeed', async () => {
  const photos = await Promise.all([
    plainJpeg(10_000, 6000),
    createImage(6250, 4000).jpeg({ progressive: true, chromaSubsampling: '4:4:4' }).toBuffer(),
    createImage(8192, 1500).toColourspace('rgb16').png({ progressive: true, compressionLevel: 1 }).toBuffer(),
  ]);
  const largestFiles = Array(8).fill(await createPaddedJpeg(20 * MEGABYTE));
  const savedPhotos = await Promise.all([...photos, ...largestFiles].map(uploadPhoto));
  expect(savedPhotos[0]).toMatchObject({ width: 2000, height: 1200 });
});

// Must be last: it stops the server.
test(`peak resident memory across these tests is below ${MAX_RESIDENT_MEGABYTES} MB`, async () => {
  await server.stop();
  const peakMegabytes = Number(await readFile(peakMemoryFile, 'utf8')) / MEGABYTE;
  expect(peakMegabytes).toBeLessThan(MAX_RESIDENT_MEGABYTES);
});
