import { guideRoutes } from '@eight-bells/contract/guides/routes';
import { type Area, serve } from '../core/area';
import { buildSinglePage } from '../core/paging';
import { loadShippedGuides } from './publishGuide';
import { listGuides } from './readGuides';

export const guidesArea: Area = {
  routes: [serve(guideRoutes.listGuides, async (ctx) => buildSinglePage(await listGuides(ctx)))],
  initialize: loadShippedGuides,
};
