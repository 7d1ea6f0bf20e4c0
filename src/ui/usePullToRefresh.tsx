import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { t } from '../i18n/t';
import { usePalette } from '../theme/ThemeProvider';
import { showNotice } from './notice';

/** A refresh control that spins for a pull, and not for refreshes in the background. */
export function usePullToRefresh(refresh: (() => unknown) | undefined) {
  const { accent, card } = usePalette();
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) return undefined;

  const pull = async () => {
    // Offline, a refetch waits for the network, and the wheel would spin until then.
    if (!onlineManager.isOnline())
      return showNotice({ tone: 'neutral', text: t('ui.load.refreshWhenOnline') });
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
