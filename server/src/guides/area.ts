import { guideRoutes } from '@eight-bells/contract/guides/routes';
import { type Area, serve } from '../core/area';
import { loadShippedGuides } from './publishGuide';
import { listGuides } from './readGuides';

export const guidesArea: Area = {
  routes: [
    serve(guideRoutes.listGuides, async (ctx) => ({ items: await listGuides(ctx), nextCursor: null })),
  ],
  initialize: loadShippedGuides,
};
