import { defineRoutes } from '../core/route';

export const paymentRoutes = defineRoutes({});
