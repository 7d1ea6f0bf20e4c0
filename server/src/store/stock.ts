import type { CartItem } from '@eight-bells/contract/store/order';
import { sql } from 'kysely';
import type { Context } from '../core/context';
import type { ProductRow } from './tables';

/** Locks the items' products in id order, which prevents deadlocks between carts, and returns them by id. */
export async function lockProducts(
  tx: Context,
  items: readonly CartItem[],
): Promise<Map<string, ProductRow>> {
  const productIds = items.map(({ productId }) => productId);
  const products = await tx.db
    .selectFrom('products')
    .selectAll()
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(productIds))))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return new Map(products.map((product) => [product.id, product]));
}

export const getAvailableCount = (product: ProductRow | undefined): number =>
  product?.active ? product.stockCount : 0;

/** Requires `lockProducts` first, and at most one item for each product. */
async function adjustStock(tx: Context, items: readonly CartItem[], sign: 1 | -1): Promise<void> {
  const productIds = items.map(({ productId }) => productId);
  const deltas = items.map(({ qty }) => sign * qty);
  await sql`
    update products set stock_count = stock_count + change.delta
    from unnest(${productIds}::uuid[], ${deltas}::integer[]) as change (id, delta)
    where products.id = change.id`.execute(tx.db);
}

export const reserveStock = (tx: Context, items: readonly CartItem[]) => adjustStock(tx, items, -1);

export const releaseStock = (tx: Context, items: readonly CartItem[]) => adjustStock(tx, items, 1);
