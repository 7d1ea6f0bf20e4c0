import { formatList } from '@eight-bells/contract/core/list';
import { planningRoutes } from '@eight-bells/contract/planning/routes';
import { t } from '../../i18n/t';
import { showFailureNotice, showNotice } from '../../ui/notice';
import { StatusPanel } from '../../ui/StatusPanel';
import { useOpenRequests } from './useOpenRequests';
import { usePlanningWrite } from './usePlanningWrite';

/** `requestId` is the booked request. Renders nothing if the family has no other open request. */
export function CloseOtherRequestsPrompt({ requestId }: { requestId: string }) {
  const otherRequests = useOpenRequests().requests.filter(({ id }) => id !== requestId);
  const closeOthers = usePlanningWrite(planningRoutes.closeOtherRequests);
  const count = otherRequests.length;
  if (count === 0) return null;

  async function closeRequests() {
    try {
      const { closedCount } = await closeOthers.mutateAsync({ params: { id: requestId } });
      if (closedCount === 0) showNotice({ tone: 'info', text: t('planning.closeOthers.held') });
      else showNotice({ tone: 'success', text: t('planning.closeOthers.done', { count: closedCount }) });
    } catch (error) {
      showFailureNotice(error);
    }
  }

  return (
    <StatusPanel
      tone="info"
      icon="forum"
      title={t('planning.closeOthers.title', { count })}
      body={t('planning.closeOthers.body', { boats: formatList(otherRequests.map(({ boat }) => boat.name)) })}
      action={{
        label: t('planning.closeOthers.action', { count }),
        busy: closeOthers.isPending,
        onPress: closeRequests,
      }}
    />
  );
}
