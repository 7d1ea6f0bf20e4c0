import type { Booking } from '@eight-bells/contract/bookings/booking';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { size } from '../../theme/tokens';
import { Picture } from '../../ui/Picture';
import { usePhotoSource } from '../photos/usePhotoSource';

/** Decorative, so it yields its width to the adjacent text at large font sizes. */
export function BoatThumbnail({ booking }: { booking: Booking }) {
  const source = usePhotoSource(booking.boat.photo, 'thumb');
  const { largeText } = useLayout();
  return largeText ? null : <Picture source={source} shape={1} rounded style={styles.thumbnail} />;
}

const styles = StyleSheet.create({ thumbnail: { width: size.medallion } });
