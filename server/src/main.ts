import { once } from 'node:events';
import { createRealServices } from './realServices';
import { startServer } from './server';
import { readSettings, SettingsError } from './settings';

try {
  const settings = readSettings(process.env);
  const services = await createRealServices(settings);
  const server = await startServer(services, {
    host: settings.HOST,
    port: settings.PORT,
    trustedProxies: settings.TRUSTED_PROXIES,
  });
  const askedToStop = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  services.log.info({ host: settings.HOST, port: server.port }, 'Listening');

  await askedToStop;
  services.log.info('Draining');
  await server.stop();
  process.exit(0);
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
