import type { ErrorCode } from '@eight-bells/contract/errors';
import { cardForm } from '@eight-bells/contract/payments/card';
import { paymentRoutes } from '@eight-bells/contract/payments/routes';
import { getOfferErrorCode, type Offer, type OfferStatus } from '@eight-bells/contract/planning/offer';
import { z } from 'zod';
import { useLayout } from '../../hooks/useLayout';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { t, wordProblem } from '../../i18n/t';
import { ActionButton } from '../../ui/ActionButton';
import { NotLoadedPage } from '../../ui/NotLoadedPage';
import { Page } from '../../ui/Page';
import { SectionTitle } from '../../ui/SectionTitle';
import { Stack } from '../../ui/Stack';
import { StatusPanel } from '../../ui/StatusPanel';
import { TwoColumns } from '../../ui/TwoColumns';
import { useLeaveGuard } from '../../ui/useLeaveGuard';
import { RefundDeadlineList } from '../planning/RefundDeadlineList';
import { useOfferStatus } from '../planning/useOfferStatus';
import { CardFields, EMPTY_CARD } from './CardFields';
import { OfferSummary } from './OfferSummary';
import { PayButton } from './PayButton';
import { PaymentStatus } from './PaymentStatus';
import { UpcomingBookingWarning } from './UpcomingBookingWarning';
import { usePayment } from './usePayment';

const checkoutForm = z.object({ card: cardForm });

function getUnpayableReason(offer: Offer, status: OfferStatus): ErrorCode | undefined {
  // An accepted offer needs no message: its payment progress opens the booking.
  if (status === 'accepted') return undefined;
  if (status !== 'open') return getOfferErrorCode(status, offer.reason);
  return offer.boat.listed ? undefined : 'boat_unavailable';
}

interface OfferCheckoutProps {
  offer: Offer;
  onPaid: (bookingId: string) => void;
  onOpenConversation: () => void;
}

export function OfferCheckout({ offer, onPaid, onOpenConversation }: OfferCheckoutProps) {
  const { twoPanes } = useLayout();
  const offerStatus = useOfferStatus(offer);
  const { control, submit, formState } = useSchemaForm(checkoutForm, { card: EMPTY_CARD });
  const payment = usePayment(paymentRoutes.acceptOffer, { offerId: offer.id, onPaid });

  const isInProgress = payment.isSubmitting || payment.isChecking;
  const unpayableReason = isInProgress ? undefined : getUnpayableReason(offer, offerStatus);
  const canPay = payment.acceptsCards && !payment.isChecking && !unpayableReason;
  useLeaveGuard(formState.isDirty && canPay && !isInProgress);

  const title = t('payments.checkout.title');
  if (!payment.progress.data) {
    return <NotLoadedPage title={title} query={payment.progress} />;
  }
  if (!canPay) {
    return (
      <Page
        title={title}
        footer={
          <ActionButton
            kind="secondary"
            label={t('payments.checkout.openConversation')}
            onPress={onOpenConversation}
          />
        }
      >
        {unpayableReason && payment.attempt?.status !== 'returned' ? (
          <StatusPanel
            role="alert"
            tone="caution"
            title={t('payments.status.notCharged')}
            body={wordProblem(unpayableReason)}
          />
        ) : (
          <PaymentStatus payment={payment} />
        )}
        <OfferSummary offer={offer} />
      </Page>
    );
  }

  const submitCard = submit((body) => payment.submitPayment({ params: { id: offer.id }, body }));
  const offerDetails = (
    <>
      <OfferSummary offer={offer} />
      <Stack>
        <SectionTitle title={t('payments.checkout.cancellation')} />
        <RefundDeadlineList deadlines={offer.refundDeadlines} />
      </Stack>
    </>
  );
  const cardSection = (
    <Stack gap="lg">
      <SectionTitle title={t('payments.card.title')} detail={t('payments.card.notStored')} />
      <PaymentStatus payment={payment} />
      <CardFields control={control} />
    </Stack>
  );
  const payButton = <PayButton payment={payment} amountCents={offer.amountCents} onPress={submitCard} />;
  return (
    // The key remounts the page, so that a status which replaces this form starts scrolled to the top.
    <Page
      key="form"
      title={title}
      width={twoPanes ? 'wide' : 'column'}
      footer={<TwoColumns isSideBySide={twoPanes} right={payButton} />}
    >
      <UpcomingBookingWarning offerId={offer.id} />
      <TwoColumns isSideBySide={twoPanes} left={offerDetails} right={cardSection} />
    </Page>
  );
}
