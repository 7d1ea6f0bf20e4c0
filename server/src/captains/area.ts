import { captainRoutes } from '@eight-bells/contract/captains/routes';
import { type Area, serve } from '../core/area';
import { checkPolicies } from './checkPolicies';
import { readCaptain } from './readCaptain';
import { submitCredentials } from './submitCredentials';

export const captainsArea: Area = {
  routes: [
    serve(captainRoutes.profile, (ctx, { viewer }) => readCaptain(ctx, viewer.userId)),
    serve(captainRoutes.submit, async (ctx, { viewer, body }) => {
      await submitCredentials(ctx, viewer.userId, body);
      return readCaptain(ctx, viewer.userId);
    }),
  ],
  sweeps: [checkPolicies],
};
