import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LIMITS } from '@eight-bells/contract/core/limits';
import type { SavedPhoto } from '@eight-bells/contract/photos/photo';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../core/context';
import { refuse } from '../core/refusal';
import { type PhotoOwner, savePhoto } from './photos';

/** Allows one megabyte for multipart framing. */
const MAX_CONTENT_LENGTH = (LIMITS.photoMegabytes + 1) * 1024 * 1024;

const refuseTooLarge = () => refuse('photo_too_large', { limit: LIMITS.photoMegabytes });

let decodeQueue: Promise<unknown> = Promise.resolve();

/** Replaces `request.saveRequestFiles()`, which never settles for a body with no closing boundary. */
async function writeUpload(request: FastifyRequest, uploadPath: string): Promise<void> {
  const part = await request.file().catch(() => refuse('malformed_request'));
  if (!part) refuse('required', { field: 'photo' });
  await writeFile(uploadPath, part.file, { mode: 0o600 }).catch((error: NodeJS.ErrnoException) => {
    // Only a file system error has `syscall`. Any other comes from the request stream.
    if (error.syscall) throw error;
    refuse('malformed_request');
  });
  if (part.file.truncated) refuseTooLarge();
}

/** Uploads wait on disk and are decoded one at a time, so memory does not grow with their number. */
export async function receivePhoto(
  ctx: Context,
  request: FastifyRequest,
  owner: PhotoOwner,
): Promise<SavedPhoto> {
  if (Number(request.headers['content-length']) > MAX_CONTENT_LENGTH) refuseTooLarge();
  const uploadPath = join(tmpdir(), `eight-bells-upload-${randomUUID()}`);
  try {
    await writeUpload(request, uploadPath);
    const savedPhoto = decodeQueue.then(() => savePhoto(ctx, owner, uploadPath));
    decodeQueue = savedPhoto.catch(() => undefined);
    return await savedPhoto;
  } finally {
    await rm(uploadPath, { force: true });
  }
}
