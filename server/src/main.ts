import { isDatabaseOutage } from './core/fault';
import { createRealServices } from './realServices';
import { startServer } from './server';
import { readSettings, SettingsError } from './settings';

/** Covers the longest charge: a gateway request that times out, and the lookup that follows it. */
const DRAIN_TIMEOUT_MS = 50_000;

function rethrowListenError(error: NodeJS.ErrnoException): never {
  if (error.syscall !== 'listen') throw error;
  const settingName = error.code === 'EADDRINUSE' || error.code === 'EACCES' ? 'PORT' : 'HOST';
  throw new SettingsError(`${settingName} does not work: ${error.message}.`);
}

/** The listeners stay registered, because npm forwards a signal that the process may also receive directly. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

try {
  const settings = readSettings(process.env);
  const services = await createRealServices(settings);
  const { log } = services;
  if (!services.gateway) log.warn('GATEWAY_URL is not set: checkout and payouts are unavailable');
  if (!services.sms) log.warn('SMS_URL is not set: phone sign-in and text alerts are unavailable');

  // graphile-worker does not await the query that records a job's result. `unlockAbandonedJobs` recovers the job.
  process.on('unhandledRejection', (err) => {
    if (!isDatabaseOutage(err)) throw err;
    log.error({ err }, 'A background query failed');
  });

  const server = await startServer(services, {
    host: settings.HOST,
    port: settings.PORT,
    trustedProxies: settings.TRUSTED_PROXIES,
  }).catch(rethrowListenError);
  const stopSignal = waitForStopSignal();
  log.info({ host: settings.HOST, port: server.port }, 'Listening');

  log.info({ signal: await stopSignal }, 'Draining');
  setTimeout(() => {
    log.error(`Draining did not finish within ${DRAIN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, DRAIN_TIMEOUT_MS);
  await server.stop();
  process.exit(0);
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
