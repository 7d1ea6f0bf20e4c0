import { defineRoutes } from '../core/route';

export const captainRoutes = defineRoutes({});
