import { defineRoutes } from '../core/route';
import { pageOf } from '../core/wire';
import { stateGuide } from './guide';

export const guideRoutes = defineRoutes({
  listGuides: {
    method: 'GET',
    path: '/guides',
    summary: 'Every guide in full, on one page, ordered by title',
    access: 'public',
    response: pageOf(stateGuide),
  },
});
