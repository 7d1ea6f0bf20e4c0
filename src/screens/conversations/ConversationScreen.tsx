import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { ConversationView } from '../../features/conversations/ConversationView';
import { buildConversationQuery } from '../../features/conversations/queries';
import type { ScreenProps } from '../../lib/screenParams';
import { switchMode } from '../../store/mode';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>) {
  const { conversationId } = route.params;
  const role = useQuery(buildConversationQuery(conversationId)).data?.role;

  // An alert's link can open a conversation of the other mode. Back must then lead to that mode's tabs.
  useEffect(() => {
    if (role) switchMode(role);
  }, [role]);

  return <ConversationView conversationId={conversationId} />;
}
