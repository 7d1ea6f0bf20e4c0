import type { OrderItem } from '@eight-bells/contract/store/order';
import { StyleSheet } from 'react-native';
import { size } from '../../theme/tokens';
import { Picture } from '../../ui/Picture';
import { usePhotoSource } from '../photos/usePhotoSource';

export function ItemThumbnail({ item }: { item: OrderItem | undefined }) {
  const source = usePhotoSource(item?.photoUrl, 'thumb');
  return <Picture rounded source={source} shape={1} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({ thumbnail: { width: size.medallion } });
