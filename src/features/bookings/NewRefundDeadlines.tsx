import type { RefundDeadlines } from '@eight-bells/contract/payments/refundDeadlines';
import { t } from '../../i18n/t';
import { Card } from '../../ui/Card';
import { Words } from '../../ui/Words';
import { RefundDeadlineList } from '../planning/RefundDeadlineList';

export function NewRefundDeadlines({ deadlines }: { deadlines: RefundDeadlines }) {
  return (
    <Card>
      <Words kind="strong">{t('bookings.proposal.newDeadlines')}</Words>
      <RefundDeadlineList deadlines={deadlines} />
    </Card>
  );
}
