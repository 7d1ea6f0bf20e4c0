import { defineRoutes } from '../core/route';

export const storeRoutes = defineRoutes({});
