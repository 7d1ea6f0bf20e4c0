import { openURL } from 'expo-linking';
import { useMemo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { t } from '../../i18n/t';
import type { Ink } from '../../theme/ink';
import { showNotice } from '../../ui/notice';
import { Words } from '../../ui/Words';
import { splitLinks } from './splitLinks';

const openLink = (url: string) =>
  openURL(url).catch(() => showNotice({ tone: 'danger', text: t('conversations.linkFailed') }));

/** Selectable, which gives the platform's own copy menu on a long press. */
export function MessageText({ text, senderName, tone }: { text: string; senderName: string; tone: Ink }) {
  const segments = useMemo(() => splitLinks(text), [text]);
  return (
    <Words
      selectable
      tone={tone}
      accessibilityLabel={t('conversations.attributed', { name: senderName, text })}
    >
      {segments.map(({ text: segmentText, url }, index) =>
        url ? (
          <Text key={index} role="link" onPress={() => openLink(url)} style={styles.link}>
            {segmentText}
          </Text>
        ) : (
          segmentText
        ),
      )}
    </Words>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
