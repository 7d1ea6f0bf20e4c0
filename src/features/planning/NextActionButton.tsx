import type { TripRequest } from '@eight-bells/contract/planning/request';
import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n/t';
import { textGrowth } from '../../theme/tokens';
import { ActionButton } from '../../ui/ActionButton';
import { useOpenOffers } from './useOpenOffers';
import { useViewerRole } from './useViewerRole';

function CompareButton() {
  const navigation = useNavigation();
  const { offers } = useOpenOffers();
  if (offers.length < 2) return null;
  return (
    <ActionButton
      maxFontSizeMultiplier={textGrowth.fixed}
      compact
      kind="secondary"
      label={t('planning.compare.short')}
      aria-label={t('planning.compare.prompt', { count: offers.length })}
      onPress={() => navigation.navigate('CompareOffers')}
    />
  );
}

export function NextActionButton({ request }: { request: TripRequest }) {
  const navigation = useNavigation();
  const viewerRole = useViewerRole(request);
  const { id: requestId, bookingId, status } = request;
  if (bookingId) {
    return (
      <ActionButton
        maxFontSizeMultiplier={textGrowth.fixed}
        compact
        kind="secondary"
        label={t('planning.request.viewBooking')}
        onPress={() => navigation.navigate('BookingDetail', { bookingId })}
      />
    );
  }
  if (viewerRole === 'family') return status === 'offered' ? <CompareButton /> : null;
  if (status !== 'new' || !request.boat.listed) return null;
  return (
    <ActionButton
      maxFontSizeMultiplier={textGrowth.fixed}
      compact
      label={t('planning.offerForm.send')}
      onPress={() => navigation.navigate('OfferForm', { requestId })}
    />
  );
}
