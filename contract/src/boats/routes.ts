import { defineRoutes } from '../core/route';

export const boatRoutes = defineRoutes({});
