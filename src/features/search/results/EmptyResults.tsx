import type { Alternatives } from '@eight-bells/contract/search/listing';
import { placeLabel } from '@eight-bells/contract/search/place';
import type { SearchQuery } from '@eight-bells/contract/search/query';
import { searchRoutes } from '@eight-bells/contract/search/routes';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useRead } from '../../../hooks/useRead';
import { t } from '../../../i18n/t';
import { ListRow } from '../../../ui/ListRow';
import { Loaded } from '../../../ui/Loaded';
import { RowGroup } from '../../../ui/RowGroup';
import { SectionTitle } from '../../../ui/SectionTitle';
import { Stack } from '../../../ui/Stack';
import { StatusPanel } from '../../../ui/StatusPanel';
import { FILTER_ICONS, formatFilters } from '../filters/filterLabels';
import { formatCappedBoatCount, formatDistance } from '../formatters';
import { clearFilters, searchPlace, updateFilters, useFilters } from '../searchStore';

const useHasFilters = () => Object.values(useFilters()).some((value) => value !== undefined);

function FilterSuggestions({ alternatives: { filters, unfilteredCount } }: { alternatives: Alternatives }) {
  const labels = formatFilters(useFilters());
  const formatHiddenCount = (count: number) =>
    t('search.empty.hiddenCount', { boats: formatCappedBoatCount(count) });
  return (
    <Stack>
      <SectionTitle title={t('search.empty.filters')} />
      <RowGroup>
        {filters.map(({ name, hiddenCount }) => (
          <ListRow
            key={name}
            icon={FILTER_ICONS[name]}
            label={t('search.empty.removeFilter', { filter: labels[name] ?? '' })}
            detail={formatHiddenCount(hiddenCount)}
            onPress={() => updateFilters({ [name]: undefined })}
          />
        ))}
        {filters.length === 0 && (
          <ListRow
            icon="filter-alt-off"
            label={t('search.empty.removeAllFilters')}
            detail={formatHiddenCount(unfilteredCount)}
            onPress={clearFilters}
          />
        )}
      </RowGroup>
    </Stack>
  );
}

function CitySuggestions({ cities }: Pick<Alternatives, 'cities'>) {
  const hasFilters = useHasFilters();
  return (
    <Stack>
      <SectionTitle title={t(hasFilters ? 'search.empty.matchingCities' : 'search.empty.cities')} />
      <RowGroup>
        {cities.map((city) => (
          <ListRow
            key={city.id}
            icon="anchor"
            label={placeLabel(city)}
            detail={`${formatDistance(city.distanceMiles)}, ${formatCappedBoatCount(city.boatCount)}`}
            onPress={() => searchPlace(city)}
          />
        ))}
      </RowGroup>
    </Stack>
  );
}

/** Shown when no boat is in range and no other city has a match, so only removing filters can help. */
function NoMatchAnywhere() {
  const hasFilters = useHasFilters();
  if (!hasFilters) return <StatusPanel tone="neutral" body={t('search.start.noBoats')} />;
  return (
    <StatusPanel
      tone="neutral"
      body={t('search.empty.noMatchAnywhere')}
      action={{ label: t('search.empty.removeAllFilters'), onPress: clearFilters }}
    />
  );
}

export function EmptyResults({ query }: { query: SearchQuery }) {
  const alternativesQuery = useRead(searchRoutes.alternatives, { query });
  useAnnouncement(t('search.empty.title'));
  return (
    <Stack gap="xl">
      <StatusPanel tone="info" icon="sailing" title={t('search.empty.title')} />
      <Loaded query={alternativesQuery}>
        {(alternatives) => (
          <>
            {alternatives.unfilteredCount > 0 && <FilterSuggestions alternatives={alternatives} />}
            {alternatives.cities.length > 0 && <CitySuggestions cities={alternatives.cities} />}
            {alternatives.unfilteredCount === 0 && alternatives.cities.length === 0 && <NoMatchAnywhere />}
          </>
        )}
      </Loaded>
    </Stack>
  );
}
