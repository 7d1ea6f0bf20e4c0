import { z } from 'zod';
import { defineRoutes } from '../core/route';

export const healthRoutes = defineRoutes({
  check: {
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 while the database does',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
});
