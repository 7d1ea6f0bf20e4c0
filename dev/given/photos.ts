import type { Context } from '@eight-bells/server/core/context';
import { type PhotoOwner, savePhoto } from '@eight-bells/server/photos/photos';
import sharp from 'sharp';

export const plainJpeg = (width = 96, height = 64): Promise<Buffer> =>
  sharp({ create: { width, height, channels: 3, background: '#5b8fa3' } })
    .jpeg()
    .toBuffer();

/** A small saved photo's URL. */
export async function givenPhoto(ctx: Context, owner: PhotoOwner): Promise<string> {
  return (await savePhoto(ctx, owner, await plainJpeg())).url;
}
