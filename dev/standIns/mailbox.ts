import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { SMS_LENGTH } from '@eight-bells/server/adapters/kannelSms';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listenOnFreePort, LOOPBACK } from './loopback';

export interface Delivery {
  by: 'mail' | 'sms';
  to: string;
  subject: string;
  text: string;
  calendar?: string;
  at: Date;
}

const SMS_ACCOUNT = { username: 'eight-bells', password: 'local-sink', from: '+16195550100' };

/** An SMTP server and a Kannel `sendsms` endpoint that keep what they are sent. */
export async function startMailbox() {
  const deliveries: Delivery[] = [];
  const outages = { mail: false, sms: false };

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_session, done) => done(outages.mail ? new Error('Service not available') : null),
    onData: (stream, { envelope }, done) => {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then(({ subject = '', text = '', attachments }) => {
        const calendar = attachments[0]?.content.toString();
        for (const to of recipients)
          deliveries.push({ by: 'mail', to, subject, text, calendar, at: new Date() });
        done();
      }, done);
    },
  });
  // A sender that dies mid-message resets its connection.
  smtp.on('error', () => undefined);

  const kannel = createServer((request, response) => {
    const {
      'x-kannel-username': username,
      'x-kannel-password': password,
      'x-kannel-to': numbers,
    } = request.headers;
    if (outages.sms) return void response.writeHead(503).end('Temporal failure, try again later.');
    if (username !== SMS_ACCOUNT.username || password !== SMS_ACCOUNT.password) {
      return void response.writeHead(403).end('Authorization failed for sendsms');
    }
    text(request).then(
      (body) => {
        for (const to of String(numbers).split(' ')) {
          deliveries.push({ by: 'sms', to, subject: '', text: body.slice(0, SMS_LENGTH), at: new Date() });
        }
        response.writeHead(202).end('0: Accepted for delivery');
      },
      () => response.destroy(),
    );
  });

  return {
    deliveries,
    outages,
    /** What an address or E.164 number has been sent, oldest first. */
    sentTo: (to: string | null) => deliveries.filter((delivery) => delivery.to === to),
    smtpUrl: `smtp://${LOOPBACK}:${await listenOnFreePort(smtp.server)}`,
    mailFrom: 'hello@eightbells.example',
    smsAccount: {
      ...SMS_ACCOUNT,
      url: `http://${LOOPBACK}:${await listenOnFreePort(kannel)}/cgi-bin/sendsms`,
    },
    stop: () => {
      kannel.close().closeAllConnections();
      return new Promise<void>((resolve) => smtp.close(resolve));
    },
  };
}

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;
