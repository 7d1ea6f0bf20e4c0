import { formatDollars } from '@eight-bells/contract/core/money';
import type { Product } from '@eight-bells/contract/store/product';
import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n/t';
import { Gallery } from '../../ui/Gallery';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { StatusPanel } from '../../ui/StatusPanel';
import { Words } from '../../ui/Words';
import { usePhotoSources } from '../photos/usePhotoSource';
import { AddToCartButton } from './AddToCartButton';

interface ProductDetailsProps {
  product: Product;
  /** Puts the photos beside the text, and includes `AddToCartButton`. */
  isTwoColumn: boolean;
}

export function ProductDetails({ product, isTwoColumn }: ProductDetailsProps) {
  const navigation = useNavigation();
  const photos = usePhotoSources(product.photos, 'full').map((source) => ({ source, label: product.name }));

  const gallery = <Gallery photos={photos} aspectRatio={1} />;
  const details = (
    <Stack gap="lg" grow={isTwoColumn}>
      <Stack gap="xs">
        <Words kind="title" role="heading" aria-level={2}>
          {product.name}
        </Words>
        <Row wrap align="baseline">
          <Words kind="heading">{formatDollars(product.priceCents)}</Words>
          <Words kind="detail" tone="soft">
            {t('store.product.priceIncludes')}
          </Words>
        </Row>
      </Stack>
      <Words>{product.description}</Words>
      {product.category === 'urn' && (
        <StatusPanel
          tone="info"
          icon="menu-book"
          title={t('store.product.guideTitle')}
          body={t('store.product.guideBody')}
          action={{
            label: t('store.product.guideAction'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Guides' }, { pop: true }),
          }}
        />
      )}
      {isTwoColumn && <AddToCartButton product={product} />}
    </Stack>
  );

  return isTwoColumn ? (
    <Row gap="xxl" align="flex-start">
      <Stack grow>{gallery}</Stack>
      {details}
    </Row>
  ) : (
    <Stack gap="lg">
      {gallery}
      {details}
    </Stack>
  );
}
