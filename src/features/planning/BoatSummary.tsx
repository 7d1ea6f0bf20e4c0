import type { PlannedBoat } from '@eight-bells/contract/planning/boat';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n/t';
import { size } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Glyph } from '../../ui/Glyph';
import { Picture } from '../../ui/Picture';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';
import { usePhotoSource } from '../photos/usePhotoSource';

interface BoatSummaryProps {
  boat: Pick<PlannedBoat, 'name' | 'photo' | 'capacity'>;
  captainName: string;
  onPress?: () => void;
}

export function BoatSummary({ boat, captainName, onPress }: BoatSummaryProps) {
  const photo = usePhotoSource(boat.photo, 'thumb');
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Picture source={photo} shape={1} rounded style={styles.photo} />
        <Stack gap="none" grow>
          <Words kind="section">{boat.name}</Words>
          <Words kind="detail" tone="soft">
            {t('planning.form.captain', { name: captainName })}
          </Words>
          <Words kind="detail" tone="soft">
            {t('search.capacity', { count: boat.capacity })}
          </Words>
        </Stack>
        {onPress && <Glyph name="chevron-right" tone="soft" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ photo: { width: size.medallion } });
