import { MAX_CART_ITEMS, type OrderItem } from '@eight-bells/contract/store/order';
import type { Product } from '@eight-bells/contract/store/product';
import { storeRoutes } from '@eight-bells/contract/store/routes';
import { useRead } from '../../hooks/useRead';
import { replaceCartItem } from '../../store/cart';

export interface CartChange {
  previous: OrderItem;
  /** The item as it can be bought now. Its `qty` is 0 if the product is sold out or inactive. */
  current: OrderItem;
}

function findCartChanges(items: readonly OrderItem[], products: readonly Product[]): CartChange[] {
  return items.flatMap((previous) => {
    const product = products.find(({ id }) => id === previous.productId);
    const qty = Math.min(previous.qty, product?.maxQty ?? 0);
    const priceCents = product?.priceCents ?? previous.priceCents;
    const isChanged = qty !== previous.qty || priceCents !== previous.priceCents;
    return isChanged ? [{ previous, current: { ...previous, qty, priceCents } }] : [];
  });
}

/** Compares `items` with the server's prices and stock. The cart changes only through `acceptChanges`. */
export function useCartChanges(items: readonly OrderItem[]) {
  const ids = items.map(({ productId }) => productId).join(',');
  const query = useRead(
    storeRoutes.listProducts,
    { query: { ids, limit: MAX_CART_ITEMS } },
    { enabled: items.length > 0 },
  );
  // A response cached before this mount may be older than the cart.
  const products = query.isFetchedAfterMount && query.isSuccess ? query.data.items : undefined;
  const changes = products ? findCartChanges(items, products) : [];

  function acceptChanges(): void {
    for (const { current } of changes) replaceCartItem(current);
  }

  return { products, changes, acceptChanges, refetchProducts: query.refetch };
}
