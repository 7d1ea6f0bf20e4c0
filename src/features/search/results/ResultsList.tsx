import { LIMITS } from '@eight-bells/contract/core/limits';
import type { BoatCard } from '@eight-bells/contract/search/listing';
import { searchRoutes } from '@eight-bells/contract/search/routes';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useLayout } from '../../../hooks/useLayout';
import { useReadPages } from '../../../hooks/useRead';
import { t } from '../../../i18n/t';
import { IconButton } from '../../../ui/IconButton';
import { PagedList } from '../../../ui/PagedList';
import { Words } from '../../../ui/Words';
import { LinkedBoatCard } from '../LinkedBoatCard';
import { type Bounds, getDockBounds, isOverlapping } from '../positions';
import { type SearchOrigin, useSearchQuery } from '../searchStore';
import { EmptyResults } from './EmptyResults';

interface ResultsListProps {
  origin: SearchOrigin;
  selection: Bounds | undefined;
  onSelect: (selection: Bounds) => void;
}

function formatSummary(origin: SearchOrigin): string {
  const miles = LIMITS.searchRadiusMiles;
  if (origin.source === 'place') return t('search.results.place', { miles, place: origin.place.name });
  return t(`search.results.${origin.source}`, { miles });
}

export function ResultsList({ origin, selection, onSelect }: ResultsListProps) {
  const { isTablet, twoPanes, largeText } = useLayout();
  const isMotionReduced = useReducedMotion();
  const query = useSearchQuery(origin);
  const boats = useReadPages(searchRoutes.boats, { query });
  const listRef = useRef<FlashListRef<BoatCard>>(null);
  // A selection that was made from a card must not scroll that card out of view.
  const ownSelection = useRef<Bounds>(null);

  const isSelected = (boat: BoatCard) => twoPanes && isOverlapping(getDockBounds(boat), selection);

  const scrollToSelection = useEffectEvent(() => {
    const index = boats.items.findIndex(isSelected);
    if (index >= 0) void listRef.current?.scrollToIndex({ index, animated: !isMotionReduced });
  });
  useEffect(() => {
    if (selection !== ownSelection.current) scrollToSelection();
  }, [selection]);

  function selectBoat(boat: BoatCard): void {
    ownSelection.current = getDockBounds(boat);
    onSelect(ownSelection.current);
  }

  return (
    <PagedList
      ref={listRef}
      query={boats}
      columns={isTablet && !twoPanes && !largeText ? 2 : 1}
      header={
        boats.items.length > 0 && (
          <Words kind="detail" tone="soft">
            {formatSummary(origin)}
          </Words>
        )
      }
      empty={<EmptyResults query={query} />}
      renderItem={(boat) => (
        <LinkedBoatCard
          boat={boat}
          guests={query.guests}
          selected={isSelected(boat)}
          actions={
            twoPanes && (
              <IconButton
                kind="outlined"
                icon="place"
                label={t('search.card.showOnMap', { name: boat.name })}
                onPress={() => selectBoat(boat)}
              />
            )
          }
        />
      )}
    />
  );
}
