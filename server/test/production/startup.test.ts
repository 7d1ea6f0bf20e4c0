import { execFile } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import { promisify } from 'node:util';
import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { expect, onTestFinished, test } from 'vitest';
import { unusedPhone } from '../../../dev/given/accounts';
import { createThrowawayDatabase, dropDatabase } from '../../../dev/server/databases';
import { openPool } from '../../src/core/database';
import { shippedPath } from '../../src/paths';
import { createRealServices } from '../../src/realServices';
import { startServer } from '../../src/server';
import { readSettings } from '../../src/settings';
import { worldForFile } from '../worldForFile';

const world = await worldForFile({ settings: { SMS_URL: undefined } });

const createServices = async (overrides) =>
  createRealServices(readSettings({ ...world.settings, ...overrides }), world.ctx.log);

function runServerProcess(env) {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', shippedPath('src', 'main.ts')], { env });
}

test('servers that start together on an empty database apply each migration once', async () => {
  const databaseUrl = await createThrowawayDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  const serviceSets = await Promise.all([1, 2, 3].map(() => createServices({ DATABASE_URL: databaseUrl })));

  const servers = await Promise.all(
    serviceSets.map((services) => startServer(services, { host: '127.0.0.1', port: 0 })),
  );

  await Promise.all(servers.map((server) => server.stop()));
  const pool = openPool(databaseUrl, world.ctx.log);
  const { rows } = await pool
    .query('select name from kysely_migration order by name')
    .finally(() => pool.end());
  expect(rows.map(({ name }) => name)).toEqual(await readdir(shippedPath('migrations')));
});

test.each(['DATABASE_URL', 'PUBLIC_URL', 'FILES_DIR', 'SMTP_URL', 'MAIL_FROM', 'GATEWAY_API_KEY'])(
  'a missing %s is reported by name',
  async (name) => {
    await expect(createServices({ [name]: ' ' })).rejects.toThrow(`${name} is missing`);
  },
);

test.each([
  ['DATABASE_URL', 'mysql://localhost/eightbells'],
  ['DATABASE_TIMEOUT_MS', '10'],
  ['HOST', '127.0.0.1:8080'],
  ['PORT', '80800'],
  ['PUBLIC_URL', 'api.example.com'],
  ['TRUSTED_PROXIES', 'true'],
  ['LOG_LEVEL', 'verbose'],
  ['SMTP_URL', 'http://localhost'],
  ['MAIL_FROM', 'Eight Bells'],
  ['SMS_FROM', '12345'],
  ['GATEWAY_URL', 'hyperswitch'],
])('a malformed %s is reported by name', async (name, value) => {
  await expect(createServices({ [name]: value })).rejects.toThrow(`${name} is wrong`);
});

test.each([
  ['DATABASE_URL', `${world.databaseUrl}_missing`],
  ['FILES_DIR', shippedPath('package.json', 'files')],
])('an unusable %s is reported by name', async (name, value) => {
  await expect(createServices({ [name]: value })).rejects.toThrow(`${name} does not work`);
});

test('the process exits with code 1 and names PORT when the port is in use', async () => {
  const result = runServerProcess({ ...process.env, ...world.settings, PORT: new URL(world.url).port });
  await expect(result).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^PORT does not work/),
  });
});

test('without SMS_URL, phone sign-in responds 503', async () => {
  const response = world.call(null, accountRoutes.requestSignInCode, { body: { phone: unusedPhone() } });
  await expect(response).rejects.toMatchObject({ status: 503, code: 'texts_unavailable' });
});
