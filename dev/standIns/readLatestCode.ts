import type { Mailbox } from './mailbox';

/** The one-time code in the newest message that carries one to `recipient`, an address or E.164 number. */
export function readLatestCode(mailbox: Mailbox, recipient: string | null): string {
  const codes = mailbox.sentTo(recipient).flatMap(({ text }) => /^\d{6}\b/.exec(text) ?? []);
  const code = codes.at(-1);
  if (!code) throw new Error(`No one-time code was delivered to recipient ${recipient}`);
  return code;
}
