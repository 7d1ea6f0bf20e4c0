import { formatShippingAddress, type Order } from '@eight-bells/contract/store/order';
import { setStringAsync } from 'expo-clipboard';
import { t } from '../../i18n/t';
import { formatLocalDate } from '../../lib/formatLocalDate';
import { ActionButton } from '../../ui/ActionButton';
import { Card } from '../../ui/Card';
import { FactRow } from '../../ui/FactRow';
import { showNotice } from '../../ui/notice';

export function DeliveryCard({
  order: { createdAt, shippingAddress, carrier, trackingNumber },
}: {
  order: Order;
}) {
  async function copyTrackingNumber(): Promise<void> {
    await setStringAsync(trackingNumber);
    showNotice({ tone: 'success', text: t('store.order.trackingCopied') });
  }

  return (
    <Card>
      <FactRow icon="event" label={t('store.order.orderedOn')} value={formatLocalDate(createdAt)} />
      {shippingAddress && (
        <FactRow
          icon="home"
          label={t('store.checkout.address')}
          value={formatShippingAddress(shippingAddress)}
        />
      )}
      {trackingNumber ? (
        <>
          <FactRow
            icon="local-shipping"
            label={carrier ? t('store.order.carrierTracking', { carrier }) : t('store.order.tracking')}
            value={trackingNumber}
          />
          <ActionButton
            kind="secondary"
            icon="content-copy"
            label={t('store.order.copyTracking')}
            onPress={copyTrackingNumber}
          />
        </>
      ) : null}
    </Card>
  );
}
