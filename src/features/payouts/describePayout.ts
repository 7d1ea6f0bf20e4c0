import { formatDay } from '@eight-bells/contract/core/time';
import type { Payout } from '@eight-bells/contract/payouts/payout';
import { t } from '../../i18n/t';
import type { Tone } from '../../theme/palettes';

interface PayoutDescription {
  label: string;
  tone: Tone;
  detail: string;
}

export function describePayout({
  status,
  hold,
  releaseAt,
  sentAt,
  paidAt,
  ...payout
}: Payout): PayoutDescription {
  const lastFour = payout.lastFour ?? '';
  if (paidAt) {
    const detail = t('payouts.detail.paid', { date: formatDay(paidAt, 'long'), lastFour });
    return { label: t('payouts.status.paid'), tone: 'success', detail };
  }
  if (status === 'failed') {
    return {
      label: t('payouts.status.failed'),
      tone: 'danger',
      detail: t('payouts.detail.failed', { lastFour }),
    };
  }
  if (sentAt) {
    const detail = t('payouts.detail.sent', { date: formatDay(sentAt, 'long') });
    return { label: t('payouts.status.sent'), tone: 'info', detail };
  }
  if (!releaseAt) {
    return { label: t('payouts.status.expected'), tone: 'neutral', detail: t('payouts.detail.expected') };
  }
  if (hold) return { label: t('payouts.status.held'), tone: 'caution', detail: t(`payouts.hold.${hold}`) };
  const detail = t('payouts.detail.scheduled', { date: formatDay(releaseAt, 'long') });
  return { label: t('payouts.status.scheduled'), tone: 'info', detail };
}
