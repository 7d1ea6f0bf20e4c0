import { access, constants, mkdir } from 'node:fs/promises';
import { folderStore } from './adapters/folderStore';
import { createHyperswitchGateway } from './adapters/hyperswitch/hyperswitchGateway';
import { kannelSms } from './adapters/kannelSms';
import { smtpMailer } from './adapters/smtpMailer';
import type { Services } from './core/context';
import { openPool } from './core/database';
import { createBufferedDestination, createLog } from './core/log';
import { type Settings, SettingsError } from './settings';

export const POOL_SIZE = 18;
const RELAY_POOL_SIZE = 6;

const rethrowAsSettingsError = (name: keyof Settings) => (error: NodeJS.ErrnoException) => {
  throw new SettingsError(`${name} does not work: ${error.message || error.code}.`);
};

/** Verifies DATABASE_URL and FILES_DIR, so that a wrong setting fails at start-up. */
export async function createRealServices(
  settings: Settings,
  log = createLog(settings.LOG_LEVEL, createBufferedDestination()),
): Promise<Services> {
  const { DATABASE_URL, DATABASE_TIMEOUT_MS: timeoutMs } = settings;
  const { SMS_URL, SMS_USERNAME = '', SMS_PASSWORD = '', SMS_FROM = '' } = settings;
  const { GATEWAY_URL, GATEWAY_API_KEY = '', GATEWAY_PROFILE_ID } = settings;

  await mkdir(settings.FILES_DIR, { recursive: true })
    .then(() => access(settings.FILES_DIR, constants.W_OK))
    .catch(rethrowAsSettingsError('FILES_DIR'));
  const pool = openPool(DATABASE_URL, log, { maxConnections: POOL_SIZE, timeoutMs });
  await pool.query('select 1').catch(rethrowAsSettingsError('DATABASE_URL'));

  return {
    pool,
    relayPool: openPool(DATABASE_URL, log, { maxConnections: RELAY_POOL_SIZE, timeoutMs }),
    migrationPool: openPool(DATABASE_URL, log),
    log,
    clock: { now: () => new Date() },
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    sms: SMS_URL
      ? kannelSms({ url: SMS_URL, username: SMS_USERNAME, password: SMS_PASSWORD, from: SMS_FROM })
      : null,
    gateway: GATEWAY_URL
      ? createHyperswitchGateway(
          { url: GATEWAY_URL, apiKey: GATEWAY_API_KEY, profileId: GATEWAY_PROFILE_ID },
          log,
        )
      : null,
    files: folderStore(settings.FILES_DIR),
    addresses: { server: settings.PUBLIC_URL, app: 'eightbells://' },
  };
}
