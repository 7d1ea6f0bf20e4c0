import { defineRoutes } from '../core/route';

export const guestRoutes = defineRoutes({});
