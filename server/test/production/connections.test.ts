import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { bookingRoutes } from '@eight-bells/contract/bookings/routes';
import { expect, onTestFinished, test } from 'vitest';
import { givenPerson } from '../../../dev/given/accounts';
import { givenCaptain } from '../../../dev/given/captains';
import { seedOffer } from '../../../dev/given/planning';
import { apiCaller } from '../../../dev/world/apiCaller';
import { runSweeps } from '../../../dev/world/jobQueue';
import { lockCaptain } from '../../src/captains/lockCaptain';
import { transact } from '../../src/core/context';
import { openPool, createQueryBuilder } from '../../src/core/database';
import { MESSAGING_SERVICES } from '../../src/core/jobs';
import { createRealServices } from '../../src/realServices';
import { startServer } from '../../src/server';
import { readSettings } from '../../src/settings';
import { connectSocket } from '../conversations/socketClient';
import { createPaymentHelpers } from '../payments/support';
import { worldForFile } from '../worldForFile';
import { startServiceProxy, WAIT_OPTIONS } from './support';

const world = await worldForFile();
const { acceptOffer } = createPaymentHelpers(world);
const proxy = await startServiceProxy(world.databaseUrl);

function openTestPool(databaseUrl, options) {
  const pool = openPool(databaseUrl, world.ctx.log, options);
  onTestFinished(() => pool.end());
  return pool;
}

test('no transaction from listing to account deletion waits for a second connection', async () => {
  const services = await createRealServices(readSettings(world.settings), world.ctx.log);
  // Each job runner holds one connection for LISTEN, which leaves one for all other work.
  const runnerCount = MESSAGING_SERVICES.length + 1;
  services.pool.options.max = runnerCount + 1;
  const { ctx, port, stop } = await startServer(services, {
    host: '127.0.0.1',
    port: 0,
    sweepSchedule: null,
  });
  onTestFinished(stop);
  const server = apiCaller(`http://127.0.0.1:${port}`);

  const offer = await seedOffer(ctx);
  const { id } = await acceptOffer(offer, { server });
  await server.call(offer.family, bookingRoutes.cancelBooking, { params: { id }, body: {} });
  await runSweeps(ctx);

  const response = await server.send(offer.captain, accountRoutes.deleteMe);
  expect(response.status).toBe(204);
});

test('a lost relay listener is released from its pool', async () => {
  const { pool, relayPool } = world.ctx;
  const listeners = `from pg_stat_activity where datname = current_database() and query like 'LISTEN "socket.io%'`;
  const { socket } = await connectSocket(world.url, await givenPerson(world.ctx));

  await pool.query(`select pg_terminate_backend(pid) ${listeners}`);

  await expect.poll(() => socket.connected, WAIT_OPTIONS).toBe(false);
  await expect.poll(async () => (await pool.query(`select ${listeners}`)).rowCount, WAIT_OPTIONS).toBe(1);
  await expect.poll(() => relayPool.totalCount - relayPool.idleCount).toBe(1);
});

test('the row locks of a partitioned server are released', async () => {
  const captain = await givenCaptain(world.ctx);
  const db = createQueryBuilder(openTestPool(proxy.url, { timeoutMs: 1000 }));
  const transaction = transact({ ...world.ctx, db }, async (tx) => {
    await lockCaptain(tx, captain.id);
    proxy.startOutage('silent');
  });
  await expect(transaction).rejects.toThrow(/Connection terminated|not queryable/);

  // A lock that is never released fails this query with the pool's statement timeout.
  const lock = world.ctx.pool.query('select from captains where user_id = $1 for update', [captain.id]);
  await expect(lock).resolves.toMatchObject({ rowCount: 1 });
});

test('a prepared statement recovers after another server adds a column', async () => {
  const db = createQueryBuilder(openTestPool(world.databaseUrl, { maxConnections: 1 }));
  const query = db.selectFrom('photos').selectAll().where('purpose', '=', 'product');
  await query.execute();

  await world.ctx.pool.query('alter table photos add caption text');

  await expect(query.execute()).rejects.toThrow('cached plan must not change result type');
  await expect(query.execute()).resolves.toEqual([]);
});
