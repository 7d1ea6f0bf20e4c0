import type { Contact } from '@eight-bells/contract/console/records';
import type { Context } from '../core/context';

export const readContact = (ctx: Context, userId: string): Promise<Contact> =>
  ctx.db
    .selectFrom('users')
    .select(['id', 'name', 'email', 'phone'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
