import type { PhotoSize } from '@eight-bells/contract/photos/photo';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { runtime } from '../../services/runtime';
import { useSession } from '../../store/session';

/** What images need to show photos on our server. Each carries the token, since the photo may be private. */
export function usePhotoSources(urls: readonly string[], size: PhotoSize): ImageSource[] {
  const token = useSession((session) => session.token);
  // A new source object makes a browser fetch the photo again, so the list is compared by content.
  const joined = urls.join(' ');
  return useMemo(() => {
    const { api } = runtime();
    const headers = token ? api.authHeaders() : undefined;
    return joined ? joined.split(' ').map((url) => ({ uri: api.urlOf(url, { size }), headers })) : [];
  }, [joined, size, token]);
}

export const usePhotoSource = (url: string | null | undefined, size: PhotoSize): ImageSource | undefined =>
  usePhotoSources(url ? [url] : [], size)[0];
