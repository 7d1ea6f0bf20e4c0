import { defineRoutes } from '../core/route';

export const disputeRoutes = defineRoutes({});
