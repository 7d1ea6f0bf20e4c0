import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  /** Plain text only, so that nothing a user wrote can become markup. */
  text: string;
  /** An .ics file to attach. */
  calendar?: string;
}

export interface Mailer {
  send: (mail: Mail) => Promise<void>;
}

const PATIENCE_MS = 15_000;

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
  return {
    send: async ({ to, subject, text, calendar }) => {
      await transport.sendMail({
        from: { name: 'Eight Bells', address: from },
        to: { name: '', address: to },
        subject,
        text,
        attachments: calendar
          ? [{ filename: 'eight-bells.ics', content: calendar, contentType: 'text/calendar; charset=utf-8' }]
          : [],
      });
    },
  };
}
