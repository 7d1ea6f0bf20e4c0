/** Kannel cuts off anything longer without saying so. */
export const SMS_LENGTH = 160;

export interface SmsSender {
  send: (sms: { to: string; text: string; validMinutes: number }) => Promise<void>;
}

export interface KannelAccount {
  url: string;
  username: string;
  password: string;
  from: string;
}

export const kannelSms = ({ url, username, password, from }: KannelAccount): SmsSender => ({
  send: async ({ to, text, validMinutes }) => {
    // To Kannel, a space separates recipients.
    if (!/^\+1\d{10}$/.test(to)) throw new Error('A text message needs one US number in E.164');
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        'X-Kannel-Username': username,
        'X-Kannel-Password': password,
        'X-Kannel-From': from,
        'X-Kannel-To': to,
        'X-Kannel-Validity': String(validMinutes),
        'Content-Type': 'text/plain; charset=UTF-8',
      },
      body: text,
      signal: AbortSignal.timeout(10_000),
    });
    const answer = await response.text();
    if (response.status !== 202) throw new Error(`Kannel answered ${response.status}: ${answer}`);
  },
});
