import { formatDollars } from '@eight-bells/contract/core/money';
import type { Dispute, DisputeSubject } from '@eight-bells/contract/disputes/dispute';
import { t } from '../../i18n/t';
import { formatLocalDate } from '../../lib/formatLocalDate';
import { StatusPanel } from '../../ui/StatusPanel';
import { Words } from '../../ui/Words';

interface DisputePanelProps {
  dispute: Dispute;
  subject: DisputeSubject['subject'];
}

export function DisputePanel({ dispute, subject }: DisputePanelProps) {
  const { isOwn, description, createdAt, outcome } = dispute;
  const quotation = description ? (
    <Words kind="detail" selectable>
      {t('disputes.ownWords', { description })}
    </Words>
  ) : null;

  if (!outcome) {
    return (
      <StatusPanel
        tone="info"
        icon="outlined-flag"
        title={t(isOwn ? 'disputes.open.ownTitle' : 'disputes.open.otherTitle')}
        body={
          isOwn
            ? t('disputes.open.ownBody', { date: formatLocalDate(createdAt) })
            : t('disputes.open.otherBody')
        }
      >
        {quotation}
      </StatusPanel>
    );
  }
  return (
    <StatusPanel
      tone="neutral"
      icon="task-alt"
      title={t('disputes.closed.title', { date: formatLocalDate(outcome.closedAt) })}
    >
      {outcome.resolution === 'cancelled' && <Words>{t('disputes.closed.cancelled', { subject })}</Words>}
      {outcome.refundCents > 0 && (
        <Words>{t('disputes.closed.refund', { amount: formatDollars(outcome.refundCents) })}</Words>
      )}
      {outcome.note ? <Words selectable>{outcome.note}</Words> : null}
      {quotation}
    </StatusPanel>
  );
}
