import type { BoatDays } from '@eight-bells/contract/planning/boat';
import type { RequestFields, RequestSummary } from '@eight-bells/contract/planning/request';
import { planningRoutes } from '@eight-bells/contract/planning/routes';
import type { BoatDetail } from '@eight-bells/contract/search/listing';
import { searchRoutes } from '@eight-bells/contract/search/routes';
import { useState } from 'react';
import { BoatSummary } from '../../features/planning/BoatSummary';
import { RequestEditor } from '../../features/planning/RequestEditor';
import { buildRequestDefaults } from '../../features/planning/requestFormValues';
import { useOpenRequests } from '../../features/planning/useOpenRequests';
import { usePlanningWrite } from '../../features/planning/usePlanningWrite';
import { useRequest } from '../../features/planning/useRequest';
import { useRead } from '../../hooks/useRead';
import { t, wordProblem } from '../../i18n/t';
import type { RequestPrefill, ScreenProps } from '../../lib/screenParams';
import { useUser } from '../../store/session';
import { BlankState } from '../../ui/BlankState';
import { NotLoadedPage } from '../../ui/NotLoadedPage';
import { Page } from '../../ui/Page';
import { StatusPanel } from '../../ui/StatusPanel';

interface NewRequestFormProps extends Pick<ScreenProps<'RequestForm'>, 'navigation'> {
  boat: BoatDetail;
  days: BoatDays;
  prefill: RequestPrefill;
  openRequests: RequestSummary[];
  sourceRequest?: RequestSummary;
}

function NewRequestForm({
  navigation,
  boat,
  days,
  prefill,
  openRequests,
  sourceRequest,
}: NewRequestFormProps) {
  const createRequest = usePlanningWrite(planningRoutes.createRequest);
  // Captured on mount, so that a refetch does not change the notices above a form that is being edited.
  const [initial] = useState(() => ({
    ...buildRequestDefaults({ serviceTypes: boat.serviceTypes, days, prefill, sourceRequest }),
    sourceBoatName: sourceRequest?.boat.name,
    existingConversationId: openRequests.find(({ boatId }) => boatId === boat.id)?.conversationId,
  }));
  const { sourceBoatName, existingConversationId } = initial;

  async function sendRequest(fields: RequestFields, markSaved: () => void) {
    const { conversationId } = await createRequest.mutateAsync({ body: { ...fields, boatId: boat.id } });
    markSaved();
    navigation.replace('Conversation', { conversationId });
  }

  const openBoat = () => navigation.navigate('BoatDetail', { boatId: boat.id, prefill });
  return (
    <RequestEditor
      title={t('planning.form.title')}
      submitLabel={t('planning.form.send')}
      draftKey={`newRequest/${boat.id}`}
      boat={boat}
      defaultValues={initial.values}
      unavailableDate={initial.unavailableDate}
      onSubmit={sendRequest}
    >
      <BoatSummary
        boat={{ ...boat, photo: boat.photos[0] ?? null }}
        captainName={boat.captain.name}
        onPress={prefill.sourceRequestId ? openBoat : undefined}
      />
      {existingConversationId !== undefined && (
        <StatusPanel
          tone="info"
          body={t('planning.form.alreadyRequested')}
          action={{
            label: t('planning.form.openConversation'),
            onPress: () => navigation.replace('Conversation', { conversationId: existingConversationId }),
          }}
        />
      )}
      {existingConversationId === undefined && sourceBoatName !== undefined && (
        <StatusPanel
          tone="info"
          icon="content-copy"
          body={t('planning.form.copied', { boat: sourceBoatName })}
        />
      )}
    </RequestEditor>
  );
}

export function RequestFormScreen({ route, navigation }: ScreenProps<'RequestForm'>) {
  const { boatId, prefill = {} } = route.params;
  const { sourceRequestId = '' } = prefill;
  const userId = useUser()?.id;
  const boatQuery = useRead(searchRoutes.boat, { params: { id: boatId } });
  const daysQuery = useRead(planningRoutes.boatDays, { params: { id: boatId } });
  const sourceQuery = useRequest(sourceRequestId, { enabled: sourceRequestId !== '' });
  const { query: openQuery, requests: openRequests } = useOpenRequests();

  // Earlier requests only supply defaults, so the form also opens if they failed to load.
  const areDefaultsLoading = [openQuery, sourceQuery].some((query) => query.isLoading && !query.isFetched);
  if (!boatQuery.data || !daysQuery.data || areDefaultsLoading) {
    return <NotLoadedPage title={t('planning.form.title')} query={boatQuery.data ? daysQuery : boatQuery} />;
  }
  if (boatQuery.data.captainId === userId) {
    return (
      <Page title={t('planning.form.title')}>
        <BlankState icon="sailing" title={boatQuery.data.name} body={wordProblem('own_boat')} />
      </Page>
    );
  }
  return (
    <NewRequestForm
      navigation={navigation}
      boat={boatQuery.data}
      days={daysQuery.data}
      prefill={prefill}
      openRequests={openRequests}
      sourceRequest={sourceQuery.data ?? openRequests[0]}
    />
  );
}
