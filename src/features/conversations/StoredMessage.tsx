import type { Conversation } from '@eight-bells/contract/conversations/conversation';
import type { Message } from '@eight-bells/contract/conversations/message';
import { formatTime } from '@eight-bells/contract/core/time';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n/t';
import { size } from '../../theme/tokens';
import type { Shot } from '../../ui/Picture';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';
import { usePhotoSource } from '../photos/usePhotoSource';
import { Bubble } from './Bubble';

const STATUS_ICONS = { sent: 'done', seen: 'done-all' } as const;

interface StoredMessageProps {
  conversation: Conversation;
  message: Message;
  isOwn: boolean;
  onOpenPhoto: (photo: Shot) => void;
}

export function StoredMessage({ conversation, message, isOwn, onOpenPhoto }: StoredMessageProps) {
  const { text, photoUrl, seq } = message;
  const thumbnail = usePhotoSource(photoUrl, 'thumb');
  const fullSizeSource = usePhotoSource(photoUrl, 'full');
  const status = seq <= conversation.counterpartReadSeq ? 'seen' : 'sent';
  return (
    <Stack gap="xs">
      <Bubble
        variant={isOwn ? 'outgoing' : 'incoming'}
        senderName={isOwn ? t('conversations.you') : conversation.counterpartName}
        text={text || photoUrl ? text : t('conversations.removed')}
        photo={photoUrl ? { thumbnail, full: fullSizeSource, onOpen: onOpenPhoto } : undefined}
        time={formatTime(message.sentAt, message.sentAtZone)}
        status={
          isOwn ? { icon: STATUS_ICONS[status], label: t(`conversations.status.${status}`) } : undefined
        }
      />
      {isOwn && message.contactHidden && (
        <Words kind="detail" tone="caution" style={styles.note}>
          {t('conversations.contactHidden')}
        </Words>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  note: { maxWidth: size.blurb, alignSelf: 'flex-end', textAlign: 'right' },
});
