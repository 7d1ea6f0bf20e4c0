import { placeLabel } from '@eight-bells/contract/search/place';
import { searchRoutes } from '@eight-bells/contract/search/routes';
import { useNavigation } from '@react-navigation/native';
import { BoatResultCard } from '../../features/search/BoatResultCard';
import { PlaceField } from '../../features/search/PlaceField';
import { searchPlace, useSearchStore } from '../../features/search/searchStore';
import { useReadPages } from '../../hooks/useRead';
import { t } from '../../i18n/t';
import { BlankState } from '../../ui/BlankState';
import { Page } from '../../ui/Page';
import { PagedList } from '../../ui/PagedList';

export function FindScreen() {
  const navigation = useNavigation();
  const origin = useSearchStore((state) => state.origin);
  const boats = useReadPages(searchRoutes.boats, { query: { ...origin?.position } });
  const value = origin?.source === 'place' ? placeLabel(origin.place) : '';
  return (
    <Page title={t('search.title')} scroll={false}>
      <PagedList
        query={boats}
        header={<PlaceField label={t('search.place.label')} value={value} onSelect={searchPlace} />}
        empty={<BlankState icon="sailing" title={t('search.empty.title')} />}
        renderItem={(boat) => (
          <BoatResultCard
            boat={boat}
            onPress={() => navigation.navigate('BoatDetail', { boatId: boat.id })}
          />
        )}
      />
    </Page>
  );
}
