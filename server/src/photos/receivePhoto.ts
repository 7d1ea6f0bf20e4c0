import { LIMITS } from '@eight-bells/contract/core/limits';
import type { SavedPhoto } from '@eight-bells/contract/photos/photo';
import type { FastifyError, FastifyRequest } from 'fastify';
import type { Context } from '../core/context';
import { refuse } from '../core/refusal';
import { type PhotoOwner, savePhoto } from './photos';

const tooLarge = () => refuse('photo_too_large', { limit: LIMITS.photoMegabytes });

let decoding: Promise<unknown> = Promise.resolve();

/** Uploads wait on disk and are decoded one at a time, so memory does not grow with their number. */
export async function receivePhoto(
  ctx: Context,
  request: FastifyRequest,
  owner: PhotoOwner,
): Promise<SavedPhoto> {
  if (Number(request.headers['content-length']) > (LIMITS.photoMegabytes + 1) * 1024 * 1024) tooLarge();
  const [file] = await request
    .saveRequestFiles()
    .catch((error: FastifyError) =>
      error.code === 'FST_REQ_FILE_TOO_LARGE' ? tooLarge() : refuse('malformed_request'),
    );
  if (!file) refuse('required', { field: 'photo' });

  const saved = decoding.then(() => savePhoto(ctx, owner, file.filepath));
  decoding = saved.catch(() => undefined);
  return saved;
}
