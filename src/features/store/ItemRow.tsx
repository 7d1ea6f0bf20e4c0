import { formatDollars } from '@eight-bells/contract/core/money';
import type { OrderItem } from '@eight-bells/contract/store/order';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';
import { Thumbnail } from '../photos/Thumbnail';

export function ItemRow({ item, detail }: { item: OrderItem; detail: string }) {
  return (
    <Row accessible gap="md">
      <Thumbnail photoUrl={item.photoUrl} />
      <Stack gap="hair" grow>
        <Words kind="strong">{item.name}</Words>
        <Row wrap spread align="baseline">
          <Words kind="detail" tone="soft">
            {detail}
          </Words>
          <Words>{formatDollars(item.priceCents * item.qty)}</Words>
        </Row>
      </Stack>
    </Row>
  );
}
