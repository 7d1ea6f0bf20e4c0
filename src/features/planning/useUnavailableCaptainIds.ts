import { conversationRoutes } from '@eight-bells/contract/conversations/routes';
import { LIMITS } from '@eight-bells/contract/core/limits';
import { useRead } from '../../hooks/useRead';
import { useUser } from '../../store/session';

/** The captains who declined one of the family's requests for `date`, or with whom there is a block. */
export function useUnavailableCaptainIds(date: string): string[] {
  const userId = useUser()?.id;
  const { data } = useRead(conversationRoutes.listConversations, { query: { limit: LIMITS.pageSize } });
  return (data?.items ?? [])
    .filter(
      ({ request, restriction }) =>
        restriction !== null || (request.status === 'declined' && request.date === date),
    )
    .flatMap(({ participantIds }) => participantIds.filter((id) => id !== userId));
}
