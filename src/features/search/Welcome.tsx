import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import darkBanner from '../../../assets/welcome-dark.jpg';
import lightBanner from '../../../assets/welcome-light.jpg';
import { useLayout } from '../../hooks/useLayout';
import { t } from '../../i18n/t';
import { usePalette } from '../../theme/ThemeProvider';
import { space } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';

const BANNER_ASPECT_RATIO = 1200 / 520;

export function Welcome() {
  const { isDark } = usePalette();
  const { isTablet } = useLayout();
  return (
    <Card flush style={isTablet && styles.sideBySide}>
      <View style={isTablet && styles.half}>
        <View style={styles.bannerMinSize} />
        <Image
          aria-hidden
          alt=""
          source={isDark ? darkBanner : lightBanner}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={isTablet && styles.half}>
        <Stack gap="xs" style={isTablet ? styles.wideText : styles.text}>
          <Words kind={isTablet ? 'title' : 'heading'} role="heading" aria-level={2}>
            {t('search.start.headline')}
          </Words>
          <Words tone="soft">{t('search.start.introduction')}</Words>
        </Stack>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row-reverse' },
  half: { flex: 1, justifyContent: 'center' },
  bannerMinSize: { width: '100%', aspectRatio: BANNER_ASPECT_RATIO },
  text: { padding: space.lg },
  wideText: { padding: space.xl },
});
