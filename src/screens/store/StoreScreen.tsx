import { productCategory } from '@eight-bells/contract/store/product';
import { storeRoutes } from '@eight-bells/contract/store/routes';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { CartButton } from '../../features/store/CartButton';
import { ProductCard } from '../../features/store/ProductCard';
import { useLayout } from '../../hooks/useLayout';
import { useReadPages } from '../../hooks/useRead';
import { t } from '../../i18n/t';
import { size } from '../../theme/tokens';
import { BlankState } from '../../ui/BlankState';
import { Page } from '../../ui/Page';
import { PagedList } from '../../ui/PagedList';
import { Row } from '../../ui/Row';
import { Segments } from '../../ui/Segments';
import { Stack } from '../../ui/Stack';
import { TextLink } from '../../ui/TextLink';
import { Words } from '../../ui/Words';

const FILTERS = ['all', ...productCategory.options] as const;

export function StoreScreen() {
  const navigation = useNavigation();
  const { width, largeText } = useLayout();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const category = filter === 'all' ? undefined : filter;
  const products = useReadPages(storeRoutes.listProducts, { query: { category } }, { saved: 'recent' });
  const columnCount = Math.max(2, Math.floor(Math.min(width, size.page) / size.gridTile));

  return (
    <Page title={t('shell.tabs.Store')} actions={<CartButton kind="outlined" />} scroll={false} width="wide">
      <PagedList
        query={products}
        columns={largeText ? Math.ceil(columnCount / 2) : columnCount}
        renderItem={(product) => <ProductCard product={product} />}
        header={
          <Stack gap="xs">
            <Row wrap spread>
              <Words kind="detail" tone="soft">
                {t('store.pricesInclude')}
              </Words>
              <TextLink
                label={t('store.orders.title')}
                icon="chevron-right"
                onPress={() => navigation.navigate('Orders')}
              />
            </Row>
            <Segments
              label={t('store.catalog.filter')}
              options={FILTERS.map((value) => ({ value, label: t(`store.catalog.${value}`) }))}
              value={filter}
              onChange={setFilter}
            />
          </Stack>
        }
        empty={
          <BlankState
            icon="local-florist"
            title={t('store.catalog.emptyTitle')}
            body={t(category ? 'store.catalog.emptyCategoryBody' : 'store.catalog.emptyBody')}
          />
        }
      />
    </Page>
  );
}
