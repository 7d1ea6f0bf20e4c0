import { size } from '../../theme/tokens';
import { Picture } from '../../ui/Picture';
import { usePhotoSource } from './usePhotoSource';

interface ThumbnailProps {
  photoUrl: string | null | undefined;
  width?: number;
}

/** A decorative square photo beside a row's text. */
export function Thumbnail({ photoUrl, width = size.medallion }: ThumbnailProps) {
  return <Picture source={usePhotoSource(photoUrl, 'thumb')} shape={1} rounded style={{ width }} />;
}
