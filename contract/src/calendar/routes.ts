import { z } from 'zod';
import { defineRoutes } from '../core/route';
import { calendarDate } from '../core/wire';
import { calendarMonth, yearMonth } from './month';

const dateParams = z.object({ date: calendarDate });

export const calendarRoutes = defineRoutes({
  month: {
    method: 'GET',
    path: '/captain/calendar',
    summary: "Each day of a month in the captain's calendar: this month unless another is named",
    access: 'captain',
    query: z.object({ month: yearMonth.optional() }),
    response: calendarMonth,
  },
  block: {
    method: 'PUT',
    path: '/captain/calendar/blocked/:date',
    summary: 'Block a day on every boat. Its open offers are withdrawn, which the call must agree to',
    access: 'captain',
    params: dateParams,
    body: z.object({ withdrawOffers: z.boolean().default(false) }),
  },
  unblock: {
    method: 'DELETE',
    path: '/captain/calendar/blocked/:date',
    summary: 'Open a blocked day again',
    access: 'captain',
    params: dateParams,
  },
});
