import { useEffect, useRef } from 'react';
import { t, wordProblem } from '../../i18n/t';
import { CallFailure } from '../../services/callFailure';
import { describeFailure } from '../../services/failure';
import type { Tone } from '../../theme/palettes';
import { FieldAnchor, type Focusable } from '../../ui/FieldAnchor';
import type { GlyphName } from '../../ui/Glyph';
import { StatusPanel } from '../../ui/StatusPanel';
import type { PaymentState } from './usePayment';

interface StatusMessage {
  tone: Tone;
  icon?: GlyphName;
  title: string;
  body: string;
}

type StatusKey = 'checking' | 'overdue' | 'returned' | 'unavailable' | 'unconfirmed';

const buildMessage = (key: StatusKey, tone: Tone, icon?: GlyphName): StatusMessage => ({
  tone,
  icon,
  title: t(`payments.status.${key}.title`),
  body: t(`payments.status.${key}.body`),
});

const buildFailureMessage = (body: string): StatusMessage => ({
  tone: 'danger',
  title: t('payments.status.notCharged'),
  body,
});

function getErrorMessage(error: Error): StatusMessage {
  const failure = error instanceof CallFailure ? error : undefined;
  if (failure?.code === 'payment_returned') return buildMessage('returned', 'caution');
  const wasNotCharged =
    failure?.isDefinite || failure?.code === 'payments_unavailable' || failure?.code === 'rate_limited';
  return wasNotCharged ? buildFailureMessage(describeFailure(error)) : buildMessage('unconfirmed', 'caution');
}

function getStatusMessage({
  attempt,
  error,
  isChecking,
  acceptsCards,
}: PaymentState): StatusMessage | undefined {
  if (attempt?.status === 'overdue') return buildMessage('overdue', 'caution', 'hourglass-top');
  if (isChecking) return buildMessage('checking', 'info', 'hourglass-top');
  if (!acceptsCards) return buildMessage('unavailable', 'neutral', 'credit-card-off');
  if (error) return getErrorMessage(error);
  if (attempt?.status === 'returned') return buildMessage('returned', 'caution');
  return attempt?.failure ? buildFailureMessage(wordProblem(attempt.failure)) : undefined;
}

/** Shows why a payment has not completed, and scrolls itself into view when the message changes. */
export function PaymentStatus({ payment }: { payment: PaymentState }) {
  const anchor = useRef<Focusable>(null);
  const message = getStatusMessage(payment);
  const text = message && `${message.title}. ${message.body}`;
  useEffect(() => anchor.current?.focus(), [text]);

  if (!message) return null;
  return (
    <FieldAnchor ref={anchor}>
      <StatusPanel role={message.tone === 'danger' ? 'alert' : 'status'} {...message} />
    </FieldAnchor>
  );
}
