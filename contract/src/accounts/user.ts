import { z } from 'zod';
import { instant, role } from '../core/wire';

export const user = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string().nullable(),
  emailProved: z.boolean(),
  phone: z.string().nullable(),
  phoneProved: z.boolean(),
  hasPassword: z.boolean(),
  roles: z.array(role),
  activeMode: role,
  emailAlerts: z.boolean(),
  textAlerts: z.boolean(),
  createdAt: instant,
});
export type User = z.infer<typeof user>;

export const signedIn = z.object({ token: z.string(), user });
export type SignedIn = z.infer<typeof signedIn>;
