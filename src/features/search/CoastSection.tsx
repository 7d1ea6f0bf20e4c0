import { type City, type CoastCities, placeLabel } from '@eight-bells/contract/search/place';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { t } from '../../i18n/t';
import { space } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { SectionTitle } from '../../ui/SectionTitle';
import { Stack } from '../../ui/Stack';
import { TextLink } from '../../ui/TextLink';
import { Words } from '../../ui/Words';
import { Columns } from './Columns';

const COLLAPSE_THRESHOLD = 12;
const COLLAPSED_CITY_COUNT = 8;

function CityTile({ city, onPress }: { city: City; onPress: () => void }) {
  const boatCount = t('search.boatCount', { count: city.boatCount });
  return (
    <Card label={`${placeLabel(city)}, ${boatCount}`} onPress={onPress} style={styles.tile}>
      <Words kind="strong">{placeLabel(city)}</Words>
      <Words kind="detail" tone="soft">
        {boatCount}
      </Words>
    </Card>
  );
}

export function CoastSection({ coast, onSelect }: { coast: CoastCities; onSelect: (city: City) => void }) {
  const { isTablet, largeText } = useLayout();
  const [isExpanded, setExpanded] = useState(false);
  const isCollapsed = !isExpanded && coast.cities.length > COLLAPSE_THRESHOLD;
  const visibleCities = isCollapsed ? coast.cities.slice(0, COLLAPSED_CITY_COUNT) : coast.cities;
  const columnCount = isTablet ? 4 : 2;
  return (
    <Stack>
      <SectionTitle title={t(`search.coast.${coast.id}`)} />
      <Columns count={largeText ? columnCount / 2 : columnCount}>
        {visibleCities.map((city) => (
          <CityTile key={city.id} city={city} onPress={() => onSelect(city)} />
        ))}
      </Columns>
      {visibleCities.length < coast.cities.length && (
        <TextLink
          label={t('search.start.allCities', { count: coast.cities.length })}
          onPress={() => setExpanded(true)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: space.hair, paddingVertical: space.md, paddingRight: space.sm },
});
