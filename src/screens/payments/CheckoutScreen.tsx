import { planningRoutes } from '@eight-bells/contract/planning/routes';
import { OfferCheckout } from '../../features/payments/OfferCheckout';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../lib/screenParams';
import { refreshPaths } from '../../services/reads';
import { NotLoadedPage } from '../../ui/NotLoadedPage';

export function CheckoutScreen({ navigation, route }: ScreenProps<'Checkout'>) {
  const query = useRead(planningRoutes.readOffer, { params: { id: route.params.offerId } });
  const offer = query.data;
  if (!offer) {
    return <NotLoadedPage title={t('payments.checkout.title')} query={query} />;
  }
  return (
    <OfferCheckout
      key={offer.id}
      offer={offer}
      onPaid={(bookingId) => {
        void refreshPaths(['/bookings', '/requests', '/offers']);
        navigation.replace('BookingDetail', { bookingId });
      }}
      onOpenConversation={() => navigation.popTo('Conversation', { conversationId: offer.conversationId })}
    />
  );
}
