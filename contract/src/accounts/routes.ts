import { z } from 'zod';
import { defineRoutes } from '../core/route';
import { role } from '../core/wire';
import { personName } from '../input/text';
import { user } from './user';

export const accountRoutes = defineRoutes({
  me: { method: 'GET', path: '/me', summary: 'The signed-in person', access: 'user', response: user },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change the name, mode or alert switches',
    access: 'user',
    body: z
      .object({ name: personName, activeMode: role, emailAlerts: z.boolean(), textAlerts: z.boolean() })
      .partial(),
    response: user,
  },
  signOut: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End this sign-in and its sockets',
    access: 'user',
  },
});
