import type { PlannedBoat } from '@eight-bells/contract/planning/boat';
import { t } from '../../i18n/t';
import { Card } from '../../ui/Card';
import { Glyph } from '../../ui/Glyph';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';
import { Thumbnail } from '../photos/Thumbnail';

interface BoatSummaryProps {
  boat: Pick<PlannedBoat, 'name' | 'photo' | 'capacity'>;
  captainName: string;
  onPress?: () => void;
}

export function BoatSummary({ boat, captainName, onPress }: BoatSummaryProps) {
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Thumbnail photoUrl={boat.photo} />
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
