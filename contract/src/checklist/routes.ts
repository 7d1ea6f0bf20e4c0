import { defineRoutes } from '../core/route';

export const checklistRoutes = defineRoutes({});
