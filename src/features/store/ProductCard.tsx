import { formatDollars } from '@eight-bells/contract/core/money';
import type { Product } from '@eight-bells/contract/store/product';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n/t';
import { space } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Picture } from '../../ui/Picture';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { Words } from '../../ui/Words';
import { usePhotoSource } from '../photos/usePhotoSource';

export function ProductCard({ product }: { product: Product }) {
  const navigation = useNavigation();
  const photoSource = usePhotoSource(product.photos[0], 'thumb');
  return (
    <Card
      flush
      style={styles.card}
      onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
    >
      <Picture source={photoSource} shape={1} />
      <Stack gap="xs" style={styles.caption}>
        <Words kind="strong">{product.name}</Words>
        <Row wrap spread>
          <Words tone="soft">{formatDollars(product.priceCents)}</Words>
          {!product.inStock && <Tag label={t('store.soldOut')} />}
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  caption: { flexGrow: 1, justifyContent: 'space-between', padding: space.md },
});
