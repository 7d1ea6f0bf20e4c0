import { type Expression, sql } from 'kysely';

/** True where `text` contains `query`, ignoring case, diacritics and apostrophes. */
export function matchText(text: Expression<unknown>, query: string) {
  const pattern = `%${query.normalize('NFKD').replace(/[\\%_]/g, '\\$&')}%`;
  return sql<boolean>`normalize_search_text(${text}) like normalize_search_text(${pattern})`;
}

/** True where `idColumn` refers to a user whose name or e-mail address contains `query`. */
export function matchUser(idColumn: string, query: string) {
  // Must equal the expression of the users_by_search_text index.
  const condition = matchText(sql`name || ' ' || coalesce(email, '')`, query);
  return sql<boolean>`${sql.ref(idColumn)} in (select id from users where ${condition})`;
}

/** A queue lists its oldest record first, and every other view its newest. */
export const getSortDirection = (view: string) => (view === 'waiting' ? 'asc' : 'desc');
