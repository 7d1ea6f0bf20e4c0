import { formatDollars } from '@eight-bells/contract/core/money';
import { formatMoment } from '@eight-bells/contract/core/time';
import type { Offer, OfferStatus } from '@eight-bells/contract/planning/offer';
import { isOpenRequest, type TripRequest } from '@eight-bells/contract/planning/request';
import { planningRoutes } from '@eight-bells/contract/planning/routes';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n/t';
import { ActionButton } from '../../ui/ActionButton';
import { NoteSheet } from '../../ui/NoteSheet';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';
import { usePlanningWrite } from './usePlanningWrite';
import { useViewerRole } from './useViewerRole';

interface EndOfferButtonProps {
  offerId: string;
  action: 'decline' | 'withdraw';
  recipientName: string;
}

function EndOfferButton({ offerId, action, recipientName }: EndOfferButtonProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const endOffer = usePlanningWrite(planningRoutes[`${action}Offer`]);
  return (
    <>
      <ActionButton
        kind="secondary"
        label={t(`planning.offer.${action}.action`)}
        onPress={() => setIsSheetOpen(true)}
        style={styles.secondary}
      />
      <NoteSheet
        open={isSheetOpen}
        title={t(`planning.offer.${action}.title`)}
        body={t(`planning.offer.${action}.body`)}
        noteLabel={t('planning.noteTo', { name: recipientName })}
        confirmLabel={t(`planning.offer.${action}.confirm`)}
        danger
        onConfirm={(note) => endOffer.mutateAsync({ params: { id: offerId }, body: { note } })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

interface OfferActionsProps {
  offer: Offer;
  status: OfferStatus;
  request: TripRequest;
}

function CaptainActions({ offer, status, request }: OfferActionsProps) {
  const navigation = useNavigation();
  if (status !== 'open' || offer.held) return null;
  return (
    <Row wrap>
      <EndOfferButton offerId={offer.id} action="withdraw" recipientName={request.family.name} />
      <ActionButton
        kind="secondary"
        label={t('planning.offer.revise')}
        onPress={() => navigation.navigate('OfferForm', { requestId: request.id })}
        style={styles.primary}
      />
    </Row>
  );
}

function FamilyActions({ offer, status, request }: OfferActionsProps) {
  const navigation = useNavigation();
  const openCheckout = () => navigation.navigate('Checkout', { offerId: offer.id });
  const isLatestOffer = request.offers[0]?.id === offer.id;

  if (status === 'expired' && isLatestOffer && isOpenRequest(request)) {
    return (
      <Stack gap="sm">
        <ActionButton label={t('planning.offer.accept')} disabled onPress={openCheckout} />
        <Words kind="detail" tone="soft">
          {t('planning.offer.expiredHint', { time: formatMoment(offer.expiresAt, offer.expiresAtZone) })}
        </Words>
      </Stack>
    );
  }
  if (status !== 'open') return null;
  if (offer.held) return <ActionButton label={t('planning.offer.checkPayment')} onPress={openCheckout} />;
  return (
    <Stack gap="sm">
      <Row wrap>
        <EndOfferButton offerId={offer.id} action="decline" recipientName={offer.captain.name} />
        <ActionButton
          label={t('planning.offer.accept')}
          disabled={!offer.boat.listed}
          onPress={openCheckout}
          style={styles.primary}
        />
      </Row>
      <Words kind="detail" tone="soft" centered>
        {offer.boat.listed
          ? t('planning.offer.acceptHint', { amount: formatDollars(offer.amountCents) })
          : t('planning.request.boatUnlisted')}
      </Words>
    </Stack>
  );
}

export function OfferActions(props: OfferActionsProps) {
  const viewerRole = useViewerRole(props.offer);
  return viewerRole === 'captain' ? <CaptainActions {...props} /> : <FamilyActions {...props} />;
}

const styles = StyleSheet.create({ primary: { flexGrow: 3 }, secondary: { flexGrow: 1 } });
