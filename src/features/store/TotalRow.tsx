import { formatDollars } from '@eight-bells/contract/core/money';
import { calculateTotalCents, type OrderItem } from '@eight-bells/contract/store/order';
import { t } from '../../i18n/t';
import { FactRow } from '../../ui/FactRow';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';

export function TotalRow({ items }: { items: readonly OrderItem[] }) {
  return (
    <Stack gap="none">
      <FactRow strong label={t('store.total')} value={formatDollars(calculateTotalCents(items))} />
      <Words kind="detail" tone="soft">
        {t('store.product.priceIncludes')}
      </Words>
    </Stack>
  );
}
