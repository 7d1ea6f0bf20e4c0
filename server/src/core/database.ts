import { userInfo } from 'node:os';
import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Tables } from '../tables';

const POOL_SIZE = 16;
const MOST_PREPARED = 600;

// A calendar date stays a string, and counts and sums are numbers.
pg.types.setTypeParser(pg.types.builtins.DATE, (date) => date);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** As psql does, takes the system's user name where the address gives none. */
export function connectionOf(databaseUrl: string): pg.ClientConfig {
  const url = new URL(databaseUrl);
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER ?? userInfo().username);
  }
  return { connectionString: url.href, connectionTimeoutMillis: 8000, keepAlive: true };
}

export function openPool(databaseUrl: string, log: Logger): pg.Pool {
  const pool = new pg.Pool({ ...connectionOf(databaseUrl), max: POOL_SIZE });
  // Unheard, a dropped connection's error would end the process.
  const noteDrop = (err: Error) => log.warn({ err }, 'A database connection dropped');
  return pool.on('error', noteDrop).on('connect', (client) => client.on('error', noteDrop));
}

const statementNames = new Map<string, string>();

/** Names a statement so that each connection plans it once; planning costs more than most of our reads. */
function nameOf(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MOST_PREPARED) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

export function queryBuilderOn(pool: pg.Pool): Kysely<Tables> {
  const connect = async () => {
    const client = await pool.connect();
    const query = (text: string, values: unknown[]) =>
      client.query({ text, values, name: values.length > 0 ? nameOf(text) : undefined });
    // Kysely's other overload streams through a cursor, which nothing here uses.
    return { query: query as unknown as PostgresPoolClient['query'], release: () => client.release() };
  };
  return new Kysely({
    dialect: new PostgresDialect({ pool: { connect, end: () => pool.end() } }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

export const violates = (error: unknown, constraint: string): boolean =>
  error instanceof pg.DatabaseError && error.constraint === constraint;
