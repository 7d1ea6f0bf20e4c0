import { defineRoutes } from '../core/route';

export const guideRoutes = defineRoutes({});
