import type { OrderItem } from '@eight-bells/contract/store/order';
import type { Product } from '@eight-bells/contract/store/product';
import { savedStore } from './savedStore';

interface CartState {
  /** Each item keeps the name and price that the user last accepted, so the cart renders offline. */
  items: OrderItem[];
  /** The quantities of the latest checkout by product id. Its success may be learned after further edits. */
  submittedQuantities: Record<string, number>;
}

const useCart = savedStore<CartState>({ name: 'cart', scope: 'personal', version: 1 }, () => ({
  items: [],
  submittedQuantities: {},
}));

export const useCartItems = (): OrderItem[] => useCart(({ items }) => items);

/** Replaces each item with the result of `updateItem`, and removes those whose `qty` is no longer positive. */
function updateItems(updateItem: (item: OrderItem) => OrderItem): void {
  useCart.setState(({ items }) => ({ items: items.map(updateItem).filter(({ qty }) => qty > 0) }));
}

/** Adds one unit of `product`, unless it is already in the cart. */
export function addCartItem({ id: productId, name, priceCents, photos }: Product): void {
  const { items } = useCart.getState();
  if (items.some((item) => item.productId === productId)) return;
  useCart.setState({
    items: [...items, { productId, qty: 1, name, priceCents, photoUrl: photos[0] ?? null }],
  });
}

/** Replaces the item that has the same `productId`. A `qty` of 0 removes it. */
export function replaceCartItem(replacement: OrderItem): void {
  updateItems((item) => (item.productId === replacement.productId ? replacement : item));
}

/** Returns a function that restores the quantities of the previous checkout. */
export function markCartSubmitted(): () => void {
  const { submittedQuantities } = useCart.getState();
  useCart.setState(({ items }) => ({
    submittedQuantities: Object.fromEntries(items.map(({ productId, qty }) => [productId, qty])),
  }));
  return () => void useCart.setState({ submittedQuantities });
}

export function removeSubmittedItems(): void {
  const { submittedQuantities } = useCart.getState();
  updateItems((item) => ({ ...item, qty: item.qty - (submittedQuantities[item.productId] ?? 0) }));
  useCart.setState({ submittedQuantities: {} });
}
