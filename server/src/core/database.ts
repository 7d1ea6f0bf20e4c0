import { userInfo } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Tables } from '../tables';
import { watchConnection } from './watchConnection';

const MOST_PREPARED = 600;
/** After a migration adds a column, a prepared `select *` fails with this code until its connection is closed. */
const STALE_PLAN_SQLSTATE = '0A000';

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

interface PoolOptions {
  maxConnections?: number;
  /** Bounds a statement, an idle transaction and the wait for a connection. Omit it for migrations. */
  timeoutMs?: number;
}

export function openPool(
  databaseUrl: string,
  log: Logger,
  { maxConnections, timeoutMs }: PoolOptions = {},
): pg.Pool {
  const pool = new pg.Pool({
    ...connectionOf(databaseUrl),
    max: maxConnections,
    ...(timeoutMs && {
      connectionTimeoutMillis: timeoutMs,
      statement_timeout: timeoutMs,
      // Releases the locks of a server that became unreachable during a transaction.
      idle_in_transaction_session_timeout: timeoutMs,
    }),
  });
  // An `error` event without a listener would terminate the process.
  const logConnectionError = (err: Error) => log.warn({ err }, 'A database connection dropped');
  return pool.on('error', logConnectionError).on('connect', (client) => {
    client.on('error', logConnectionError);
    if (timeoutMs) watchConnection(client, timeoutMs);
  });
}

/** `pool.end()` alone would discard queued queries, such as a job's completion or a socket event. */
export async function closePool(pool: pg.Pool): Promise<void> {
  while (pool.waitingCount > 0) await sleep(10);
  await pool.end();
}

const statementNames = new Map<string, string>();

/** Names a statement so that each connection plans it once; planning costs more than most of our reads. */
function nameOf(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MOST_PREPARED) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

export function createQueryBuilder(pool: pg.Pool): Kysely<Tables> {
  const connect = async () => {
    const client = await pool.connect();
    let hasStalePlan = false;
    const query = async (text: string, values: unknown[]) => {
      try {
        return await client.query({ text, values, name: values.length > 0 ? nameOf(text) : undefined });
      } catch (error) {
        hasStalePlan ||= error instanceof pg.DatabaseError && error.code === STALE_PLAN_SQLSTATE;
        throw error;
      }
    };
    // Kysely's other overload streams through a cursor, which nothing here uses.
    return {
      query: query as unknown as PostgresPoolClient['query'],
      release: () => client.release(hasStalePlan),
    };
  };
  return new Kysely({
    dialect: new PostgresDialect({ pool: { connect, end: () => pool.end() } }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

export const violates = (error: unknown, constraint: string): boolean =>
  error instanceof pg.DatabaseError && error.constraint === constraint;
