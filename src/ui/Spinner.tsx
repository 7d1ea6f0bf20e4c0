import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { t } from '../i18n/t';
import { usePalette } from '../theme/ThemeProvider';
import { space } from '../theme/tokens';

/** The label is on a `View`, because the native `ActivityIndicator` ignores `aria-*` props. */
export function Spinner() {
  const { accent } = usePalette();
  return (
    <View accessible role="progressbar" aria-label={t('ui.loading')} style={styles.spinner}>
      <ActivityIndicator aria-hidden size="large" color={accent} />
    </View>
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, justifyContent: 'center', padding: space.xl } });
