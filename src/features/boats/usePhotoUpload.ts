import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { discardKeptPhoto, type KeptPhoto, uploadKeptPhoto } from '../photos/keptPhotos';

const UPLOAD_MUTATION_KEY = ['listingPhotoUpload'];

/** True while a boat or dock photo is uploading. A form submitted meanwhile would omit that photo. */
export const useIsUploadingPhoto = (): boolean => useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;

/** Uploads picked photos in order. After a failure, the remaining photos stay queued for `retryUpload`. */
export function usePhotoUpload(purpose: 'boat' | 'dock', onUploaded: (url: string) => void) {
  const [queue, setQueue] = useState<KeptPhoto[]>([]);
  const [progress, setProgress] = useState(0);

  const mutation = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: async (photos: KeptPhoto[]) => {
      for (const [index, photo] of photos.entries()) {
        setQueue(photos.slice(index));
        setProgress(0);
        const { url } = await uploadKeptPhoto(photo.name, purpose, { onProgress: setProgress });
        onUploaded(url);
        void discardKeptPhoto(photo.name);
      }
      setQueue([]);
    },
  });

  function discardQueue(): void {
    for (const photo of queue) void discardKeptPhoto(photo.name);
    setQueue([]);
    mutation.reset();
  }

  return {
    queuedCount: queue.length,
    progress,
    error: mutation.error,
    uploadPhotos: (photos: KeptPhoto[]) => mutation.mutate(photos),
    retryUpload: () => mutation.mutate(queue),
    discardQueue,
  };
}

export type PhotoUpload = ReturnType<typeof usePhotoUpload>;
