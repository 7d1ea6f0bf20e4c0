import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { startGateway } from '../standIns/gateway/startGateway';
import { startMailbox } from '../standIns/mailbox';

/** Starts a stand-in for each external service. Their files are stored in `dataDirectory`. */
export async function startStandIns(dataDirectory: string) {
  await mkdir(dataDirectory, { recursive: true });
  const mailbox = await startMailbox();
  const gateway = await startGateway(dataDirectory);
  return {
    mailbox,
    gateway,
    /** The production settings that point a server at these stand-ins. */
    settings: {
      FILES_DIR: join(dataDirectory, 'files'),
      SMTP_URL: mailbox.smtpUrl,
      MAIL_FROM: mailbox.mailFrom,
      SMS_URL: mailbox.smsAccount.url,
      SMS_USERNAME: mailbox.smsAccount.username,
      SMS_PASSWORD: mailbox.smsAccount.password,
      SMS_FROM: mailbox.smsAccount.from,
      GATEWAY_URL: gateway.account.url,
      GATEWAY_API_KEY: gateway.account.apiKey,
    },
    stop: async () => {
      await Promise.all([mailbox.stop(), gateway.stop()]);
    },
  };
}

export type StandIns = Awaited<ReturnType<typeof startStandIns>>;
