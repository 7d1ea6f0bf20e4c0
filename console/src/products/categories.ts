import type { ProductCategory } from '@eight-bells/contract/store/product';

export const CATEGORY_LABELS: Record<ProductCategory, string> = {
  urn: 'Urns',
  flowers: 'Flowers',
  keepsake: 'Keepsakes',
};
