import { useEffect, useId } from 'react';
import { Keyboard, Platform } from 'react-native';
import { create } from 'zustand';

// iOS presents a modal only from the one in front, and not while another is being dismissed.
// So open modals are listed here, and each waits until those that were closed have gone.

const DISMISSAL_MS = 80;

interface Layer {
  id: string;
  leaving: boolean;
}

const useLayers = create<{ layers: Layer[] }>(() => ({ layers: [] }));

function change(update: (layers: Layer[]) => Layer[]) {
  useLayers.setState(({ layers }) => ({ layers: update(layers) }));
}

/** Runs `next` once a modal that was just closed is out of the way. */
export function afterDismissal(next: () => void): void {
  if (Platform.OS === 'ios') setTimeout(next, DISMISSAL_MS);
  else next();
}

/** Puts the calling modal in front for as long as it is mounted. */
export function useLayer(): { id: string; ready: boolean } {
  const id = useId();
  useEffect(() => {
    // The keyboard would keep typing into the covered screen.
    Keyboard.dismiss();
    const openLayer = { id, leaving: false };
    change((layers) => [...layers, openLayer]);
    return () => {
      const closedLayer = { id, leaving: true };
      change((layers) => layers.map((layer) => (layer === openLayer ? closedLayer : layer)));
      afterDismissal(() => change((layers) => layers.filter((layer) => layer !== closedLayer)));
    };
  }, [id]);
  const ready = useLayers(
    ({ layers }) => layers.find((layer) => layer.leaving || layer.id === id)?.leaving === false,
  );
  return { id, ready };
}

/** Whether nothing covers the layer. With no id, that is the app itself. */
export function useIsInFront(id: string | undefined): boolean {
  return useLayers(({ layers }) => layers.at(-1)?.id === id);
}
