import { storeRoutes } from '@eight-bells/contract/store/routes';
import { useWindowDimensions } from 'react-native';
import { AddToCartButton } from '../../features/store/AddToCartButton';
import { CartButton } from '../../features/store/CartButton';
import { ProductDetails } from '../../features/store/ProductDetails';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../lib/screenParams';
import { Loaded } from '../../ui/Loaded';
import { Page } from '../../ui/Page';

export function ProductDetailScreen({ route }: ScreenProps<'ProductDetail'>) {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const query = useRead(
    storeRoutes.readProduct,
    { params: { id: route.params.productId } },
    { saved: 'recent' },
  );
  return (
    <Page
      title={t(query.data ? `store.product.${query.data.category}` : 'shell.tabs.Store')}
      width={isLandscape ? 'wide' : 'column'}
      actions={<CartButton kind="plain" />}
      footer={!isLandscape && query.data && <AddToCartButton product={query.data} />}
    >
      <Loaded query={query}>
        {(product) => <ProductDetails product={product} isTwoColumn={isLandscape} />}
      </Loaded>
    </Page>
  );
}
