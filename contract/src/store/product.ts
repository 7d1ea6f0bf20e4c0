import { z } from 'zod';
import { LIMITS } from '../core/limits';
import { cents } from '../core/wire';
import { centsBetween } from '../input/amount';
import { line, note } from '../input/text';
import { photoUrl } from '../photos/photo';

/** The most units of one product in an order. */
export const MAX_QUANTITY = 20;

export const productCategory = z.enum(['urn', 'flowers', 'keepsake']);
export type ProductCategory = z.infer<typeof productCategory>;

export const product = z.object({
  id: z.string(),
  category: productCategory,
  name: z.string(),
  description: z.string(),
  priceCents: cents,
  photos: z.array(z.string()),
  inStock: z.boolean(),
  /** The units that one order can take now: the stock, capped at `MAX_QUANTITY`. */
  maxQty: z.int(),
});
export type Product = z.infer<typeof product>;

/** The fields that the operator edits. The price limit keeps the largest order within a 32-bit integer. */
export const productInput = z.object({
  category: productCategory,
  name: line(LIMITS.nameLength).min(1),
  description: note.min(1),
  priceCents: centsBetween(100, 1_000_000),
  photos: z.array(photoUrl).min(1).max(LIMITS.photosPerBoat),
  stockCount: z.int().min(0).max(1_000_000),
  active: z.boolean().default(true),
});
export type ProductInput = z.infer<typeof productInput>;
