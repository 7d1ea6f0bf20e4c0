import { photoRoutes } from '@eight-bells/contract/photos/routes';
import { type Area, serve } from '../core/area';
import { refuse } from '../core/refusal';
import { type RateLimit, throttle } from '../core/throttle';
import { ENTITLEMENTS, isPublic } from './entitlement';
import { findPhoto, photoBytes, photoUrlOf, removePhotoFiles } from './photos';
import { receivePhoto } from './receivePhoto';

const UPLOADS: RateLimit = { name: 'uploads', tries: 200, minutes: 60 };

export const photosArea: Area = {
  routes: [
    serve(photoRoutes.upload, async (ctx, { viewer, query, request }) => {
      await throttle(ctx, UPLOADS, viewer.userId);
      return receivePhoto(ctx, request, { ownerId: viewer.userId, purpose: query.purpose });
    }),

    serve(photoRoutes.read, async (ctx, { viewer, params: { id }, query, reply }) => {
      const { ownerId, purpose } = (await findPhoto(ctx, id)) ?? refuse('not_found');
      if (isPublic(purpose)) {
        reply.header('cache-control', 'public, max-age=31536000, immutable');
        reply.header('cross-origin-resource-policy', 'cross-origin');
      } else {
        const { userId } = viewer ?? refuse('signed_out');
        if (userId !== ownerId && !(await ENTITLEMENTS[purpose]?.(ctx, userId, photoUrlOf(id))))
          refuse('not_found');
      }
      return photoBytes(ctx, id, query.size);
    }),
  ],
  jobs: [removePhotoFiles],
};
