import type { PhotoSize } from '@eight-bells/contract/photos/photo';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { runtime } from '../../services/runtime';
import { useSession } from '../../store/session';

/** What an image needs to show a photo on our server. It carries the token, since the photo may be private. */
export function usePhotoSource(url: string | null | undefined, size: PhotoSize): ImageSource | undefined {
  const token = useSession((session) => session.token);
  return useMemo(() => {
    const { api } = runtime();
    return url ? { uri: api.urlOf(url, { size }), headers: token ? api.authHeaders() : undefined } : undefined;
  }, [url, size, token]);
}
