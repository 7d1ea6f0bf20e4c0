import { randomUUID } from 'node:crypto';
import {
  type PhotoPurpose,
  type PhotoSize,
  photoSize,
  type SavedPhoto,
} from '@eight-bells/contract/photos/photo';
import type { Context } from '../core/context';
import { enqueue, type Job } from '../core/jobs';
import { refuse } from '../core/refusal';
import { renderPhoto } from './renderPhoto';

const URL_PREFIX = '/photos/';

export const photoUrlOf = (id: string): string => URL_PREFIX + id;
export const getPhotoId = (url: string): string => url.slice(URL_PREFIX.length);
const fileName = (id: string, size: PhotoSize) => `${id}.${size}.jpg`;

export interface PhotoOwner {
  ownerId: string | null;
  purpose: PhotoPurpose;
}

/** `upload` is a picture's bytes, or the path of a file that holds them. */
export async function savePhoto(
  ctx: Context,
  owner: PhotoOwner,
  upload: Buffer | string,
): Promise<SavedPhoto> {
  const id = randomUUID();
  const rendered = await renderPhoto(upload);
  await Promise.all(photoSize.options.map((size) => ctx.files.write(fileName(id, size), rendered[size])));
  await ctx.db
    .insertInto('photos')
    .values({ id, ...owner, createdAt: ctx.clock.now() })
    .execute();
  return { url: photoUrlOf(id), width: rendered.width, height: rendered.height };
}

export const findPhoto = (ctx: Context, id: string): Promise<PhotoOwner | undefined> =>
  ctx.db.selectFrom('photos').select(['ownerId', 'purpose']).where('id', '=', id).executeTakeFirst();

export const photoBytes = (ctx: Context, id: string, size: PhotoSize): Promise<Buffer> =>
  ctx.files.read(fileName(id, size));

/** Call before storing a photo's URL: attaching someone else's photo would be a way to read it. */
export async function requireOwnPhotos(
  ctx: Context,
  owner: PhotoOwner,
  field: string,
  urls: readonly string[],
) {
  const ids = [...new Set(urls.map(getPhotoId))];
  if (ids.length === 0) return;
  const owned = await ctx.db
    .selectFrom('photos')
    .select('id')
    .where((row) => row('id', '=', row.fn.any(row.val(ids))))
    .where('ownerId', 'is not distinct from', owner.ownerId)
    .where('purpose', '=', owner.purpose)
    .execute();
  if (owned.length < ids.length) refuse('photo_unknown', { field });
}

export const removePhotoFiles: Job<{ ids: string[] }> = {
  name: 'remove-photo-files',
  run: async ({ files }, { ids }) => {
    for (const id of ids)
      await Promise.all(photoSize.options.map((size) => files.remove(fileName(id, size))));
  },
};

export async function deletePhotosOf(tx: Context, ownerId: string): Promise<void> {
  const deleted = await tx.db.deleteFrom('photos').where('ownerId', '=', ownerId).returning('id').execute();
  await enqueue(tx, removePhotoFiles, { ids: deleted.map(({ id }) => id) });
}
