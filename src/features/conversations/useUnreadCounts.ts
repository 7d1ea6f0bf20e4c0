import { conversationRoutes } from '@eight-bells/contract/conversations/routes';
import { useRead } from '../../hooks/useRead';

export const useUnreadCounts = () =>
  useRead(conversationRoutes.getUnreadCounts, {}, { saved: 'recent' }).data;

export const useMessagesBadge = (): number => useUnreadCounts()?.family ?? 0;

export const useInboxBadge = (): number =>
  Object.values<number>(useUnreadCounts()?.captain ?? {}).reduce((sum, count) => sum + count, 0);
