import { storeRoutes } from '@eight-bells/contract/store/routes';
import { AddToCartButton } from '../../features/store/AddToCartButton';
import { CartButton } from '../../features/store/CartButton';
import { ProductDetails } from '../../features/store/ProductDetails';
import { useLayout } from '../../hooks/useLayout';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../lib/screenParams';
import { Loaded } from '../../ui/Loaded';
import { Page } from '../../ui/Page';

export function ProductDetailScreen({ route }: ScreenProps<'ProductDetail'>) {
  const { twoPanes } = useLayout();
  const query = useRead(
    storeRoutes.readProduct,
    { params: { id: route.params.productId } },
    { saved: 'recent' },
  );
  return (
    <Page
      title={t(query.data ? `store.product.${query.data.category}` : 'shell.tabs.Store')}
      width="wide"
      actions={<CartButton />}
      footer={!twoPanes && query.data && <AddToCartButton product={query.data} />}
    >
      <Loaded query={query}>{(product) => <ProductDetails product={product} />}</Loaded>
    </Page>
  );
}
