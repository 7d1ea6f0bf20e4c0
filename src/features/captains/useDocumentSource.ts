import type { ImageSource } from 'expo-image';
import { useKeptPhotoSource } from '../photos/useKeptPhotoSource';
import { usePhotoSource } from '../photos/usePhotoSource';
import { isUploadedPhoto } from './papersForm';

/** The image source for `reference`, which is a server photo URL, a kept file's name or empty. */
export function useDocumentSource(reference: string): ImageSource | undefined {
  const isUploaded = isUploadedPhoto(reference);
  const uploadedSource = usePhotoSource(isUploaded ? reference : null, 'full');
  const keptSource = useKeptPhotoSource(isUploaded ? null : reference);
  return uploadedSource ?? keptSource;
}
