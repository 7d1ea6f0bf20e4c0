import { isOpenRequest, type RequestStatus, type TripRequest } from '@eight-bells/contract/planning/request';
import { planningRoutes } from '@eight-bells/contract/planning/routes';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { t } from '../../i18n/t';
import type { Tone } from '../../theme/palettes';
import { ListRow } from '../../ui/ListRow';
import { NoteSheet } from '../../ui/NoteSheet';
import { RowGroup } from '../../ui/RowGroup';
import { Sheet } from '../../ui/Sheet';
import { StatusPanel } from '../../ui/StatusPanel';
import { Tag } from '../../ui/Tag';
import { formatRequestStatus } from './formatRequest';
import { RequestFacts } from './RequestFacts';
import { usePlanningWrite } from './usePlanningWrite';
import { useViewerRole } from './useViewerRole';

const STATUS_TONES: Record<RequestStatus, Tone> = {
  new: 'info',
  offered: 'info',
  booked: 'success',
  declined: 'neutral',
  closed: 'neutral',
};

interface RequestSheetProps {
  request: TripRequest;
  onClose: () => void;
}

function EndRequestSheet({ request, onClose }: RequestSheetProps) {
  const isFamily = useViewerRole(request) === 'family';
  const action = isFamily ? 'withdraw' : 'decline';
  const endRequest = usePlanningWrite(planningRoutes[`${action}Request`]);
  return (
    <NoteSheet
      title={t(`planning.request.${action}.title`)}
      body={t(`planning.request.${action}.body`)}
      noteLabel={t('planning.noteTo', isFamily ? request.captain : request.family)}
      confirmLabel={t(`planning.request.${action}.action`)}
      danger
      onConfirm={(note) => endRequest.mutateAsync({ params: { id: request.id }, body: { note } })}
      onClose={onClose}
    />
  );
}

/** A request's details, with the actions that the viewer can take on it. */
export function RequestSheet({ request, onClose }: RequestSheetProps) {
  const navigation = useNavigation();
  const viewerRole = useViewerRole(request);
  const [isEnding, setIsEnding] = useState(false);
  if (isEnding) return <EndRequestSheet request={request} onClose={onClose} />;

  const isFamily = viewerRole === 'family';
  const isOpen = isOpenRequest(request);
  const isEditable = isOpen && request.boat.listed;
  const canAskAnother = isFamily && request.status !== 'booked';
  const openScreen = (screen: 'ChangeRequest' | 'OtherBoats' | 'OfferForm') => {
    onClose();
    navigation.navigate(screen, { requestId: request.id });
  };
  const title = isFamily
    ? t('planning.request.familyTitle')
    : t('planning.request.captainTitle', request.family);
  return (
    <Sheet title={title} onClose={onClose}>
      <Tag label={formatRequestStatus(request, viewerRole)} tone={STATUS_TONES[request.status]} />
      <RequestFacts request={request} />
      {isOpen && !request.boat.listed && (
        <StatusPanel tone="caution" body={t('planning.request.boatUnlisted')} />
      )}
      {(isOpen || canAskAnother) && (
        <RowGroup>
          {isEditable && isFamily && (
            <ListRow
              icon="edit"
              label={t('planning.request.change')}
              onPress={() => openScreen('ChangeRequest')}
            />
          )}
          {isEditable && !isFamily && (
            <ListRow
              icon="edit"
              label={t(request.status === 'offered' ? 'planning.offer.revise' : 'planning.offerForm.send')}
              onPress={() => openScreen('OfferForm')}
            />
          )}
          {canAskAnother && (
            <ListRow
              icon="sailing"
              label={t('planning.request.askAnother')}
              onPress={() => openScreen('OtherBoats')}
            />
          )}
          {isOpen && (
            <ListRow
              danger
              icon="highlight-off"
              label={t(isFamily ? 'planning.request.withdraw.action' : 'planning.request.decline.action')}
              onPress={() => setIsEnding(true)}
            />
          )}
        </RowGroup>
      )}
    </Sheet>
  );
}
