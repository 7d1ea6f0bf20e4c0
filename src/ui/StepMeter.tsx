import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { t } from '../i18n/t';
import { themedStyles } from '../theme/themedStyles';
import { corner, space } from '../theme/tokens';
import { Row } from './Row';
import { Stack } from './Stack';
import { Words } from './Words';

/** "Step 2 of 4". Steps count from 1. */
export function StepMeter({ step, total }: { step: number; total: number }) {
  const styles = useStyles();
  const position = t('ui.step', { step, total });
  useAnnouncement(position);
  return (
    <Stack gap="sm">
      <Row gap="xs">
        {Array.from({ length: total }, (_, index) => (
          <View key={index} style={[styles.notch, index < step && styles.reached]} />
        ))}
      </Row>
      <Words kind="label" tone="soft">
        {position}
      </Words>
    </Stack>
  );
}

const useStyles = themedStyles(({ accent, tones }) => ({
  notch: { flex: 1, height: space.hair, borderRadius: corner.round, backgroundColor: tones.neutral.line },
  reached: { height: space.xs, backgroundColor: accent },
}));
