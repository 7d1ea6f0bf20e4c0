import type { Conversation } from '@eight-bells/contract/conversations/conversation';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n/t';
import { runtime } from '../../services/runtime';
import { useUser } from '../../store/session';
import { space } from '../../theme/tokens';
import { Words } from '../../ui/Words';
import { useSocketEvent } from './useSocketEvent';

const EMIT_INTERVAL_MS = 3000;
const DISPLAY_DURATION_MS = 2 * EMIT_INTERVAL_MS;
const NON_BREAKING_SPACE = '\u00a0';

/** Returns a throttled function to call on each keystroke. */
export function useTypingEmitter(conversationId: string): () => void {
  const lastEmitMs = useRef(-Infinity);
  return () => {
    const { socket } = runtime().live;
    if (!socket.connected || performance.now() - lastEmitMs.current < EMIT_INTERVAL_MS) return;
    lastEmitMs.current = performance.now();
    socket.emit('typing', conversationId, () => undefined);
  };
}

/** Always occupies one line, so that the messages do not shift when it appears. */
export function TypingIndicator({ conversation }: { conversation: Conversation }) {
  const userId = useUser()?.id;
  const [eventCount, setEventCount] = useState(0);
  const isTyping = eventCount > 0;

  useSocketEvent('typing', ({ conversationId }) => {
    if (conversationId === conversation.id) setEventCount((count) => count + 1);
  });
  useSocketEvent('message:new', ({ conversationId, senderId }) => {
    if (conversationId === conversation.id && senderId !== userId) setEventCount(0);
  });
  useEffect(() => {
    if (eventCount === 0) return;
    const timer = setTimeout(() => setEventCount(0), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [eventCount]);

  return (
    <Words aria-hidden={!isTyping} kind="detail" tone="soft" numberOfLines={1} style={styles.line}>
      {isTyping ? t('conversations.typing', { name: conversation.counterpartName }) : NON_BREAKING_SPACE}
    </Words>
  );
}

const styles = StyleSheet.create({ line: { paddingHorizontal: space.md, paddingBottom: space.xs } });
