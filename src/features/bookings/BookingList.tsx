import { type BookingPeriod, bookingPeriod } from '@eight-bells/contract/bookings/input';
import type { Role } from '@eight-bells/contract/core/wire';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLayout } from '../../hooks/useLayout';
import { useNow } from '../../hooks/useNow';
import { usePanes } from '../../hooks/usePanes';
import { t } from '../../i18n/t';
import { refreshPaths } from '../../services/reads';
import { BlankState } from '../../ui/BlankState';
import { Page } from '../../ui/Page';
import { PagedList } from '../../ui/PagedList';
import { Segments } from '../../ui/Segments';
import { TwoPanes } from '../../ui/TwoPanes';
import { BookingCard } from './BookingCard';
import { BookingDetail } from './BookingDetail';
import { useBookingList } from './bookingQueries';

/** Also repeats `BookingSync`, so that every booking that the list shows is saved for offline use. */
const refreshBookings = () => refreshPaths(['/bookings']);

export function BookingList({ role }: { role: Role }) {
  const navigation = useNavigation();
  const nowMs = useNow().getTime();
  const [period, setPeriod] = useState<BookingPeriod>('upcoming');
  const lists = { upcoming: useBookingList(role, 'upcoming'), past: useBookingList(role, 'past') };
  const panes = usePanes((bookingId) => navigation.navigate('BookingDetail', { bookingId }));

  // Latched, so that cancelling the first booking does not replace the detail pane with the next one.
  const [defaultId, setDefaultId] = useState<string>();
  const firstId = lists[period].items[0]?.id;
  if (firstId && !defaultId) setDefaultId(firstId);
  const { twoPanes } = useLayout();
  const selectedId = twoPanes ? (panes.selected ?? defaultId) : undefined;

  function selectPeriod(nextPeriod: BookingPeriod): void {
    setPeriod(nextPeriod);
    setDefaultId(undefined);
    panes.clear();
  }

  const title = t('shell.tabs.Bookings');
  const hasNoBookings = Object.values(lists).every(({ data, items }) => data && items.length === 0);
  if (hasNoBookings) {
    const findBoat = {
      label: t('bookings.list.findBoat'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Find' }),
    };
    return (
      <Page title={title} width="wide" onRefresh={refreshBookings}>
        <BlankState
          icon="event-available"
          title={t('bookings.list.empty')}
          body={t(`bookings.list.emptyBody.${role}`)}
          action={role === 'family' ? findBoat : undefined}
        />
      </Page>
    );
  }

  const periodOptions = bookingPeriod.options.map((value) => ({
    value,
    label: t(`bookings.list.period.${value}`),
  }));
  const list = (
    <Page title={title} scroll={false}>
      <PagedList
        query={{ ...lists[period], refetch: refreshBookings }}
        header={<Segments label={title} options={periodOptions} value={period} onChange={selectPeriod} />}
        renderItem={(booking) => (
          <BookingCard
            booking={booking}
            role={role}
            nowMs={nowMs}
            selected={booking.id === selectedId}
            onPress={() => panes.open(booking.id)}
          />
        )}
        empty={
          <BlankState
            icon="event-available"
            title={t(`bookings.list.emptyPeriod.${period}`)}
            body={t(`bookings.list.emptyPeriodBody.${period}`)}
          />
        }
      />
    </Page>
  );
  return <TwoPanes list={list} detail={selectedId && <BookingDetail bookingId={selectedId} />} />;
}
