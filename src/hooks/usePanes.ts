import { useState } from 'react';
import { useLayout } from './useLayout';

/** `open` selects an item where its detail stands beside the list, and calls `push` where it does not. */
export function usePanes<Key = string>(push: (key: Key) => void) {
  const { twoPanes } = useLayout();
  const [chosen, choose] = useState<Key>();
  return {
    selected: twoPanes ? chosen : undefined,
    open: (key: Key) => (twoPanes ? choose(key) : push(key)),
    clear: () => choose(undefined),
  };
}
