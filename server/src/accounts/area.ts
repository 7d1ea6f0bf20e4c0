import { accountRoutes as routes } from '@eight-bells/contract/accounts/routes';
import type { Route } from '@eight-bells/contract/core/route';
import { type Area, serve } from '../core/area';
import { type RateLimit, throttle } from '../core/throttle';
import { mailFormerAddress } from './alerts';
import { forgetExpiredCodes } from './codes';
import { deleteAccount } from './deleteAccount';
import { changePassword } from './passwordChange';
import { mailResetCode, requestResetCode, resetPassword } from './passwordReset';
import { updateProfile } from './profile';
import { proveEmail, provePhone, requestEmailCode, requestPhoneCode } from './proof';
import { CALLS_PER_NETWORK, CODES_PER_NETWORK } from './rateLimits';
import { endIdleSessions, endSession } from './sessions';
import { requestSignInCode, signInByCode, signInByPassword, signUp } from './signIn';
import { presentUser, readUser } from './users';

const serveWithin =
  (limit: RateLimit) =>
  <R extends Route>(...[route, answer]: Parameters<typeof serve<R>>) =>
    serve(route, async (ctx, call) => {
      await throttle(ctx, limit, call.request.ip);
      return answer(ctx, call);
    });

const serveSignIn = serveWithin(CALLS_PER_NETWORK);
const serveCode = serveWithin(CODES_PER_NETWORK);

export const accountsArea: Area = {
  routes: [
    serveSignIn(routes.signUp, (ctx, { body }) => signUp(ctx, body)),
    serveSignIn(routes.signIn, (ctx, { body }) => signInByPassword(ctx, body)),
    serveSignIn(routes.signInByCode, (ctx, { body }) => signInByCode(ctx, body)),
    serveSignIn(routes.resetPassword, (ctx, { body }) => resetPassword(ctx, body)),
    serve(routes.signOut, (ctx, { viewer }) => endSession(ctx, viewer.sessionId)),

    serveCode(routes.requestSignInCode, (ctx, { body }) => requestSignInCode(ctx, body.phone)),
    serveCode(routes.requestResetCode, (ctx, { body }) => requestResetCode(ctx, body.email)),
    serveCode(routes.requestEmailCode, (ctx, { viewer, body }) => requestEmailCode(ctx, viewer, body)),
    serveCode(routes.requestPhoneCode, (ctx, { viewer, body }) => requestPhoneCode(ctx, viewer, body.phone)),

    serve(routes.me, (ctx, { viewer }) => readUser(ctx, viewer.userId).then(presentUser)),
    serve(routes.updateMe, (ctx, { viewer, body }) => updateProfile(ctx, viewer, body).then(presentUser)),
    serve(routes.proveEmail, (ctx, { viewer, body }) => proveEmail(ctx, viewer, body).then(presentUser)),
    serve(routes.provePhone, (ctx, { viewer, body }) => provePhone(ctx, viewer, body).then(presentUser)),
    serve(routes.changePassword, (ctx, { viewer, body }) =>
      changePassword(ctx, viewer, body).then(presentUser),
    ),
    serve(routes.deleteMe, (ctx, { viewer }) => deleteAccount(ctx, viewer)),
  ],
  jobs: [mailResetCode, mailFormerAddress],
  sweeps: [forgetExpiredCodes, endIdleSessions],
};
