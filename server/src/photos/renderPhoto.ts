import { LIMITS } from '@eight-bells/contract/core/limits';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { refuse } from '../core/refusal';

const FULL_EDGE = 2000;
const THUMB_BYTES = 40_000;
const THUMB_TRIES = [
  { edge: 640, quality: 74 },
  { edge: 480, quality: 60 },
  { edge: 320, quality: 50 },
  { edge: 160, quality: 50 },
];

// No upload is read twice, so a cache would only hold memory.
sharp.cache(false);
const FORMATS = new Set(['jpeg', 'png', 'webp']);

const within = (edge: number) =>
  ({ width: edge, height: edge, fit: 'inside', withoutEnlargement: true }) as const;
const unreadable = () => refuse('photo_unreadable');

async function thumbnailOf(picture: Sharp): Promise<Buffer> {
  let thumb: Buffer = Buffer.alloc(0);
  for (const { edge, quality } of THUMB_TRIES) {
    thumb = await picture.clone().resize(within(edge)).jpeg({ quality }).toBuffer();
    if (thumb.length <= THUMB_BYTES) break;
  }
  return thumb;
}

/** Refuses, from the header alone, an image whose decoding would need too much memory. */
function validateMetadata({ format, width, height, depth, isProgressive }: Metadata): void {
  if (!FORMATS.has(format)) unreadable();
  const isBuffered = isProgressive || format === 'webp';
  const bytesPerSample = depth === 'ushort' ? 2 : 1;
  const maxMegapixels = isBuffered ? LIMITS.bufferedPhotoMegapixels / bytesPerSample : LIMITS.photoMegapixels;
  const maxEdgePixels = LIMITS.photoEdgePixels / bytesPerSample;
  if (width * height > maxMegapixels * 1e6) refuse('photo_too_many_pixels', { limit: maxMegapixels });
  if (Math.max(width, height) > maxEdgePixels) refuse('photo_edge_too_long', { limit: maxEdgePixels });
}

/** Decodes an upload into two upright JPEGs. Encoding afresh leaves out its location and other metadata. */
export async function renderPhoto(upload: Buffer | string) {
  validateMetadata(await sharp(upload, { limitInputPixels: false }).metadata().catch(unreadable));
  const { data: full, info } = await sharp(upload, { autoOrient: true, failOn: 'error' })
    .resize(within(FULL_EDGE))
    .flatten({ background: 'white' })
    .jpeg({ quality: 84 })
    .toBuffer({ resolveWithObject: true })
    .catch(unreadable);
  return { full, thumb: await thumbnailOf(sharp(full)), width: info.width, height: info.height };
}
