import type { Page, PageQuery } from '@eight-bells/contract/core/wire';
import { type SelectQueryBuilder, sql, type StringReference } from 'kysely';
import { z } from 'zod';
import { refuse } from './refusal';

const cursorParts = (cursor: string) => Buffer.from(cursor, 'base64url').toString().split(' ');

/** The parts that `toPage` wrote into a cursor, as strings for `shape` to check. */
export const readCursor = <Key>(cursor: string, shape: z.ZodType<Key>): Key =>
  shape.safeParse(cursorParts(cursor)).data ?? refuse('invalid', { field: 'cursor' });

/** Takes one row more than `limit`, whose presence shows that another page follows. */
export function toPage<Row>(rows: Row[], limit: number, keyOf: (row: Row) => (string | number)[]): Page<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: last ? Buffer.from(keyOf(last).join(' ')).toString('base64url') : null };
}

const cursorTime = z.iso.datetime({ precision: 6 }).refine((time) => time >= '1900');

const CURSOR_SCHEMAS = {
  uuid: z.tuple([cursorTime, z.guid()]),
  text: z.tuple([cursorTime, z.string().regex(/^[\w-]+$/)]),
};

interface TimeOrder<Column> {
  time: Column;
  id: Column;
  /** The SQL type of `id`. Defaults to uuid. */
  idType?: keyof typeof CURSOR_SCHEMAS;
  direction: 'asc' | 'desc';
}

/** Keyset pagination of `query` by `order.time` and `order.id`, which need a composite index. */
export async function pageByTime<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  order: TimeOrder<StringReference<DB, Table>>,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const [time, id] = [sql.ref(order.time), sql.ref(order.id)];
  if (cursor) {
    const [afterTime, afterId] = readCursor(cursor, CURSOR_SCHEMAS[order.idType ?? 'uuid']);
    const comparison = sql.raw(order.direction === 'asc' ? '>' : '<');
    query = query.where(sql<boolean>`(${time}, ${id}) ${comparison} (${afterTime}, ${afterId})`);
  }
  // As text, since a Date would drop the microseconds and repeat or skip rows.
  const exactTime = sql`to_char(${time} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"')`;
  const rows = await query
    .select(sql<string>`${exactTime} || ' ' || ${id}`.as('pageKey'))
    .orderBy(time, order.direction)
    .orderBy(id, order.direction)
    .limit(limit + 1)
    .$castTo<Row & { pageKey: string }>()
    .execute();
  return toPage(rows as (Row & { pageKey: string })[], limit, ({ pageKey }) => [pageKey]);
}

export const mapPage = <Row, Item>(page: Page<Row>, present: (row: Row) => Item): Page<Item> => ({
  items: page.items.map(present),
  nextCursor: page.nextCursor,
});

/** For a bounded list that is returned whole. */
export const buildSinglePage = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });
