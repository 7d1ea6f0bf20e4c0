import { useState } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../../hooks/useLayout';
import { t } from '../../../i18n/t';
import { themedStyles } from '../../../theme/themedStyles';
import { stroke } from '../../../theme/tokens';
import { StatusPanel } from '../../../ui/StatusPanel';
import { TwoPanes } from '../../../ui/TwoPanes';
import { FilterChips } from '../filters/FilterChips';
import type { Bounds } from '../positions';
import { type SearchOrigin, setMapVisible, useSearchQuery, useSearchStore } from '../searchStore';
import { ResultsList } from './ResultsList';
import { ResultsMap } from './ResultsMap';

/** The list and the map: side by side with one selection on wide screens, and one at a time on narrow ones. */
export function SearchResults({ origin }: { origin: SearchOrigin }) {
  const styles = useStyles();
  const { twoPanes } = useLayout();
  const isMapVisible = useSearchStore((state) => state.isMapVisible);
  // The selection and the scroll position both belong to one query.
  const queryKey = JSON.stringify(useSearchQuery(origin));
  const [lastSelection, setLastSelection] = useState<{ queryKey: string; bounds: Bounds | undefined }>();

  const sharedProps = {
    origin,
    selection: lastSelection?.queryKey === queryKey ? lastSelection.bounds : undefined,
    onSelect: (bounds: Bounds | undefined) => setLastSelection({ queryKey, bounds }),
  };
  const emptyState = (
    <StatusPanel
      tone="info"
      icon="sailing"
      title={t('search.empty.title')}
      action={{ label: t('search.empty.showOptions'), onPress: () => setMapVisible(false) }}
    />
  );

  return (
    <>
      <FilterChips />
      <View style={styles.results}>
        {isMapVisible && !twoPanes ? (
          <ResultsMap {...sharedProps} emptyState={emptyState} />
        ) : (
          <TwoPanes
            list={<ResultsList key={queryKey} {...sharedProps} />}
            detail={<ResultsMap {...sharedProps} />}
          />
        )}
      </View>
    </>
  );
}

const useStyles = themedStyles(({ line }) => ({
  results: { flex: 1, borderTopWidth: stroke.thin, borderColor: line },
}));
