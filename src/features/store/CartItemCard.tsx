import { formatDollars } from '@eight-bells/contract/core/money';
import type { OrderItem } from '@eight-bells/contract/store/order';
import { MAX_QUANTITY } from '@eight-bells/contract/store/product';
import { t } from '../../i18n/t';
import { replaceCartItem } from '../../store/cart';
import { ActionButton } from '../../ui/ActionButton';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Stepper } from '../../ui/Stepper';
import { ItemRow } from './ItemRow';

export function CartItemCard({ item, maxQty = MAX_QUANTITY }: { item: OrderItem; maxQty?: number }) {
  const setQuantity = (qty: number) => replaceCartItem({ ...item, qty });
  return (
    <Card>
      <ItemRow item={item} detail={t('store.cart.each', { price: formatDollars(item.priceCents) })} />
      <Row wrap spread>
        <Stepper label={item.name} value={item.qty} min={1} max={maxQty} onChange={setQuantity} />
        <ActionButton
          compact
          kind="quiet"
          label={t('store.cart.remove')}
          aria-label={t('ui.remove', { label: item.name })}
          onPress={() => setQuantity(0)}
        />
      </Row>
    </Card>
  );
}
