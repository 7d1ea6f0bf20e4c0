import { placeLabel } from '@eight-bells/contract/search/place';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { t } from '../../i18n/t';
import { describeFailure } from '../../services/failure';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Spinner } from '../../ui/Spinner';
import { StatusPanel } from '../../ui/StatusPanel';
import type { PlaceInput } from './usePlaceInput';

export function PlaceSuggestions({ input: { suggestions, selectPlace } }: { input: PlaceInput }) {
  const cities = suggestions.data?.items;
  useAnnouncement(cities && t('search.place.suggestionCount', { count: cities.length }));

  if (!cities && suggestions.isError) {
    return (
      <StatusPanel
        tone="caution"
        body={describeFailure(suggestions.error)}
        action={{ label: t('ui.retry'), onPress: suggestions.refetch }}
      />
    );
  }
  if (!cities) return <Spinner />;
  if (cities.length === 0)
    return <StatusPanel tone="neutral" icon="search-off" body={t('search.place.noMatch')} />;
  return (
    <RowGroup>
      {cities.map(({ boatCount, ...place }) => (
        <ListRow
          key={place.id}
          icon={boatCount > 0 ? 'anchor' : 'place'}
          label={placeLabel(place)}
          value={boatCount > 0 ? t('search.boatCount', { count: boatCount }) : undefined}
          trailing={null}
          onPress={() => selectPlace(place)}
        />
      ))}
    </RowGroup>
  );
}
