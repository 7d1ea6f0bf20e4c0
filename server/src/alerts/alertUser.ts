import { SMS_LENGTH } from '../adapters/kannelSms';
import type { Context } from '../core/context';
import { enqueue, type Job } from '../core/jobs';
import { getQuietHoursDelayMs } from './quietHours';

export interface Alert {
  subject: string;
  paragraphs: string[];
  /** The screen that its link opens, such as `/bookings/<id>`. */
  path: string;
  /** One short ASCII sentence, free of anything a user wrote. Without it no text message is sent. */
  sms?: string;
  /** An .ics file to attach. */
  calendar?: string;
  /** Receipts and changes to a booking are mailed even to someone who has switched alerts off. */
  essential?: boolean;
}

const SMS_VALID_MINUTES = 24 * 60;

const linkTo = (ctx: Context, path: string) => `${ctx.addresses.server}/open?to=${path}`;

const recipient = (ctx: Context, userId: string) =>
  ctx.db
    .selectFrom('users')
    .select(['email', 'emailProved', 'emailAlerts', 'phone', 'phoneProved', 'textAlerts'])
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();

// An address that no code has proved may be a stranger's, mistyped.
const SOMETHING_WAITING = {
  subject: 'Something is waiting for you in Eight Bells',
  paragraphs: ['Something is waiting for you in the Eight Bells app.'],
  calendar: undefined,
};

export const mailAlert: Job<{ userId: string; alert: Alert }> = {
  name: 'mail-alert',
  service: 'mail',
  run: async (ctx, { userId, alert }) => {
    const user = await recipient(ctx, userId);
    if (!user?.email || !(user.emailAlerts || alert.essential)) return;
    const { subject, paragraphs, calendar } = user.emailProved ? alert : SOMETHING_WAITING;
    const text = [...paragraphs, `Open it in the app:\n${linkTo(ctx, alert.path)}`, 'Eight Bells'].join(
      '\n\n',
    );
    await ctx.mailer.send({ to: user.email, subject, text, calendar });
  },
};

export const textAlert: Job<{ userId: string; sentence: string; path: string }> = {
  name: 'text-alert',
  service: 'sms',
  run: async (ctx, { userId, sentence, path }) => {
    const user = await recipient(ctx, userId);
    if (!user?.phone || !user.phoneProved || !user.textAlerts) return;
    const link = linkTo(ctx, path);
    const words = `Eight Bells: ${sentence}`.slice(0, SMS_LENGTH - link.length - 1);
    await ctx.sms?.send({ to: user.phone, text: `${words} ${link}`, validMinutes: SMS_VALID_MINUTES });
  },
};

/** Enqueues the email and the SMS as separate jobs, so an outage of one service does not affect the other. */
export async function alertUser(ctx: Context, userId: string, alert: Alert): Promise<void> {
  await enqueue(ctx, mailAlert, { userId, alert });
  if (!alert.sms) return;
  const delayMs = ctx.hasQuietHours ? await getQuietHoursDelayMs(ctx, userId) : 0;
  await enqueue(ctx, textAlert, { userId, sentence: alert.sms, path: alert.path }, delayMs);
}
