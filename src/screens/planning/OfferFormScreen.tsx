import type { TripRequest } from '@eight-bells/contract/planning/request';
import { planningRoutes } from '@eight-bells/contract/planning/routes';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { SubmitButton } from '../../features/accounts/SubmitButton';
import { formatTrip } from '../../features/planning/formatRequest';
import { buildOfferDefaults, offerFormSchema } from '../../features/planning/offerFormValues';
import { OfferPriceFields } from '../../features/planning/OfferPriceFields';
import { OfferScheduleFields } from '../../features/planning/OfferScheduleFields';
import { OpenRequestGate } from '../../features/planning/OpenRequestGate';
import { RequestFacts } from '../../features/planning/RequestFacts';
import { usePlanningWrite } from '../../features/planning/usePlanningWrite';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../lib/screenParams';
import { Card } from '../../ui/Card';
import { Page } from '../../ui/Page';
import { Stack } from '../../ui/Stack';
import { StatusPanel } from '../../ui/StatusPanel';
import { useLeaveGuard } from '../../ui/useLeaveGuard';

function OfferForm({ request }: { request: TripRequest }) {
  const navigation = useNavigation();
  const sendOffer = usePlanningWrite(planningRoutes.sendOffer);
  const form = useSchemaForm(offerFormSchema, buildOfferDefaults(request));
  const [reviewedRevision, setReviewedRevision] = useState(request.revision);
  const clearDraft = useFormDraft(`offer/${request.id}/${reviewedRevision}`, form);
  // Reading `dirtyFields` subscribes to it, which `keepDirtyValues` requires.
  const allowLeaving = useLeaveGuard(Object.keys(form.formState.dirtyFields).length > 0, clearDraft);
  const [isRevision] = useState(request.status === 'offered');

  const submitOffer = form.submit(async (terms) => {
    await sendOffer.mutateAsync({
      body: { ...terms, requestId: request.id, requestRevision: reviewedRevision },
    });
    clearDraft();
    allowLeaving();
    navigation.goBack();
  });

  function applyRequestChange() {
    form.reset(buildOfferDefaults(request), { keepDirtyValues: true });
    clearDraft();
    setReviewedRevision(request.revision);
  }

  const submitLabel = t(isRevision ? 'planning.offerForm.sendRevised' : 'planning.offerForm.send');
  const footer =
    request.revision === reviewedRevision ? (
      <SubmitButton control={form.control} label={submitLabel} onPress={submitOffer} />
    ) : (
      <StatusPanel
        role="alert"
        tone="caution"
        body={t('planning.offerForm.requestChanged', { summary: formatTrip(request) })}
        action={{ label: t('planning.offerForm.applyChange'), onPress: applyRequestChange }}
      />
    );
  return (
    <Page
      title={t(isRevision ? 'planning.offer.revise' : 'planning.offerForm.title')}
      subtitle={t('planning.offerForm.subtitle', request.family)}
      footer={footer}
    >
      <Stack>
        <Card>
          <RequestFacts request={request} />
        </Card>
        {isRevision && <StatusPanel tone="info" body={t('planning.offerForm.replaces')} />}
      </Stack>
      <OfferPriceFields request={request} form={form} />
      <OfferScheduleFields boat={request.boat} control={form.control} />
    </Page>
  );
}

export function OfferFormScreen({ route }: ScreenProps<'OfferForm'>) {
  return (
    <OpenRequestGate
      requestId={route.params.requestId}
      viewerRole="captain"
      title={t('planning.offerForm.title')}
    >
      {(request) => <OfferForm request={request} />}
    </OpenRequestGate>
  );
}
