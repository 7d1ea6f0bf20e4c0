import { type Expression, sql } from 'kysely';
import type { Context } from '../core/context';

const MAX_INLINE_IDS = 500;

/** True where `text` contains `query`, ignoring case, diacritics and apostrophes. */
export function matchText(text: Expression<unknown>, query: string) {
  const pattern = `%${query.normalize('NFKD').replace(/[\\%_]/g, '\\$&')}%`;
  return sql<boolean>`normalize_search_text(${text}) like normalize_search_text(${pattern})`;
}

/** True where any of `idColumns` refers to a user whose name or e-mail address contains `query`. */
export async function matchUser(ctx: Context, idColumns: string[], query: string) {
  // Must equal the expression of the users_by_search_text index.
  const searchText = sql`name || ' ' || coalesce(email, '')`;
  const userQuery = ctx.db.selectFrom('users').select('id').where(matchText(searchText, query));
  const users = await userQuery.limit(MAX_INLINE_IDS + 1).execute();
  // With the ids as a parameter, the planner uses each column's index instead of scanning the whole list.
  const userIds = users.length > MAX_INLINE_IDS ? userQuery : users.map(({ id }) => id);
  const conditions = idColumns.map((column) => sql`${sql.ref(column)} = any(${userIds})`);
  return sql<boolean>`(${sql.join(conditions, sql` or `)})`;
}

/** A queue lists its oldest record first, and every other view its newest. */
export const getSortDirection = (view: string) => (view === 'waiting' ? 'asc' : 'desc');
