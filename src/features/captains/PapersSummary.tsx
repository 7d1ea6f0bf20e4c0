import type { Papers } from '@eight-bells/contract/captains/profile';
import { formatDay } from '@eight-bells/contract/core/time';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n/t';
import { Card } from '../../ui/Card';
import { FactRow } from '../../ui/FactRow';
import { PhotoViewer } from '../../ui/PhotoViewer';
import { Picture } from '../../ui/Picture';
import { Row } from '../../ui/Row';
import { Tappable } from '../../ui/Tappable';
import { useDocumentSource } from './useDocumentSource';

export function PapersSummary({ papers }: { papers: Papers }) {
  const [enlargedIndex, setEnlargedIndex] = useState<number>();
  const photos = [
    { source: useDocumentSource(papers.licencePhotoUrl), label: t('captains.license.photo') },
    { source: useDocumentSource(papers.certificateUrl), label: t('captains.insurance.certificate') },
  ];
  return (
    <Card>
      <Row gap="md">
        {photos.map(({ source, label }, index) => (
          <Tappable
            key={label}
            aria-label={t('ui.photo.enlarge', { label })}
            onPress={() => setEnlargedIndex(index)}
            style={styles.photo}
          >
            <Picture source={source} rounded />
          </Tappable>
        ))}
      </Row>
      <FactRow icon="badge" label={t('captains.license.number')} value={papers.licenceNumber} />
      <FactRow icon="shield" label={t('captains.insurance.insurer')} value={papers.insurer} />
      <FactRow icon="description" label={t('captains.insurance.policyNumber')} value={papers.policyNumber} />
      <FactRow
        icon="event"
        label={t('captains.insurance.policyExpiry')}
        value={formatDay(papers.policyExpiry, 'long')}
      />
      {enlargedIndex !== undefined && (
        <PhotoViewer photos={photos} startAt={enlargedIndex} onClose={() => setEnlargedIndex(undefined)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ photo: { flex: 1 } });
