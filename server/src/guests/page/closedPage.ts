import { html } from '../../core/html';
import { renderDocument } from './document';

const MESSAGES = {
  unknown: {
    title: 'This link is not in use',
    body: 'It may have been turned off, or part of it may be missing. Please ask the person who sent it for a new one.',
  },
  cancelled: {
    title: 'This trip was canceled',
    body: 'Please do not go to the dock. The person who sent you this link can tell you about any new plans.',
  },
  expired: {
    title: 'This page has closed',
    body: 'The details of a trip are shown until a week after it. The person who sent you this link still has them.',
  },
};

/** A page that contains no booking data. */
export function renderClosedPage(reason: keyof typeof MESSAGES): string {
  const { title, body } = MESSAGES[reason];
  return renderDocument({ title, content: html`<section class="card"><p>${body}</p></section>` });
}
