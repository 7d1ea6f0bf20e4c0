import type { Conversation } from '@eight-bells/contract/conversations/conversation';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n/t';
import { themedStyles } from '../../theme/themedStyles';
import { space, stroke } from '../../theme/tokens';
import type { Shot } from '../../ui/Picture';
import { Row } from '../../ui/Row';
import { Words } from '../../ui/Words';
import { OfferCard } from '../planning/OfferCard';
import { RequestCard } from '../planning/RequestCard';
import { EventLine } from './EventLine';
import { formatRelativeDay } from './formatMessage';
import { PendingMessage } from './PendingMessage';
import { StoredMessage } from './StoredMessage';
import type { ThreadRow } from './threadRows';

function UnreadDivider() {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.divider}>
      <View style={styles.rule} />
      <Words role="heading" aria-level={2} kind="label" tone="accent" centered>
        {t('conversations.newMessages')}
      </Words>
      <View style={styles.rule} />
    </Row>
  );
}

function DayDivider({ sentAt }: { sentAt: string }) {
  const styles = useStyles();
  return (
    <Words role="heading" aria-level={2} kind="label" tone="soft" centered style={styles.day}>
      {formatRelativeDay(sentAt, useNow().getTime(), 'full')}
    </Words>
  );
}

interface ThreadRowViewProps {
  conversation: Conversation;
  row: ThreadRow;
  onOpenPhoto: (photo: Shot) => void;
}

export function ThreadRowView({ conversation, row, onOpenPhoto }: ThreadRowViewProps) {
  switch (row.type) {
    case 'day':
      return <DayDivider sentAt={row.sentAt} />;
    case 'unread':
      return <UnreadDivider />;
    case 'gap':
      return (
        <Words kind="detail" tone="soft" centered>
          {t('conversations.gap')}
        </Words>
      );
    case 'request':
      return <RequestCard requestId={conversation.requestId} />;
    case 'pending':
      return <PendingMessage entry={row.entry} onOpenPhoto={onOpenPhoto} />;
    default: {
      const { message, isOwn } = row;
      if (message.offerId) return <OfferCard requestId={conversation.requestId} offerId={message.offerId} />;
      return (
        <>
          {message.event && <EventLine conversation={conversation} event={message.event} />}
          {(!message.event || message.text !== '') && (
            <StoredMessage
              conversation={conversation}
              message={message}
              isOwn={isOwn}
              onOpenPhoto={onOpenPhoto}
            />
          )}
        </>
      );
    }
  }
}

const useStyles = themedStyles(({ accent }) => ({
  day: { paddingTop: space.md },
  divider: { paddingVertical: space.xs },
  rule: { flex: 1, height: stroke.thin, backgroundColor: accent },
}));
