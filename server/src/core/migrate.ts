import { readdir, readFile } from 'node:fs/promises';
import { runMigrations } from 'graphile-worker';
import { type Migration, Migrator, sql } from 'kysely';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { shippedPath } from '../paths';
import { createQueryBuilder } from './database';
import { workerLogger } from './log';

const MIGRATION_LOCK = 8_000_001;

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrationOf = (file: string): Migration => ({
    up: async (db) => {
      await sql.raw(await readFile(shippedPath('migrations', file), 'utf8')).execute(db);
    },
  });
  const files = (await readdir(shippedPath('migrations'))).filter((file) => file.endsWith('.sql'));
  return Object.fromEntries(files.map((file) => [file, migrationOf(file)]));
}

/** Brings our tables and the job queue's up to date. Servers that start together take turns. */
export async function migrate(pool: Pool, log: Logger): Promise<void> {
  const turn = await pool.connect();
  try {
    await turn.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await runMigrations({ pgPool: pool, logger: workerLogger(log) });
    const migrator = new Migrator({ db: createQueryBuilder(pool), provider: { getMigrations } });
    const { error, results = [] } = await migrator.migrateToLatest();
    if (error) {
      const failed = results.find(({ status }) => status === 'Error')?.migrationName ?? '';
      throw new Error(`Migration ${failed} failed`, { cause: error });
    }
    for (const { migrationName } of results) log.info({ migrationName }, 'Migrated');
  } finally {
    // Closing the connection frees the lock.
    turn.release(true);
  }
}
