import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { usePalette } from '../theme/ThemeProvider';

/** A refresh control that spins for a pull, and not for refreshes in the background. */
export function usePullToRefresh(refresh: (() => unknown) | undefined) {
  const { accent, card } = usePalette();
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) return undefined;

  const pull = async () => {
    setRefreshing(true);
    try {
      await refresh();
    } finally {
      setRefreshing(false);
    }
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={pull}
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={card}
    />
  );
}
