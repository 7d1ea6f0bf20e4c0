import { formatDollars } from '@eight-bells/contract/core/money';
import { formatMoment } from '@eight-bells/contract/core/time';
import type { RefundDeadlines } from '@eight-bells/contract/payments/refundDeadlines';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n/t';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';

function RefundRow({ condition, refund }: { condition: string; refund: string }) {
  return (
    <Words kind="detail" tone="soft">
      <Words kind="label">{refund}</Words> {condition}
    </Words>
  );
}

/** The cancellation rule in dates and dollars. Deadlines in the past are omitted. */
export function RefundDeadlineList({ deadlines }: { deadlines: RefundDeadlines }) {
  const nowMs = useNow().getTime();
  const remaining = deadlines.filter(({ until }) => Date.parse(until) >= nowMs);
  return (
    <Stack gap="xs">
      {remaining.map(({ until, untilZone, refundCents }) => (
        <RefundRow
          key={until}
          condition={t('planning.refund.deadline', { time: formatMoment(until, untilZone) })}
          refund={t('planning.refund.amount', { amount: formatDollars(refundCents) })}
        />
      ))}
      {remaining.length > 0 ? (
        <RefundRow condition={t('planning.refund.afterDeadlines')} refund={t('planning.refund.none')} />
      ) : (
        <Words kind="detail">{t('planning.refund.deadlinesPassed')}</Words>
      )}
      <RefundRow condition={t('planning.refund.captainCancels')} refund={t('planning.refund.full')} />
    </Stack>
  );
}
