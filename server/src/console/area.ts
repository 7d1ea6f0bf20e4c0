import { consoleRoutes } from '@eight-bells/contract/console/routes';
import fastifyStatic from '@fastify/static';
import { type Area, serve } from '../core/area';
import { shippedPath } from '../paths';
import { auditHandlers } from './auditLog';
import { bookingHandlers } from './bookings';
import { captainHandlers } from './captains';
import { disputeHandlers } from './disputes';
import { guideHandlers } from './guides';
import { deleteExpiredOperatorSessions } from './operatorSessions';
import { orderHandlers } from './orders';
import { productHandlers } from './products';
import { countWaiting } from './queues';
import { signInHandlers } from './signIn';
import { transferHandlers } from './transfers';

export const consoleArea: Area = {
  routes: [
    ...signInHandlers,
    serve(consoleRoutes.countWaiting, countWaiting),
    ...captainHandlers,
    ...guideHandlers,
    ...productHandlers,
    ...orderHandlers,
    ...bookingHandlers,
    ...disputeHandlers,
    ...transferHandlers,
    ...auditHandlers,
  ],
  sweeps: [deleteExpiredOperatorSessions],
  mount: (http) =>
    http.register(fastifyStatic, {
      root: shippedPath('..', 'console', 'dist'),
      prefix: '/console',
      redirect: true,
    }),
};
