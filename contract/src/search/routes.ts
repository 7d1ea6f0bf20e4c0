import { defineRoutes } from '../core/route';

export const searchRoutes = defineRoutes({});
