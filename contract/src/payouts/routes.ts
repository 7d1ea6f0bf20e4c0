import { defineRoutes } from '../core/route';

export const payoutRoutes = defineRoutes({});
