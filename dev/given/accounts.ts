import { randomInt, randomUUID } from 'node:crypto';
import { startSession } from '@eight-bells/server/accounts/sessions';
import { createUser, type NewUser } from '@eight-bells/server/accounts/users';
import type { Context } from '@eight-bells/server/core/context';

export interface Person {
  id: string;
  name: string;
  email: string | null;
  phone: string | null;
  token: string;
}

// The random start keeps apart the numbers of processes that share a database.
let lastNumber = randomInt(2_000_000, 5_000_000);

/** A valid US number that nobody has yet. */
export const unusedPhone = (): string => `+1619${++lastNumber}`;

export const unusedEmail = (): string => `person-${randomUUID().slice(0, 13)}@example.com`;

/** Someone signed in, with a proved address and no password. A `phone`, if given, is proved too. */
export async function givenPerson(ctx: Context, options: Partial<NewUser> = {}): Promise<Person> {
  const { name = 'Ruth Okafor', email = unusedEmail(), phone = null, password } = options;
  const { emailProved = email !== null, phoneProved = phone !== null } = options;
  const { id } = await createUser(ctx, { name, email, emailProved, phone, phoneProved, password });
  return { id, name, email, phone, token: await startSession(ctx, id) };
}
