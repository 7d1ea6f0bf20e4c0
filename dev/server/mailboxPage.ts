import { html } from '@eight-bells/server/core/html';
import type { Delivery } from '../standIns/mailbox';

const linked = (text: string) =>
  text
    .split(/(https?:\/\/\S+)/)
    .map((part, index) => (index % 2 ? html`<a href="${part}">${part}</a>` : part));

const card = ({ by, to, subject, text, calendar, at }: Delivery) => html`
  <article>
    <small>${by === 'mail' ? 'Email' : 'Text message'} to ${to} at ${at.toLocaleTimeString('en-US')}</small>
    ${subject && html`<h2>${subject}</h2>`}
    <pre>${linked(text)}</pre>
    ${calendar && html`<a download="eight-bells.ics" href="data:text/calendar,${encodeURIComponent(calendar)}">eight-bells.ics</a>`}
  </article>
`;

export const mailboxPage = (deliveries: readonly Delivery[]): string =>
  html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width" />
      <title>Development mailbox</title>
      <style>
        body {
          max-width: 42rem;
          margin: 2rem auto;
          padding: 0 1rem;
          font: 17px/1.45 system-ui;
          color: #102a43;
          background: #f5f7fb;
        }
        article {
          margin: 1rem 0;
          padding: 1rem;
          border: 1px solid #d9e2ec;
          border-radius: 16px;
          background: #fff;
        }
        h2 {
          margin: 0.25rem 0;
          font-size: 19px;
        }
        pre {
          margin: 0.5rem 0;
          font: inherit;
          white-space: pre-wrap;
          overflow-wrap: anywhere;
        }
      </style>
      <h1>Development mailbox</h1>
      <p>Every email and text message since the server started, newest first. Reload to see more.</p>
      ${deliveries.slice(-200).reverse().map(card)}
    </html>`.source;
