import type { ImageSource } from 'expo-image';
import { useEffect, useState } from 'react';
import { useDevice } from '../../hooks/useDevice';
import { reportError } from '../../services/runtime';

/** What an image needs to show a kept file. Undefined while it is looked up, and if there is none. */
export function useKeptPhotoSource(name: string | null | undefined): ImageSource | undefined {
  const { keptFiles } = useDevice();
  const [found, setFound] = useState<{ name: string; source: ImageSource }>();

  useEffect(() => {
    if (!name) return;
    let isCurrent = true;
    keptFiles.uriOf(name).then((uri) => {
      if (isCurrent && uri) setFound({ name, source: { uri } });
    }, reportError);
    return () => {
      isCurrent = false;
    };
  }, [keptFiles, name]);

  return found?.name === name ? found?.source : undefined;
}
