import type { Conversation } from '@eight-bells/contract/conversations/conversation';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { t } from '../../i18n/t';
import { useUser } from '../../store/session';
import type { Tone } from '../../theme/palettes';
import { size, space } from '../../theme/tokens';
import { Avatar } from '../../ui/Avatar';
import { Card } from '../../ui/Card';
import { CountBubble } from '../../ui/CountBubble';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { Words } from '../../ui/Words';
import { Thumbnail } from '../photos/Thumbnail';
import { formatTrip } from '../planning/formatRequest';
import { useDraft } from './drafts';
import { formatLastActivity, formatPreview } from './formatMessage';
import { useOutbox } from './outbox';

function getStatusTag({ role, turn, request }: Conversation): { label: string; tone: Tone } {
  if (request.status === 'booked') return { label: t('conversations.turn.booked'), tone: 'success' };
  if (turn === null) {
    return {
      label: t(request.status === 'declined' ? 'conversations.turn.declined' : 'conversations.turn.closed'),
      tone: 'neutral',
    };
  }
  if (turn !== role) return { label: t(`conversations.turn.${turn}`), tone: 'neutral' };
  const hasOfferToReview = role === 'family' && request.status === 'offered';
  return {
    label: t(hasOfferToReview ? 'conversations.turn.reviewOffer' : 'conversations.turn.own'),
    tone: 'caution',
  };
}

/** Unsent content takes precedence over the last stored message: a failed entry, a draft, then a queued entry. */
function usePreview(conversation: Conversation): { text: string; hasFailed: boolean } {
  const { id, lastMessage } = conversation;
  const userId = useUser()?.id;
  const draft = useDraft(id);
  const entries = useOutbox((state) => state.entries).filter(({ conversationId }) => conversationId === id);
  const failedEntry = entries.find(({ failure }) => failure);
  const queuedEntry = entries.at(-1);

  const buildPreview = (prefix: string | null, content: string) => {
    const text = content.trim().replace(/\s+/g, ' ') || t('conversations.preview.photo');
    return {
      text: prefix ? t('conversations.attributed', { name: prefix, text }) : text,
      hasFailed: failedEntry !== undefined,
    };
  };
  if (failedEntry) return buildPreview(t('conversations.status.failed'), failedEntry.text);
  if (draft.text.trim() || draft.photoNames.length > 0)
    return buildPreview(t('conversations.preview.draft'), draft.text);
  if (queuedEntry) return buildPreview(t('conversations.status.queued'), queuedEntry.text);
  const isOwn = lastMessage.senderId === userId && !lastMessage.event;
  return buildPreview(isOwn ? t('conversations.you') : null, formatPreview(lastMessage, conversation));
}

interface ConversationCardProps {
  conversation: Conversation;
  nowMs: number;
  selected: boolean;
  onPress: () => void;
}

export function ConversationCard({ conversation, nowMs, selected, onPress }: ConversationCardProps) {
  const { role, counterpartName, boat, request, unreadCount } = conversation;
  const { largeText } = useLayout();
  const preview = usePreview(conversation);
  const tag = getStatusTag(conversation);
  const time = formatLastActivity(conversation, nowMs);
  const isUnread = unreadCount > 0;
  const trip =
    role === 'family'
      ? `${boat.name} · ${formatTrip({ date: request.date })}`
      : formatTrip({ date: request.date, groupSize: request.groupSize });
  const label = [
    counterpartName,
    isUnread && t('conversations.unread', { count: unreadCount }),
    tag.label,
    trip,
    preview.text,
    time,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Card label={label} selected={selected} onPress={onPress}>
      <Row gap="md" align="flex-start">
        {!largeText && role === 'family' && <Thumbnail photoUrl={boat.photo} width={size.touch} />}
        {!largeText && role === 'captain' && <Avatar name={counterpartName} />}
        <Stack gap="xs" grow>
          <Stack gap="none">
            <Row spread>
              <Words kind="strong" numberOfLines={largeText ? 2 : 1}>
                {counterpartName}
              </Words>
              <CountBubble count={unreadCount} />
            </Row>
            <Words kind="detail" tone="soft" numberOfLines={largeText ? 2 : 1}>
              {trip}
            </Words>
          </Stack>
          <Words
            kind={isUnread ? 'label' : 'detail'}
            tone={preview.hasFailed ? 'danger' : 'plain'}
            numberOfLines={2}
          >
            {preview.text}
          </Words>
          <Row spread wrap gap="xs" style={styles.footer}>
            <Tag {...tag} />
            <Words kind="caption" tone="soft">
              {time}
            </Words>
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ footer: { marginTop: space.xs } });
