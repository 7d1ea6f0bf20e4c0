import type { Context } from '../core/context';
import { enqueue, type Job } from '../core/jobs';

export const mailOperatorJob: Job<{ to: string; subject: string; text: string }> = {
  name: 'mail-operator',
  service: 'mail',
  run: (ctx, mail) => ctx.mailer.send(mail),
};

/** Enqueues one email for each operator. */
export async function alertOperators(tx: Context, subject: string, body: string): Promise<void> {
  const text = `${body}\n\nOpen the console:\n${tx.addresses.server}/console`;
  for (const { email } of await tx.db.selectFrom('operators').select('email').execute()) {
    await enqueue(tx, mailOperatorJob, { to: email, subject, text });
  }
}
