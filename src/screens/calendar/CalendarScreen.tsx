import { calendarRoutes } from '@eight-bells/contract/calendar/routes';
import { AllBookingsLink } from '../../features/calendar/AllBookingsLink';
import { CaptainCalendar } from '../../features/calendar/CaptainCalendar';
import { useCalendarMonth } from '../../features/calendar/useCalendarMonth';
import { CaptainStatusPanel } from '../../features/captains/CaptainStatusPanel';
import { t } from '../../i18n/t';
import { refreshPaths } from '../../services/reads';
import { Loaded } from '../../ui/Loaded';
import { Page } from '../../ui/Page';

export function CalendarScreen() {
  const currentMonthQuery = useCalendarMonth();
  return (
    <Page
      title={t('calendar.title')}
      width="wide"
      onRefresh={() => refreshPaths([calendarRoutes.month.path])}
    >
      <CaptainStatusPanel />
      <Loaded query={currentMonthQuery}>{({ today }) => <CaptainCalendar today={today} />}</Loaded>
      {!currentMonthQuery.data && <AllBookingsLink />}
    </Page>
  );
}
