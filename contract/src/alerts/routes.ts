import { z } from 'zod';
import { defineRoutes } from '../core/route';

export const alertRoutes = defineRoutes({
  open: {
    method: 'GET',
    path: '/open',
    summary: 'Redirects into the app, since mail programs link only to web addresses',
    access: 'public',
    query: z.object({
      to: z
        .string()
        .max(200)
        .regex(/^(\/[\w-]+)+$/),
    }),
  },
});
