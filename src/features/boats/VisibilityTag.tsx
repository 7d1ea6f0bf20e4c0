import type { OwnBoat } from '@eight-bells/contract/boats/listing';
import { t } from '../../i18n/t';
import { Tag } from '../../ui/Tag';

export function VisibilityTag({ boat }: { boat: OwnBoat }) {
  if (boat.listed) return <Tag tone="success" icon="visibility" label={t('boats.visibility.listed')} />;
  if (boat.active) return <Tag tone="caution" icon="visibility-off" label={t('boats.visibility.hidden')} />;
  return <Tag icon="pause" label={t('boats.visibility.inactive')} />;
}
