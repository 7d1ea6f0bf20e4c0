import type { Contact } from '@eight-bells/contract/console/records';
import { sql } from 'kysely';
import type { Context } from '../core/context';

export const readContact = (ctx: Context, userId: string): Promise<Contact> =>
  ctx.db
    .selectFrom('users')
    .select(['id', 'name', 'email', 'phone'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();

/** A subquery rather than a join, so that it runs only for the rows of the page. */
export const selectUserName = (idColumn: string) =>
  sql<string>`(select name from users where id = ${sql.ref(idColumn)})`;
