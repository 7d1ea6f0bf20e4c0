import { z } from 'zod';
import { defineRoutes } from '../core/route';
import { idParams } from '../core/wire';
import { photoPurpose, photoSize, savedPhoto } from './photo';

export const photoRoutes = defineRoutes({
  upload: {
    method: 'POST',
    path: '/photos',
    summary: 'Upload one photo, in the form field `photo`',
    access: 'user',
    query: z.object({ purpose: photoPurpose.exclude(['product']) }),
    upload: true,
    response: savedPhoto,
  },
  read: {
    method: 'GET',
    path: '/photos/:id',
    summary: 'A photo. Private ones need the token of someone entitled to them',
    access: 'public',
    params: idParams,
    query: z.object({ size: photoSize.default('full') }),
    produces: 'image/jpeg',
  },
});
