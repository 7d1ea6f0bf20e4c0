import { storeRoutes } from '@eight-bells/contract/store/routes';
import { type Area, serve } from '../core/area';
import { collectPayment } from '../payments/collectPayment';
import { openOrderPayment } from './openOrderPayment';
import { listOrders, readOrder } from './readOrders';
import { listProducts, readProduct } from './readProducts';

export const storeArea: Area = {
  routes: [
    serve(storeRoutes.listProducts, (ctx, { query }) => listProducts(ctx, query)),
    serve(storeRoutes.readProduct, (ctx, { params }) => readProduct(ctx, params.id)),
    serve(storeRoutes.createOrder, async (ctx, call) => {
      const { userId } = call.viewer;
      const payment = await collectPayment(ctx, call, (tx) => openOrderPayment(tx, userId, call.body));
      return readOrder(ctx, userId, { paymentId: payment.id });
    }),
    serve(storeRoutes.listOrders, (ctx, { viewer, query }) => listOrders(ctx, viewer.userId, query)),
    serve(storeRoutes.readOrder, (ctx, { viewer, params }) =>
      readOrder(ctx, viewer.userId, { orderId: params.id }),
    ),
  ],
};
