import { createUser, type NewUser, selectUsers, type UserRow } from '@eight-bells/server/accounts/users';
import type { Context } from '@eight-bells/server/core/context';
import logins from '../logins.json' with { type: 'json' };
import { hoursEarlier } from './earlier';

const JOINED_HOURS_AGO = 70 * 24;

/** `family` is the test login. The others fill the captains' screens. */
const FAMILIES = {
  family: { name: 'Margaret Ellis', phone: '+16195550181', ...logins.family },
  nguyen: { name: 'Thomas Nguyen', phone: '+18585550182', email: 'thomas.nguyen@example.com' },
  alvarez: { name: 'Lucía Álvarez', phone: '+17605550183', email: 'lucia.alvarez@example.com' },
  brooks: { name: 'Denise Brooks', phone: '+16025550184', email: 'denise.brooks@example.com' },
  oconnell: { name: 'Frank O’Connell', phone: '+17025550185', email: 'frank.oconnell@example.com' },
  raman: { name: 'Priya Raman', phone: '+14085550186', email: 'priya.raman@example.com' },
  longName: {
    name: 'Alexandra Konstantinidis-Whitfield',
    phone: '+13035550187',
    email: 'alexandra.konstantinidis-whitfield@example.com',
  },
} satisfies Record<string, NewUser>;

export type SampleFamily = keyof typeof FAMILIES;

export async function loadFamilies(ctx: Context): Promise<void> {
  for (const family of Object.values(FAMILIES)) {
    await createUser(hoursEarlier(ctx, JOINED_HOURS_AGO), {
      ...family,
      emailProved: true,
      phoneProved: true,
    });
  }
}

export const sampleFamily = (ctx: Context, which: SampleFamily = 'family'): Promise<UserRow> =>
  selectUsers(ctx).where('email', '=', FAMILIES[which].email).executeTakeFirstOrThrow();
