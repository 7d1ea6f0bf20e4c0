import { defineRoutes } from '../core/route';

export const accountRoutes = defineRoutes({});
