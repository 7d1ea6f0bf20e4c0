import { alertRoutes } from '@eight-bells/contract/alerts/routes';
import { type Area, serve } from '../core/area';
import { mailAlert, textAlert } from './alertUser';

export const alertsArea: Area = {
  routes: [
    serve(alertRoutes.open, ({ addresses }, { query, reply }) => {
      reply.code(302).header('location', addresses.app + query.to.slice(1));
    }),
  ],
  jobs: [mailAlert, textAlert],
};
