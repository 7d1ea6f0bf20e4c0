import type { BoatDetail } from '@eight-bells/contract/search/listing';
import { searchRoutes } from '@eight-bells/contract/search/routes';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  BoatFeatures,
  BoatHeader,
  CancellationRule,
  CaptainSummary,
  DeparturePoint,
} from '../../features/search/detail/BoatSections';
import { PriceEstimate, PriceList } from '../../features/search/detail/PriceSections';
import { RequestFooter } from '../../features/search/detail/RequestFooter';
import { getPartyPrice, type Party, resolveParty } from '../../features/search/party';
import { ShortlistButton } from '../../features/search/ShortlistButton';
import { useLayout } from '../../hooks/useLayout';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n/t';
import type { RequestPrefill, ScreenProps } from '../../lib/screenParams';
import { refusalCode } from '../../services/callFailure';
import { useUser } from '../../store/session';
import { BlankState } from '../../ui/BlankState';
import { NotLoaded } from '../../ui/NotLoaded';
import { Page } from '../../ui/Page';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { StatusPanel } from '../../ui/StatusPanel';

function ListedBoat({ boat, prefill }: { boat: BoatDetail; prefill: RequestPrefill }) {
  const navigation = useNavigation();
  const { twoPanes } = useLayout();
  const isOwnBoat = useUser()?.id === boat.captainId;
  const [partyChanges, setPartyChanges] = useState<Partial<Party>>({});
  const request = { ...prefill, ...partyChanges };
  const party = resolveParty(boat, request);

  const aboutSections = (
    <>
      <BoatHeader boat={boat} />
      <BoatFeatures boat={boat} />
      <DeparturePoint boat={boat} />
    </>
  );
  const bookingSections = (
    <>
      <PriceEstimate
        boat={boat}
        party={party}
        onChange={(changes) => setPartyChanges({ ...partyChanges, ...changes })}
      />
      <CaptainSummary boat={boat} />
      <PriceList boat={boat} />
      <CancellationRule />
    </>
  );
  const footer = !isOwnBoat && (
    <RequestFooter
      priceCents={getPartyPrice(boat, party)}
      guests={request.guests === undefined ? undefined : party.guests}
      onPress={() => navigation.navigate('RequestForm', { boatId: boat.id, prefill: request })}
    />
  );

  return (
    <Page
      title={t('search.boat.title')}
      actions={<ShortlistButton boat={boat} isPlain />}
      width={twoPanes ? 'wide' : 'column'}
      footer={footer}
    >
      {isOwnBoat && <StatusPanel tone="info" body={t('search.boat.ownBoat')} />}
      {request.guests !== undefined && request.guests > boat.capacity && (
        <StatusPanel
          tone="caution"
          body={t('search.boat.overCapacity', { limit: boat.capacity, guests: request.guests })}
        />
      )}
      {twoPanes ? (
        <Row gap="xl" align="flex-start">
          <Stack gap="xl" grow>
            {aboutSections}
          </Stack>
          <Stack gap="xl" grow>
            {bookingSections}
          </Stack>
        </Row>
      ) : (
        <>
          {aboutSections}
          {bookingSections}
        </>
      )}
    </Page>
  );
}

export function BoatDetailScreen({ navigation, route }: ScreenProps<'BoatDetail'>) {
  const { boatId, prefill = {} } = route.params;
  const query = useRead(searchRoutes.boat, { params: { id: boatId } });
  const isUnlisted = refusalCode(query.error) === 'not_found';

  if (query.data && !isUnlisted) return <ListedBoat boat={query.data} prefill={prefill} />;
  return (
    <Page title={t('search.boat.title')}>
      {isUnlisted ? (
        <BlankState
          icon="sailing"
          title={t('search.boat.unlistedTitle')}
          body={t('search.boat.unlistedBody')}
          action={{ label: t('search.title'), onPress: () => navigation.popTo('Tabs', { screen: 'Find' }) }}
        />
      ) : (
        <NotLoaded query={query} />
      )}
    </Page>
  );
}
