import type { ErrorTable } from '../core/errors';

// In the product errors, `limit` carries the product's name.
export const storeErrors = {
  product_sold_out: [409, '%{limit} is sold out.'],
  product_stock_low: [409, '%{limit} has fewer units in stock than were ordered.'],
  product_price_changed: [409, 'The price of %{limit} has changed.'],
  order_status_conflict: [409, 'This cannot be done to an order that is %{limit}.'],
} as const satisfies ErrorTable;
