import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { t } from '../../i18n/t';
import { themedStyles } from '../../theme/themedStyles';
import { corner, size, space, stroke } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Glyph } from '../../ui/Glyph';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';

const SUN_DIAMETER = 64;
const REFLECTION_WIDTHS = [56, 36, 44, 16];

function Seascape() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.seascape}>
      <View style={styles.sky}>
        <View style={styles.sun} />
        <View style={styles.boat}>
          <Glyph name="sailing" tone="accent" size={size.disc} />
        </View>
      </View>
      <View style={styles.sea}>
        {REFLECTION_WIDTHS.map((width) => (
          <View key={width} style={[styles.reflection, { width }]} />
        ))}
      </View>
    </View>
  );
}

export function Welcome() {
  const styles = useStyles();
  const { isTablet } = useLayout();
  return (
    <Card flush style={isTablet && styles.sideBySide}>
      <View style={isTablet && styles.half}>
        <Seascape />
      </View>
      <View style={isTablet && styles.half}>
        <Stack gap="xs" style={isTablet ? styles.wideText : styles.text}>
          <Words kind="heading" role="heading" aria-level={2}>
            {t('search.start.headline')}
          </Words>
          <Words tone="soft">{t('search.start.introduction')}</Words>
        </Stack>
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ brass, tones }) => ({
  sideBySide: { flexDirection: 'row-reverse' },
  half: { flex: 1 },
  text: { padding: space.lg },
  wideText: { paddingHorizontal: space.xl, paddingVertical: space.xxl },
  seascape: { flexGrow: 1 },
  sky: {
    flexGrow: 2,
    minHeight: SUN_DIAMETER,
    alignItems: 'center',
    justifyContent: 'flex-end',
    zIndex: 1,
    backgroundColor: tones.info.fill,
  },
  sun: {
    width: SUN_DIAMETER,
    height: SUN_DIAMETER / 2,
    borderTopLeftRadius: SUN_DIAMETER / 2,
    borderTopRightRadius: SUN_DIAMETER / 2,
    backgroundColor: brass,
  },
  boat: { position: 'absolute', left: '22%', bottom: -space.md },
  sea: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs + space.hair,
    paddingVertical: space.sm,
    backgroundColor: tones.info.line,
  },
  reflection: { height: stroke.bold, borderRadius: corner.round, backgroundColor: brass },
}));
