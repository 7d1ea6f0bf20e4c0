import { defineRoutes } from '../core/route';

export const conversationRoutes = defineRoutes({});
