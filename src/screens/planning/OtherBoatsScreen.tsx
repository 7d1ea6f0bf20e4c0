import { todayBeside } from '@eight-bells/contract/core/time';
import type { TripRequest } from '@eight-bells/contract/planning/request';
import type { BoatCard } from '@eight-bells/contract/search/listing';
import { searchRoutes } from '@eight-bells/contract/search/routes';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatTrip } from '../../features/planning/formatRequest';
import { useOpenRequests } from '../../features/planning/useOpenRequests';
import { useRequest } from '../../features/planning/useRequest';
import { useUnavailableCaptainIds } from '../../features/planning/useUnavailableCaptainIds';
import { BoatResultCard } from '../../features/search/BoatResultCard';
import { useReadPages } from '../../hooks/useRead';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../lib/screenParams';
import { serverNow } from '../../services/serverClock';
import { ActionButton } from '../../ui/ActionButton';
import { BlankState } from '../../ui/BlankState';
import { Chip } from '../../ui/Chip';
import { FormError } from '../../ui/FormError';
import { Loaded } from '../../ui/Loaded';
import { NotLoaded } from '../../ui/NotLoaded';
import { Page } from '../../ui/Page';
import { Row } from '../../ui/Row';
import { SectionTitle } from '../../ui/SectionTitle';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';

interface BoatResultsProps {
  request: TripRequest;
  filters: { date?: string; wheelchair?: boolean };
}

function BoatResults({ request, filters }: BoatResultsProps) {
  const navigation = useNavigation();
  const { requests: openRequests } = useOpenRequests();
  const unavailableCaptainIds = useUnavailableCaptainIds(request.date);
  const { lat, lng } = request.boat;
  const query = useReadPages(searchRoutes.boats, {
    query: { lat, lng, guests: request.groupSize, type: request.serviceType, ...filters },
  });
  if (!query.data) return <NotLoaded query={query} />;

  const conversationIdByBoat = new Map(
    openRequests.map(({ boatId, conversationId }) => [boatId, conversationId]),
  );
  // The family may be a captain too, and cannot request their own boat.
  const excludedCaptainIds = [
    request.familyId,
    request.captainId,
    ...unavailableCaptainIds,
    ...openRequests.map(({ captainId }) => captainId),
  ];
  const newBoats = query.items.filter(({ captainId }) => !excludedCaptainIds.includes(captainId));
  const requestedBoats = query.items.filter(
    ({ id }) => id !== request.boatId && conversationIdByBoat.has(id),
  );

  function openBoat(boatId: string) {
    const conversationId = conversationIdByBoat.get(boatId);
    if (conversationId) navigation.navigate('Conversation', { conversationId });
    else navigation.navigate('RequestForm', { boatId, prefill: { sourceRequestId: request.id } });
  }

  const openSearch = () => navigation.navigate('Tabs', { screen: 'Find' }, { pop: true });
  const renderBoat = (boat: BoatCard) => (
    <BoatResultCard
      key={boat.id}
      boat={boat}
      guests={request.groupSize}
      compact
      onPress={() => openBoat(boat.id)}
    />
  );
  return (
    <>
      {newBoats.length === 0 && !query.hasNextPage ? (
        <BlankState
          icon="sailing"
          title={t('planning.otherBoats.emptyTitle')}
          body={t('planning.otherBoats.emptyBody')}
          action={{ label: t('planning.otherBoats.search'), onPress: openSearch }}
        />
      ) : (
        <Stack>
          {newBoats.map(renderBoat)}
          {query.isFetchNextPageError && <FormError error={query.error} />}
          {query.hasNextPage && (
            <ActionButton
              kind="secondary"
              label={t('ui.load.more')}
              busy={query.isFetchingNextPage}
              onPress={query.loadMore}
            />
          )}
        </Stack>
      )}
      {requestedBoats.length > 0 && (
        <Stack>
          <SectionTitle title={t('planning.otherBoats.alreadyAsked')} />
          {requestedBoats.map(renderBoat)}
        </Stack>
      )}
    </>
  );
}

function OtherBoats({ request }: { request: TripRequest }) {
  const [filtersByDate, setFiltersByDate] = useState(
    () => request.date > todayBeside(request.createdAt, serverNow()),
  );
  const [filtersByBoarding, setFiltersByBoarding] = useState(false);
  const filters = {
    date: filtersByDate ? request.date : undefined,
    wheelchair: filtersByBoarding || undefined,
  };
  return (
    <>
      <Stack>
        <Words>{t('planning.otherBoats.intro', { city: request.boat.city })}</Words>
        <Row wrap>
          <Chip
            label={t('planning.otherBoats.freeOn', { date: formatTrip({ date: request.date }) })}
            selected={filtersByDate}
            onPress={() => setFiltersByDate(!filtersByDate)}
          />
          <Chip
            label={t('search.boarding.rollOn')}
            selected={filtersByBoarding}
            onPress={() => setFiltersByBoarding(!filtersByBoarding)}
          />
        </Row>
      </Stack>
      <BoatResults request={request} filters={filters} />
    </>
  );
}

export function OtherBoatsScreen({ route }: ScreenProps<'OtherBoats'>) {
  const query = useRequest(route.params.requestId);
  return (
    <Page title={t('planning.request.askAnother')} subtitle={query.data && formatTrip(query.data)}>
      <Loaded query={query}>{(request) => <OtherBoats request={request} />}</Loaded>
    </Page>
  );
}
