import type { Conversation } from '@eight-bells/contract/conversations/conversation';
import type { ConversationEvent } from '@eight-bells/contract/conversations/message';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/t';
import { size, space } from '../../theme/tokens';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Words } from '../../ui/Words';
import { useRequest } from '../planning/useRequest';
import { formatEvent, isBookingEvent } from './formatMessage';

/** A planning event is a line of text. A booking event links to the booking, where the user can act on it. */
export function EventLine({ conversation, event }: { conversation: Conversation; event: ConversationEvent }) {
  const navigation = useNavigation();
  const bookingId = useRequest(conversation.requestId, { staleTime: Infinity }).data?.bookingId;
  const text = formatEvent(event, conversation);
  return (
    <View style={styles.line}>
      {isBookingEvent(event) && bookingId ? (
        <RowGroup>
          <ListRow
            icon="event-note"
            label={text}
            aria-label={t('conversations.openBooking', { text })}
            onPress={() => navigation.navigate('BookingDetail', { bookingId })}
          />
        </RowGroup>
      ) : (
        <Words kind="detail" tone="soft" centered>
          {text}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { width: '100%', maxWidth: size.sheet, alignSelf: 'center', paddingVertical: space.sm },
});
