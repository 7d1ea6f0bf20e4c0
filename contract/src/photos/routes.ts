import { defineRoutes } from '../core/route';

export const photoRoutes = defineRoutes({});
