import { defineRoutes } from '../core/route';

export const consoleRoutes = defineRoutes({});
