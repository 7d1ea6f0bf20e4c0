import type { ImageSource } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n/t';
import { themedStyles } from '../../theme/themedStyles';
import { corner, size, space, stroke } from '../../theme/tokens';
import { Glyph, type GlyphName } from '../../ui/Glyph';
import { Picture, type Shot } from '../../ui/Picture';
import { Row } from '../../ui/Row';
import { Tappable } from '../../ui/Tappable';
import { Words } from '../../ui/Words';
import { MessageText } from './MessageText';

const TONES = {
  incoming: { text: 'plain', caption: 'soft' },
  outgoing: { text: 'onAccent', caption: 'onAccent' },
  queued: { text: 'plain', caption: 'info' },
  failed: { text: 'plain', caption: 'danger' },
} as const;

interface BubbleProps {
  variant: keyof typeof TONES;
  senderName: string;
  text: string;
  photo?: {
    thumbnail: ImageSource | undefined;
    full: ImageSource | undefined;
    onOpen: (photo: Shot) => void;
  };
  time?: string;
  status?: { icon: GlyphName; label: string };
  children?: ReactNode;
}

export function Bubble({ variant, senderName, text, photo, time, status, children }: BubbleProps) {
  const styles = useStyles();
  const tones = TONES[variant];
  const isOwn = variant !== 'incoming';
  const photoLabel = isOwn
    ? t('conversations.photo.own')
    : t('conversations.photo.from', { name: senderName });
  return (
    <View
      style={[styles.bubble, isOwn ? styles.right : styles.left, styles[variant], photo && styles.withPhoto]}
    >
      {photo && (
        <Tappable
          aria-label={t('ui.photo.enlarge', { label: photoLabel })}
          onPress={() => photo.onOpen({ source: photo.full, label: photoLabel })}
        >
          <Picture source={photo.thumbnail} />
        </Tappable>
      )}
      <View style={styles.content}>
        {text ? <MessageText text={text} senderName={senderName} tone={tones.text} /> : null}
        <Row gap="xs" wrap style={styles.caption}>
          {time ? (
            <Words kind="caption" tone={tones.caption} style={styles.time}>
              {time}
            </Words>
          ) : null}
          {status && (
            <Row gap="xs">
              <Glyph name={status.icon} tone={tones.caption} size={size.iconSmall} />
              <Words kind="caption" tone={tones.caption}>
                {status.label}
              </Words>
            </Row>
          )}
        </Row>
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ accent, card, line, tones }) => ({
  bubble: { maxWidth: '86%', overflow: 'hidden', borderRadius: corner.sheet, borderWidth: stroke.thin },
  left: { alignSelf: 'flex-start', borderBottomLeftRadius: corner.tight },
  right: { alignSelf: 'flex-end', borderBottomRightRadius: corner.tight },
  incoming: { backgroundColor: card, borderColor: line },
  outgoing: { backgroundColor: accent, borderColor: accent },
  queued: { backgroundColor: tones.info.fill, borderColor: tones.info.line },
  failed: { backgroundColor: tones.danger.fill, borderColor: tones.danger.line },
  withPhoto: { width: size.sidePane },
  content: { gap: space.hair, paddingHorizontal: space.lg, paddingVertical: space.sm },
  caption: { justifyContent: 'flex-end' },
  time: { fontWeight: 'normal' },
}));
