import type { OrderItem } from '@eight-bells/contract/store/order';
import { t } from '../../i18n/t';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { SectionTitle } from '../../ui/SectionTitle';
import { Stack } from '../../ui/Stack';
import { ItemRow } from './ItemRow';
import { TotalRow } from './TotalRow';

export function OrderSummary({ items }: { items: readonly OrderItem[] }) {
  return (
    <Stack>
      <SectionTitle title={t('store.order.items')} />
      <Card>
        {items.map((item) => (
          <ItemRow key={item.productId} item={item} detail={t('store.order.quantity', { qty: item.qty })} />
        ))}
        <Divider />
        <TotalRow items={items} />
      </Card>
    </Stack>
  );
}
