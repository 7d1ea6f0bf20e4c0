import type { ProductInput } from '@eight-bells/contract/store/product';
import { sql } from 'kysely';
import type { Context } from '../core/context';
import { refuse } from '../core/refusal';
import { type PhotoOwner, requireOwnPhotos } from '../photos/photos';

export const PRODUCT_PHOTO_OWNER: PhotoOwner = { ownerId: null, purpose: 'product' };

interface ExistingProduct {
  id: string;
  /** The `stockCount` that the operator's form was loaded with. */
  previousStockCount: number;
}

/**
 * Creates a product, or updates `existing`, and returns its id. An update applies the difference between
 * `stockCount` and `previousStockCount`, so units sold while the form was open are not sold again.
 */
export async function saveProduct(
  ctx: Context,
  input: ProductInput,
  existing?: ExistingProduct,
): Promise<string> {
  await requireOwnPhotos(ctx, PRODUCT_PHOTO_OWNER, 'photos', input.photos);
  if (!existing) {
    const created = await ctx.db
      .insertInto('products')
      .values({ ...input, createdAt: ctx.clock.now() })
      .returning('id')
      .executeTakeFirstOrThrow();
    return created.id;
  }

  const stockDelta = input.stockCount - existing.previousStockCount;
  const updated = await ctx.db
    .updateTable('products')
    .set({ ...input, stockCount: sql`greatest(0, stock_count + ${stockDelta})` })
    .where('id', '=', existing.id)
    .returning('id')
    .executeTakeFirst();
  return updated?.id ?? refuse('not_found');
}
