import { LIMITS } from '@eight-bells/contract/core/limits';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/t';
import { space } from '../../theme/tokens';
import { FieldFrame } from '../../ui/FieldFrame';
import { IconButton } from '../../ui/IconButton';
import { Picture } from '../../ui/Picture';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { Card } from '../../ui/Card';
import { useField } from '../../ui/useField';
import { AddPhotoTile } from '../photos/AddPhotoTile';
import { PhotoChooser } from '../photos/PhotoChooser';
import { usePhotoSource } from '../photos/usePhotoSource';
import type { BoatFormValues } from './boatForm';
import { UploadStatus } from './UploadStatus';
import { usePhotoUpload } from './usePhotoUpload';

interface PhotoTileProps {
  url: string;
  index: number;
  onMakeCover: () => void;
  onRemove: () => void;
}

function PhotoTile({ url, index, onMakeCover, onRemove }: PhotoTileProps) {
  const source = usePhotoSource(url, 'thumb');
  const number = index + 1;
  const label = t('boats.photos.numbered', { number });
  return (
    <Card flush>
      <Picture source={source} label={label} />
      <Row spread gap="none">
        {index === 0 ? (
          <View style={styles.coverTag}>
            <Tag tone="info" icon="star" label={t('boats.photos.cover')} />
          </View>
        ) : (
          <IconButton
            icon="star-outline"
            label={t('boats.photos.makeCover', { number })}
            onPress={onMakeCover}
          />
        )}
        <IconButton icon="delete-outline" label={t('ui.remove', { label })} onPress={onRemove} />
      </Row>
    </Card>
  );
}

export function BoatPhotosField() {
  const { control, getValues } = useFormContext<BoatFormValues['photos']>();
  const { onChange, attach, error } = useField(control, 'photos');
  const urls = useWatch({ control, name: 'photos' });
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  // `getValues` because several uploads can finish before `urls` is rendered again.
  const upload = usePhotoUpload('boat', (url) => onChange([...getValues('photos'), url]));
  const freeSlotCount = LIMITS.photosPerBoat - urls.length;
  const omitUrl = (omittedUrl: string) => urls.filter((url) => url !== omittedUrl);

  return (
    <FieldFrame
      ref={attach}
      label={t('boats.photos.label')}
      hint={t('boats.photos.hint', { count: urls.length, limit: LIMITS.photosPerBoat })}
      error={error}
    >
      <Row wrap gap="none" align="flex-start" style={styles.grid}>
        {urls.map((url, index) => (
          <View key={url} style={styles.cell}>
            <PhotoTile
              url={url}
              index={index}
              onMakeCover={() => onChange([url, ...omitUrl(url)])}
              onRemove={() => onChange(omitUrl(url))}
            />
          </View>
        ))}
      </Row>
      {upload.queuedCount > 0 && <UploadStatus upload={upload} />}
      {upload.queuedCount === 0 && freeSlotCount > 0 && (
        <AddPhotoTile
          label={t('photos.add', { count: freeSlotCount })}
          onPress={() => setIsChooserOpen(true)}
        />
      )}
      <PhotoChooser
        open={isChooserOpen}
        limit={freeSlotCount}
        onClose={() => setIsChooserOpen(false)}
        onChosen={upload.uploadPhotos}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -space.xs },
  cell: { width: '50%', padding: space.xs },
  coverTag: { flexShrink: 1, paddingLeft: space.sm },
});
