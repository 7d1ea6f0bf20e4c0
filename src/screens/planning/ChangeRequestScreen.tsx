import { formatDollars } from '@eight-bells/contract/core/money';
import { type RequestFields, requestFields, type TripRequest } from '@eight-bells/contract/planning/request';
import { planningRoutes } from '@eight-bells/contract/planning/routes';
import { useNavigation } from '@react-navigation/native';
import { BoatSummary } from '../../features/planning/BoatSummary';
import { OpenRequestGate } from '../../features/planning/OpenRequestGate';
import { RequestEditor } from '../../features/planning/RequestEditor';
import { usePlanningWrite } from '../../features/planning/usePlanningWrite';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../lib/screenParams';
import { confirm } from '../../ui/confirm';

/** Asks for confirmation only if saving `fields` would withdraw an open offer. */
async function confirmChange(request: TripRequest, fields: RequestFields): Promise<boolean> {
  const openOffer = request.offers.find(({ status }) => status === 'open');
  const isSameTrip =
    fields.date === request.date &&
    fields.groupSize === request.groupSize &&
    fields.serviceType === request.serviceType;
  if (!openOffer || isSameTrip) return true;
  return confirm({
    title: t('planning.form.withdrawsOffer.title'),
    body: t('planning.form.withdrawsOffer.body', {
      amount: formatDollars(openOffer.amountCents),
      captain: request.captain.name,
    }),
    confirmLabel: t('planning.form.withdrawsOffer.confirm'),
    cancelLabel: t('planning.form.withdrawsOffer.cancel'),
  });
}

function ChangeRequestForm({ request }: { request: TripRequest }) {
  const navigation = useNavigation();
  const changeRequest = usePlanningWrite(planningRoutes.changeRequest);

  async function saveChanges(fields: RequestFields, markSaved: () => void) {
    if (!(await confirmChange(request, fields))) return;
    await changeRequest.mutateAsync({ params: { id: request.id }, body: fields });
    markSaved();
    navigation.goBack();
  }

  return (
    <RequestEditor
      title={t('planning.form.changeTitle')}
      submitLabel={t('planning.form.save')}
      draftKey={`request/${request.id}/${request.revision}`}
      boat={request.boat}
      defaultValues={{ ...requestFields.parse(request), groupSize: String(request.groupSize) }}
      onSubmit={saveChanges}
    >
      <BoatSummary boat={request.boat} captainName={request.captain.name} />
    </RequestEditor>
  );
}

export function ChangeRequestScreen({ route }: ScreenProps<'ChangeRequest'>) {
  return (
    <OpenRequestGate
      requestId={route.params.requestId}
      viewerRole="family"
      title={t('planning.form.changeTitle')}
    >
      {(request) => <ChangeRequestForm request={request} />}
    </OpenRequestGate>
  );
}
