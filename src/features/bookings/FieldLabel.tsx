import type { Booking, ChangedField } from '@eight-bells/contract/bookings/booking';
import { t } from '../../i18n/t';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { Words } from '../../ui/Words';

/** Whether any of `fields` has changed since the family's last acknowledgement. */
export function hasUnseenChange({ change }: Booking, ...fields: ChangedField[]): boolean {
  return change !== null && !change.isAcknowledged && fields.some((field) => change.fields.includes(field));
}

export function FieldLabel({ label, isChanged }: { label: string; isChanged?: boolean }) {
  return (
    <Row wrap>
      <Words kind="label" tone="soft">
        {label}
      </Words>
      {isChanged && <Tag tone="caution" label={t('bookings.change.tag')} />}
    </Row>
  );
}
