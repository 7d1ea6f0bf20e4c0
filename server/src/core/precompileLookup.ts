import { type CompiledQuery, sql } from 'kysely';
import type { Context } from './context';

/** Stands for the lookup's parameter at `position`, counted from 1. */
export const buildPlaceholder = (position: number) => sql.raw<string>(`$${position}`);

/** Returns a function that finds one row, with the SQL compiled once. The query takes values only by placeholder. */
export function precompileLookup<Row>(compileQuery: (ctx: Context) => CompiledQuery<Row>) {
  let query: CompiledQuery<Row> | undefined;
  return async (ctx: Context, ...parameters: (string | Date | null)[]): Promise<Row | undefined> => {
    query ??= compileQuery(ctx);
    const { rows } = await ctx.db.executeQuery<Row>({ ...query, parameters });
    return rows[0];
  };
}
