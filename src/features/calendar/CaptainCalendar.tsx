import { monthOf } from '@eight-bells/contract/calendar/month';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { t } from '../../i18n/t';
import { Loaded } from '../../ui/Loaded';
import { MonthGrid } from '../../ui/MonthGrid';
import { SectionTitle } from '../../ui/SectionTitle';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';
import { AllBookingsLink } from './AllBookingsLink';
import { DayAgenda } from './DayAgenda';
import { buildDayMarks } from './dayMarks';
import { useCalendarMonth } from './useCalendarMonth';
import { useDayBlocking } from './useDayBlocking';

/** `today` is the date at the captain's departure points, which may differ from the device's. */
export function CaptainCalendar({ today }: { today: string }) {
  const navigation = useNavigation();
  const { twoPanes } = useLayout();
  const [month, setMonth] = useState(monthOf(today));
  // The current month is read with no `month`, to share the screen's query.
  const query = useCalendarMonth(month === monthOf(today) ? undefined : month);
  const { pendingDates, blockDay, unblockDay } = useDayBlocking();

  const days = query.data?.days ?? [];
  // A month that failed to load must not look like a month of open days.
  const hasLoadFailed = query.isError && !query.data;
  const findDay = (date: string) => days.find((day) => day.date === date);
  const openBooking = (bookingId: string) => navigation.navigate('BookingDetail', { bookingId });

  function handleDayPress(date: string): void {
    const day = findDay(date);
    if (!day) return;
    if (day.booking) openBooking(day.booking.id);
    else if (day.status === 'blocked') void unblockDay(date);
    else void blockDay(date);
  }

  return (
    <Stack gap="xl" style={twoPanes && styles.columns}>
      <Stack grow={twoPanes}>
        <MonthGrid
          today={today}
          marks={buildDayMarks(days, pendingDates)}
          isDisabled={(date) => hasLoadFailed || (date < today && !findDay(date)?.booking)}
          onPick={handleDayPress}
          onMonthChange={(firstDay) => setMonth(monthOf(firstDay))}
        />
        <Words kind="detail" tone="soft">
          {t(hasLoadFailed ? 'calendar.notLoadedHint' : 'calendar.hint')}
        </Words>
      </Stack>
      <Stack grow={twoPanes}>
        <SectionTitle title={t('calendar.dayByDay')} trailing={<AllBookingsLink />} />
        <Loaded query={query}>
          {(calendar) => <DayAgenda calendar={calendar} onOpenBooking={openBooking} onUnblock={unblockDay} />}
        </Loaded>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row', alignItems: 'flex-start' } });
