import { defineRoutes } from '../core/route';

export const planningRoutes = defineRoutes({});
