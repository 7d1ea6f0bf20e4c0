import type { OwnBoat } from '@eight-bells/contract/boats/listing';
import { formatDollars } from '@eight-bells/contract/core/money';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n/t';
import { space } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Picture } from '../../ui/Picture';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';
import { usePhotoSource } from '../photos/usePhotoSource';
import { VisibilityTag } from './VisibilityTag';

const COVER_ASPECT_RATIO = 2;

interface OwnBoatCardProps {
  boat: OwnBoat;
  selected?: boolean;
  onPress?: () => void;
}

export function OwnBoatCard({ boat, ...cardProps }: OwnBoatCardProps) {
  const coverSource = usePhotoSource(boat.photos[0], 'thumb');
  return (
    <Card flush {...cardProps}>
      <Picture source={coverSource} shape={COVER_ASPECT_RATIO} />
      <Stack gap="xs" style={styles.details}>
        <Row spread wrap>
          <Words kind="section">{boat.name}</Words>
          <VisibilityTag boat={boat} />
        </Row>
        <Words kind="detail" tone="soft">
          {`${boat.departureName} · ${boat.city}, ${boat.state}`}
        </Words>
        <Words kind="detail" tone="soft">
          {t('boats.summary', {
            capacity: t('search.capacity', { count: boat.capacity }),
            price: formatDollars(boat.startingPriceCents),
          })}
        </Words>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ details: { padding: space.lg } });
