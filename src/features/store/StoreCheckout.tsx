import { cardForm } from '@eight-bells/contract/payments/card';
import { calculateTotalCents, shippingAddress } from '@eight-bells/contract/store/order';
import { storeRoutes } from '@eight-bells/contract/store/routes';
import { useState } from 'react';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { t } from '../../i18n/t';
import { CallFailure, refusalCode } from '../../services/callFailure';
import { markCartSubmitted, useCartItems } from '../../store/cart';
import { useUser } from '../../store/session';
import { NotLoadedPage } from '../../ui/NotLoadedPage';
import { Page } from '../../ui/Page';
import { SectionTitle } from '../../ui/SectionTitle';
import { Stack } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { useLeaveGuard } from '../../ui/useLeaveGuard';
import { AddressFields, EMPTY_ADDRESS } from '../payments/AddressFields';
import { CardFields, EMPTY_CARD } from '../payments/CardFields';
import { PayButton } from '../payments/PayButton';
import { PaymentStatus } from '../payments/PaymentStatus';
import { usePayment } from '../payments/usePayment';
import { CartChangesPanel } from './CartChangesPanel';
import { EmptyCart } from './EmptyCart';
import { OrderSummary } from './OrderSummary';
import { useCartChanges } from './useCartChanges';

const checkoutSchema = z.object({ shippingAddress, card: cardForm });

const isDefiniteFailure = (error: unknown) => error instanceof CallFailure && error.isDefinite;

export function StoreCheckout({ onPaid }: { onPaid: (orderId: string) => void }) {
  const items = useCartItems();
  const { changes, acceptChanges, refetchProducts } = useCartChanges(items);
  const payment = usePayment(storeRoutes.createOrder, { onPaid });
  // The error that updating the cart resolved. It is no longer shown.
  const [resolvedError, setResolvedError] = useState<Error>();
  const { control, submit, formState } = useSchemaForm(checkoutSchema, {
    shippingAddress: { name: useUser()?.name ?? '', ...EMPTY_ADDRESS },
    card: EMPTY_CARD,
  });

  const canPay = payment.acceptsCards && !payment.isChecking && items.length > 0;
  useLeaveGuard(formState.isDirty && canPay && !payment.isSubmitting);
  // While the outcome is unknown, the missing stock may be this order's own reservation.
  const mayBeCharged = payment.isSubmitting || (payment.error !== null && !isDefiniteFailure(payment.error));

  const submitOrder = submit(async (fields) => {
    const restorePreviousSubmission = markCartSubmitted();
    const orderItems = items.map(({ productId, qty, priceCents }) => ({ productId, qty, priceCents }));
    try {
      await payment.submitPayment({ body: { ...fields, items: orderItems } });
    } catch (error) {
      if (refusalCode(error) === 'idempotency_key_reused') restorePreviousSubmission();
      else if (isDefiniteFailure(error)) void refetchProducts();
      throw error;
    }
  });

  const title = t('payments.checkout.title');
  if (!payment.progress.data) {
    return <NotLoadedPage title={title} query={payment.progress} />;
  }
  if (!canPay) {
    return (
      <Page title={title}>
        <PaymentStatus payment={payment} />
        {items.length > 0 && <OrderSummary items={items} />}
        {items.length === 0 && !payment.isSubmitting && <EmptyCart />}
      </Page>
    );
  }
  if (changes.length > 0 && !mayBeCharged) {
    const updateCart = () => {
      setResolvedError(payment.error ?? undefined);
      acceptChanges();
    };
    return (
      <Page title={title}>
        <CartChangesPanel title={t('payments.status.notCharged')} changes={changes} onAccept={updateCart} />
        <OrderSummary items={items} />
      </Page>
    );
  }
  return (
    // The key remounts the page, so that a status which replaces this form starts scrolled to the top.
    <Page
      key="form"
      title={title}
      footer={<PayButton payment={payment} amountCents={calculateTotalCents(items)} onPress={submitOrder} />}
    >
      <OrderSummary items={items} />
      <Stack gap="lg">
        <SectionTitle title={t('store.checkout.address')} />
        <TextField
          control={control}
          name="shippingAddress.name"
          label={t('store.checkout.recipient')}
          preset="name"
        />
        <AddressFields control={control} name="shippingAddress" />
      </Stack>
      <Stack gap="lg">
        <SectionTitle title={t('payments.card.title')} detail={t('payments.card.notStored')} />
        {payment.error !== resolvedError && <PaymentStatus payment={payment} />}
        <CardFields control={control} />
      </Stack>
    </Page>
  );
}
