import type { OwnBoat } from '@eight-bells/contract/boats/listing';
import { boatRoutes } from '@eight-bells/contract/boats/routes';
import { useNavigation } from '@react-navigation/native';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n/t';
import type { GlyphName } from '../../ui/Glyph';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Page } from '../../ui/Page';
import { usePageChrome } from '../../ui/pageChrome';
import { RowGroup } from '../../ui/RowGroup';
import { SectionTitle } from '../../ui/SectionTitle';
import { Stack } from '../../ui/Stack';
import { SwitchRow } from '../../ui/SwitchRow';
import { formatService } from '../search/formatters';
import type { BoatSection } from './boatForm';
import { OwnBoatCard } from './OwnBoatCard';
import { useBoatActions } from './useBoatActions';

function SectionLinks({ boat }: { boat: OwnBoat }) {
  const navigation = useNavigation();
  const renderLink = (section: BoatSection, icon: GlyphName, details: string[]) => (
    <ListRow
      icon={icon}
      label={t(`boats.${section}.title`)}
      detail={details.join(' · ')}
      onPress={() => navigation.navigate('EditBoat', { boatId: boat.id, section })}
    />
  );
  const services = boat.serviceTypes.map(formatService);
  return (
    <>
      <Stack>
        <SectionTitle title={t('boats.overview.publicTitle')} />
        <RowGroup>
          {renderLink('basics', 'directions-boat', [t('search.capacity', { count: boat.capacity })])}
          {renderLink('photos', 'photo-library', [
            t('boats.overview.photoCount', { count: boat.photos.length }),
          ])}
          {renderLink('comfort', 'accessible', [t(`search.boarding.${boat.boarding}`)])}
          {renderLink('pricing', 'sell', [
            ...services,
            t('boats.overview.priceCount', { count: boat.prices.length }),
          ])}
          {renderLink('departure', 'anchor', [boat.departureName, boat.timeZoneName])}
        </RowGroup>
      </Stack>
      <Stack>
        <SectionTitle title={t('boats.overview.privateTitle')} detail={t('boats.overview.privateDetail')} />
        <RowGroup>
          {renderLink('meeting', 'place', [boat.meeting.address])}
          {renderLink('packing', 'checklist', [
            t('boats.overview.itemCount', { count: boat.whatToBring.length }),
          ])}
        </RowGroup>
      </Stack>
    </>
  );
}

function ListingControls({ boat, onDeleted }: { boat: OwnBoat; onDeleted: () => void }) {
  const navigation = useNavigation();
  const { setActive, deleteBoat, isBusy } = useBoatActions(boat, onDeleted);
  return (
    <RowGroup>
      {boat.listed && (
        <ListRow
          icon="visibility"
          label={t('boats.overview.preview')}
          onPress={() => navigation.navigate('BoatDetail', { boatId: boat.id })}
        />
      )}
      <SwitchRow
        icon="power-settings-new"
        label={t('boats.overview.active')}
        detail={t('boats.overview.activeDetail')}
        value={boat.active}
        disabled={isBusy}
        onChange={setActive}
      />
      <ListRow
        danger
        icon="delete-outline"
        label={t('boats.deletion.label')}
        trailing={null}
        onPress={deleteBoat}
      />
    </RowGroup>
  );
}

export function BoatOverview({ boatId, onDeleted }: { boatId: string; onDeleted: () => void }) {
  const query = useRead(boatRoutes.read, { params: { id: boatId } }, { saved: 'recent' });
  const isBesideList = usePageChrome().place === 'detail';
  return (
    <Page
      title={isBesideList && query.data ? query.data.name : t('boats.overview.title')}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>
        {(boat) => (
          <>
            {!isBesideList && <OwnBoatCard boat={boat} />}
            <SectionLinks boat={boat} />
            <ListingControls boat={boat} onDeleted={onDeleted} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
