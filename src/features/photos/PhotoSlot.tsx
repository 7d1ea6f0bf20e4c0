import type { ImageSource } from 'expo-image';
import { t } from '../../i18n/t';
import { size } from '../../theme/tokens';
import { ActionButton } from '../../ui/ActionButton';
import { Picture } from '../../ui/Picture';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { AddPhotoTile } from './AddPhotoTile';

interface PhotoSlotProps {
  /** The field's label, used in the accessible names. */
  label: string;
  source: ImageSource | undefined;
  onChoose: () => void;
  onRemove?: () => void;
}

/** A single-photo input: an add tile while `source` is undefined, otherwise the uncropped photo. */
export function PhotoSlot({ label, source, onChoose, onRemove }: PhotoSlotProps) {
  const formatActionName = (action: string) => t('ui.field.named', { label, value: action });
  if (!source) {
    const addLabel = t('photos.add', { count: 1 });
    return <AddPhotoTile label={addLabel} aria-label={formatActionName(addLabel)} onPress={onChoose} />;
  }
  return (
    <Stack gap="sm" style={{ maxWidth: size.blurb }}>
      <Picture source={source} label={label} fit="contain" rounded />
      <Row wrap>
        <ActionButton
          compact
          kind="secondary"
          icon="photo-camera"
          label={t('photos.replace')}
          aria-label={formatActionName(t('photos.replace'))}
          onPress={onChoose}
        />
        {onRemove && (
          <ActionButton
            compact
            kind="quiet"
            label={t('photos.remove')}
            aria-label={formatActionName(t('photos.remove'))}
            onPress={onRemove}
          />
        )}
      </Row>
    </Stack>
  );
}
