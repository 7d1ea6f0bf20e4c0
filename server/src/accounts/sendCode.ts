import { CODE_MINUTES } from '@eight-bells/contract/accounts/credentials';
import type { Context } from '../core/context';
import { refuse } from '../core/refusal';
import { throttle } from '../core/throttle';
import { codeMail, codeText } from './alerts';
import { type CodeUse, issueCode } from './codes';
import { CODES_PER_DAY, CODES_PER_HOUR } from './rateLimits';

export async function throttleCodes(ctx: Context, { purpose, to }: CodeUse): Promise<void> {
  for (const limit of [CODES_PER_HOUR, CODES_PER_DAY]) await throttle(ctx, limit, `${purpose} ${to}`);
}

/** Sends while the caller waits: a job would have to store the code, and could not say that it failed. */
async function sendCode(ctx: Context, use: CodeUse, deliver: (code: string) => Promise<void>) {
  await throttleCodes(ctx, use);
  const code = await issueCode(ctx, use);
  await deliver(code).catch((error: unknown) => {
    // A relay's refusal may quote the message.
    ctx.log.warn({ reason: String(error).replaceAll(code, '[code]') }, 'A code could not be sent');
    refuse('code_not_sent');
  });
}

export const mailCode = (ctx: Context, use: CodeUse): Promise<void> =>
  sendCode(ctx, use, (code) => ctx.mailer.send(codeMail(use, code)));

export async function textCode(ctx: Context, use: CodeUse): Promise<void> {
  const sms = ctx.sms ?? refuse('texts_unavailable');
  await sendCode(ctx, use, (code) =>
    sms.send({ to: use.to, text: codeText(use, code), validMinutes: CODE_MINUTES }),
  );
}
