import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { startMailbox } from '../standIns/mailbox';

/** Starts what the server would find outside itself. Whatever they keep goes in `folder`. */
export async function startStandIns(folder: string) {
  await mkdir(folder, { recursive: true });
  const mailbox = await startMailbox();
  return {
    mailbox,
    /** The production settings that point a server at these stand-ins. */
    settings: {
      FILES_DIR: join(folder, 'files'),
      SMTP_URL: mailbox.smtpUrl,
      MAIL_FROM: mailbox.mailFrom,
      SMS_URL: mailbox.smsAccount.url,
      SMS_USERNAME: mailbox.smsAccount.username,
      SMS_PASSWORD: mailbox.smsAccount.password,
      SMS_FROM: mailbox.smsAccount.from,
    },
    stop: async () => {
      await Promise.all([mailbox.stop()]);
    },
  };
}

export type StandIns = Awaited<ReturnType<typeof startStandIns>>;
