import { type Place, placeLabel } from '@eight-bells/contract/search/place';
import { searchRoutes } from '@eight-bells/contract/search/routes';
import { useNavigation } from '@react-navigation/native';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n/t';
import { ActionButton } from '../../ui/ActionButton';
import { Chip } from '../../ui/Chip';
import { Loaded } from '../../ui/Loaded';
import { Row } from '../../ui/Row';
import { SectionTitle } from '../../ui/SectionTitle';
import { Stack } from '../../ui/Stack';
import { StatusPanel } from '../../ui/StatusPanel';
import { TextLink } from '../../ui/TextLink';
import { CoastSection } from './CoastSection';
import { clearRecentPlaces, useSearchStore } from './searchStore';
import { ShortlistCards } from './ShortlistCards';
import { useShortlist } from './shortlistStore';
import { Welcome } from './Welcome';

const SHORTLIST_PREVIEW_SIZE = 2;

/** What Find shows before a search: recent places, the shortlist, and the cities with boats by coast. */
export function StartView({ onSelect }: { onSelect: (place: Place) => void }) {
  const navigation = useNavigation();
  const recentPlaces = useSearchStore((state) => state.recentPlaces);
  const shortlist = useShortlist();
  const coasts = useRead(searchRoutes.coasts, {});
  return (
    <>
      {recentPlaces.length === 0 ? (
        <Welcome />
      ) : (
        <Stack gap="xs">
          <SectionTitle
            title={t('search.start.recent')}
            trailing={
              <ActionButton
                compact
                kind="quiet"
                label={t('ui.field.clear')}
                aria-label={t('search.start.clearRecent')}
                onPress={clearRecentPlaces}
              />
            }
          />
          <Row wrap>
            {recentPlaces.map((place) => (
              <Chip key={place.id} icon="history" label={placeLabel(place)} onPress={() => onSelect(place)} />
            ))}
          </Row>
        </Stack>
      )}
      {shortlist.length > 0 && (
        <Stack>
          <SectionTitle title={t('search.shortlist.title')} />
          <ShortlistCards compact entries={shortlist.slice(0, SHORTLIST_PREVIEW_SIZE)} />
          {shortlist.length > SHORTLIST_PREVIEW_SIZE && (
            <TextLink
              label={t('search.shortlist.showAll', { count: shortlist.length })}
              onPress={() => navigation.navigate('Shortlist')}
            />
          )}
        </Stack>
      )}
      <Loaded query={coasts}>
        {({ items }) =>
          items.length === 0 ? (
            <StatusPanel tone="neutral" body={t('search.start.noBoats')} />
          ) : (
            items.map((coast) => <CoastSection key={coast.id} coast={coast} onSelect={onSelect} />)
          )
        }
      </Loaded>
    </>
  );
}
