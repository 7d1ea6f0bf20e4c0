import { defineRoutes } from '../core/route';

export const bookingRoutes = defineRoutes({});
