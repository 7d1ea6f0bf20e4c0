import { z } from 'zod';
import { defineRoutes } from '../core/route';
import { id, idParams, pageOf, pageQuery } from '../core/wire';
import { card } from '../payments/card';
import { cartItem, MAX_CART_ITEMS, order, shippingAddress } from './order';
import { product, productCategory } from './product';

const commaSeparatedIds = z
  .string()
  .transform((text) => text.split(','))
  .pipe(z.array(id).max(MAX_CART_ITEMS));

export const storeRoutes = defineRoutes({
  listProducts: {
    method: 'GET',
    path: '/products',
    summary: 'Active products, optionally filtered by `category` or by comma-separated `ids`',
    access: 'public',
    query: pageQuery.extend({ category: productCategory.optional(), ids: commaSeparatedIds.optional() }),
    response: pageOf(product),
  },
  readProduct: {
    method: 'GET',
    path: '/products/:id',
    summary: 'One active product',
    access: 'public',
    params: idParams,
    response: product,
  },
  createOrder: {
    method: 'POST',
    path: '/orders',
    summary: 'Pay for a cart. 402: declined. 409: sold out or price changed. 202: outcome unknown',
    access: 'user',
    idempotent: true,
    body: z.object({ items: z.array(cartItem).min(1).max(MAX_CART_ITEMS), shippingAddress, card }),
    response: order,
  },
  listOrders: {
    method: 'GET',
    path: '/orders',
    summary: "The caller's orders, newest first",
    access: 'user',
    query: pageQuery,
    response: pageOf(order),
  },
  readOrder: {
    method: 'GET',
    path: '/orders/:id',
    summary: "One of the caller's orders",
    access: 'party',
    params: idParams,
    response: order,
  },
});
