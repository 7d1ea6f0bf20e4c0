import type { Page, PageQuery } from '@eight-bells/contract/core/wire';
import type { Order, OrderStatus } from '@eight-bells/contract/store/order';
import type { InferResult, NotNull } from 'kysely';
import type { Context } from '../core/context';
import { mapPage, pageByTime } from '../core/paging';
import { refuse } from '../core/refusal';

/** The inner join excludes pending and released orders, which have no `paymentId`. */
const selectOrders = (ctx: Context, userId: string) =>
  ctx.db
    .selectFrom('orders')
    .innerJoin('payments', 'payments.id', 'orders.paymentId')
    .selectAll('orders')
    .select(['payments.refundCents', 'payments.refundOwedCents'])
    .where('orders.userId', '=', userId)
    .$narrowType<{ paymentId: NotNull; status: OrderStatus }>();

const serializeOrder = (row: InferResult<ReturnType<typeof selectOrders>>[number]): Order => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
  shippedAt: row.shippedAt?.toISOString() ?? null,
  deliveredAt: row.deliveredAt?.toISOString() ?? null,
});

export async function listOrders(ctx: Context, userId: string, query: PageQuery): Promise<Page<Order>> {
  const sortOrder = { time: 'orders.createdAt', id: 'orders.id', direction: 'desc' } as const;
  return mapPage(await pageByTime(selectOrders(ctx, userId), sortOrder, query), serializeOrder);
}

export async function readOrder(
  ctx: Context,
  userId: string,
  filter: { orderId: string } | { paymentId: string },
): Promise<Order> {
  const row = await selectOrders(ctx, userId)
    .where((eb) =>
      'orderId' in filter
        ? eb('orders.id', '=', filter.orderId)
        : eb('orders.paymentId', '=', filter.paymentId),
    )
    .executeTakeFirst();
  return serializeOrder(row ?? refuse('not_found'));
}
