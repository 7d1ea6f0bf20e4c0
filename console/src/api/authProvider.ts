import { consoleRoutes } from '@eight-bells/contract/console/routes';
import type { RouteInput } from '@eight-bells/contract/core/route';
import type { AuthProvider } from 'react-admin';
import { ApiError, callApi } from './client';
import { clearSession, getOperatorEmail, getToken, saveSession } from './session';

export const authProvider: AuthProvider = {
  login: async (body: RouteInput<typeof consoleRoutes.signIn>['body']) => {
    saveSession(await callApi(consoleRoutes.signIn, { body }));
  },
  logout: async () => {
    // The token is discarded even if it has expired or the server is unreachable.
    if (getToken()) await callApi(consoleRoutes.signOut, {}).catch(() => undefined);
    clearSession();
  },
  // `message: false` suppresses react-admin's error notification on a first visit.
  checkAuth: () =>
    getToken() ? Promise.resolve() : Promise.reject(Object.assign(new Error(), { message: false })),
  checkError: (error: unknown) =>
    error instanceof ApiError && error.status === 401 ? Promise.reject(error) : Promise.resolve(),
  getIdentity: () => Promise.resolve({ id: getOperatorEmail(), fullName: getOperatorEmail() }),
};
