import { t } from '../../i18n/t';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { Words } from '../../ui/Words';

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
