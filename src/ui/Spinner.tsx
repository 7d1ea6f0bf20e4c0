import { ActivityIndicator, StyleSheet } from 'react-native';
import { t } from '../i18n/t';
import { usePalette } from '../theme/ThemeProvider';
import { space } from '../theme/tokens';

export function Spinner() {
  const { accent } = usePalette();
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={t('ui.loading')}
      size="large"
      color={accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.xl } });
