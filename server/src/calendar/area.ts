import { calendarRoutes } from '@eight-bells/contract/calendar/routes';
import { type Area, serve } from '../core/area';
import { blockDay, unblockDay } from './blockDay';
import { readMonth } from './readMonth';

export const calendarArea: Area = {
  routes: [
    serve(calendarRoutes.month, (ctx, { viewer, query }) => readMonth(ctx, viewer.userId, query.month)),
    serve(calendarRoutes.block, (ctx, { viewer, params, body }) =>
      blockDay(ctx, viewer.userId, params.date, body),
    ),
    serve(calendarRoutes.unblock, (ctx, { viewer, params }) => unblockDay(ctx, viewer.userId, params.date)),
  ],
};
