import type { OrdersQuery } from '@eight-bells/contract/console/input';
import type { OrderDetail } from '@eight-bells/contract/console/records';
import { consoleRoutes as routes } from '@eight-bells/contract/console/routes';
import { formatDollars } from '@eight-bells/contract/core/money';
import type { OrderStatus } from '@eight-bells/contract/store/order';
import { sql } from 'kysely';
import { selectUserName } from '../accounts/users';
import { serve } from '../core/area';
import type { Context } from '../core/context';
import { mapPage, pageByTime } from '../core/paging';
import { refuse } from '../core/refusal';
import { lockOrder } from '../store/orderRow';
import { markOrderDelivered, shipOrder } from '../store/orderStatus';
import { readOrder } from '../store/readOrders';
import { readContact } from './contacts';
import { QUEUE_CONDITIONS } from './queues';
import { applyOrderRefund } from './refunds';
import { getSortDirection, matchUser } from './search';
import { serveAction } from './serveAction';

/** Matches "1001", "#1001" and "Order 1001". */
const ORDER_NUMBER = /^(?:order )?#? ?(\d{1,9})$/i;

async function listOrders(ctx: Context, { q, view, ...pageQuery }: OrdersQuery) {
  let orders = ctx.db
    .selectFrom('orders')
    .select(['id', 'number', 'totalCents', 'status', 'createdAt'])
    .select(selectUserName('orders.userId').as('buyerName'))
    .where('paymentId', 'is not', null)
    .$narrowType<{ status: OrderStatus }>();
  if (view === 'waiting') orders = orders.where(QUEUE_CONDITIONS.orders);
  if (view === 'shipped') orders = orders.where('status', '=', sql.lit('shipped'));
  const orderNumber = ORDER_NUMBER.exec(q)?.[1];
  if (orderNumber) orders = orders.where('number', '=', Number(orderNumber));
  else if (q) orders = orders.where(await matchUser(ctx, ['orders.userId'], q));

  const direction = getSortDirection(view);
  const page = await pageByTime(orders, { time: 'createdAt', id: 'id', direction }, pageQuery);
  return mapPage(page, (row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export async function readOrderDetail(ctx: Context, orderId: string): Promise<OrderDetail> {
  const row = await ctx.db.selectFrom('orders').select('userId').where('id', '=', orderId).executeTakeFirst();
  const { userId } = row ?? refuse('not_found');
  return { ...(await readOrder(ctx, userId, { orderId })), buyer: await readContact(ctx, userId) };
}

export const orderHandlers = [
  serve(routes.listOrders, (ctx, { query }) => listOrders(ctx, query)),
  serve(routes.readOrder, (ctx, { params }) => readOrderDetail(ctx, params.id)),

  serveAction(routes.shipOrder, async (tx, { params, body }) => {
    const { userId, number } = await lockOrder(tx, params.id);
    await shipOrder(tx, params.id, body);
    return { action: 'shipOrder', userId, detail: `Order ${number}, tracking number ${body.trackingNumber}` };
  }),
  serveAction(routes.deliverOrder, async (tx, { params }) => {
    const { userId, number } = await lockOrder(tx, params.id);
    await markOrderDelivered(tx, params.id);
    return { action: 'deliverOrder', userId, detail: `Order ${number}` };
  }),
  serveAction(routes.refundOrder, async (tx, { params, body }) => {
    const { userId, number } = await applyOrderRefund(tx, params.id, body);
    return { action: 'refundOrder', userId, detail: `Order ${number}, ${formatDollars(body.amountCents)}` };
  }),
];
