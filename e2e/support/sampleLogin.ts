import { startSession } from '@eight-bells/server/accounts/sessions';
import logins from '../../dev/logins.json' with { type: 'json' };

/** One of the sample data's test people, signed in. */
export async function sampleLogin({ ctx }, who) {
  const person = await ctx.db
    .selectFrom('users')
    .select(['id', 'name', 'email', 'phone'])
    .where('email', '=', logins[who].email)
    .executeTakeFirstOrThrow();
  return { ...person, token: await startSession(ctx, person.id) };
}
