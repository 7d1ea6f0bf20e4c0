import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { t } from '../i18n/t';
import { BlankState } from '../ui/BlankState';

/** Fills the window when no screen can be shown. */
export function Setback({ kind, onRetry }: { kind: 'startFailed' | 'crashed'; onRetry: () => void }) {
  const title = t(`shell.${kind}.title`);
  useAnnouncement(title);
  return (
    <SafeAreaView style={styles.window}>
      <ScrollView contentContainerStyle={styles.content}>
        <BlankState
          icon="anchor"
          title={title}
          body={t(`shell.${kind}.body`)}
          action={{ label: t('ui.retry'), onPress: onRetry }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ window: { flex: 1 }, content: { flexGrow: 1 } });
