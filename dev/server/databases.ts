import { randomBytes } from 'node:crypto';
import { connectionOf } from '@eight-bells/server/core/database';
import { SettingsError } from '@eight-bells/server/settings';
import pg from 'pg';

export const DEV_DATABASE_URL = process.env.DATABASE_URL || 'postgres://localhost:5432/eightbells_dev';

export const databaseName = (url: string): string => decodeURIComponent(new URL(url).pathname.slice(1));

const beside = (name: string) => Object.assign(new URL(DEV_DATABASE_URL), { pathname: `/${name}` }).href;

const NO_SUCH_DATABASE = '3D000';

async function runOn(url: string, statement: string): Promise<void> {
  const client = new pg.Client(connectionOf(url));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    if (error.code === NO_SUCH_DATABASE) throw error;
    throw new SettingsError(
      `PostgreSQL at ${new URL(url).host} did not let us in (${error.message || error.code}): start it, or set DATABASE_URL to its address.`,
    );
  });
  await client.query(statement).finally(() => client.end());
}

const administer = (statement: string) => runOn(beside('postgres'), statement);
const quoted = (url: string) => pg.escapeIdentifier(databaseName(url));

export async function createDevDatabaseIfMissing(): Promise<void> {
  await runOn(DEV_DATABASE_URL, 'select 1').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== NO_SUCH_DATABASE) throw error;
    return administer(`create database ${quoted(DEV_DATABASE_URL)}`);
  });
}

/** A new database on the same PostgreSQL server, empty or a copy of another. Returns its address. */
export async function createThrowawayDatabase(copyOf?: string): Promise<string> {
  const url = beside(`eightbells_test_${randomBytes(6).toString('hex')}`);
  await administer(`create database ${quoted(url)} template ${copyOf ? quoted(copyOf) : 'template0'}`);
  return url;
}

export const dropDatabase = (url: string): Promise<void> =>
  administer(`drop database ${quoted(url)} with (force)`);
