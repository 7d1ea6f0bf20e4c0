import type { Page, PageQuery } from '@eight-bells/contract/core/wire';
import { MAX_QUANTITY, type Product, type ProductCategory } from '@eight-bells/contract/store/product';
import { sql } from 'kysely';
import type { Context } from '../core/context';
import { mapPage, pageByTime } from '../core/paging';
import { buildPlaceholder, precompileLookup } from '../core/precompileLookup';
import { refuse } from '../core/refusal';
import type { ProductRow } from './tables';

const serializeProduct = (row: ProductRow): Product => ({
  ...row,
  inStock: row.stockCount > 0,
  maxQty: Math.min(row.stockCount, MAX_QUANTITY),
});

// A literal, unlike a parameter, lets a prepared statement's generic plan use the partial indexes.
const selectActiveProducts = (ctx: Context) =>
  ctx.db.selectFrom('products').selectAll().where('active', '=', sql.lit(true));

export async function listProducts(
  ctx: Context,
  { category, ids, ...pageQuery }: PageQuery & { category?: ProductCategory; ids?: string[] },
): Promise<Page<Product>> {
  let products = selectActiveProducts(ctx);
  if (category) products = products.where('category', '=', category);
  if (ids) products = products.where((eb) => eb('id', '=', eb.fn.any(eb.val(ids))));
  const page = await pageByTime(products, { time: 'createdAt', id: 'id', direction: 'asc' }, pageQuery);
  return mapPage(page, serializeProduct);
}

const findActiveProduct = precompileLookup((ctx) =>
  selectActiveProducts(ctx).where('id', '=', buildPlaceholder(1)).compile(),
);

export async function readProduct(ctx: Context, productId: string): Promise<Product> {
  const row = await findActiveProduct(ctx, productId);
  return serializeProduct(row ?? refuse('not_found'));
}
