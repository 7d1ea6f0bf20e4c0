import { checklistRoutes } from '@eight-bells/contract/checklist/routes';
import { type Area, serve } from '../core/area';
import { type RateLimit, throttle } from '../core/throttle';
import { readChecklist } from './readChecklist';
import { updateChecklist } from './updateChecklist';

// Bounds the growth of tombstones. Ticks need no limit: there is one row per item.
const ITEM_RATE_LIMIT: RateLimit = { name: 'checklist-items', tries: 100, minutes: 10 };

export const checklistArea: Area = {
  routes: [
    serve(checklistRoutes.readChecklist, (ctx, { viewer, params }) =>
      readChecklist(ctx, viewer.userId, params.id),
    ),
    serve(checklistRoutes.updateChecklist, async (ctx, { viewer, params, body }) => {
      if (body.items.length > 0) await throttle(ctx, ITEM_RATE_LIMIT, viewer.userId);
      return updateChecklist(ctx, viewer.userId, params.id, body);
    }),
  ],
};
