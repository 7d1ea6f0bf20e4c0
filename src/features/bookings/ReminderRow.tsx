import { useQuery } from '@tanstack/react-query';
import { useDevice } from '../../hooks/useDevice';
import { t } from '../../i18n/t';
import { reportError } from '../../services/runtime';
import { ListRow } from '../../ui/ListRow';
import { scheduleReminders } from './reminders';

/** Explains local notifications and requests the permission on a tap. Once decided, it opens Settings. */
export function ReminderRow() {
  const { reminders, openSettings } = useDevice();
  // A query refetches on focus, which picks up a change made in Settings.
  const { data: permission = 'unasked', refetch } = useQuery({
    queryKey: ['device', 'reminderPermission'],
    queryFn: () => reminders.permission(),
  });
  const state = permission === 'granted' || permission === 'blocked' ? permission : 'requestable';

  async function requestPermission(): Promise<void> {
    await reminders.ask();
    await Promise.all([refetch(), scheduleReminders()]);
  }
  const handlePress = state === 'requestable' ? requestPermission : openSettings;

  return (
    <ListRow
      icon={state === 'granted' ? 'notifications-active' : 'notifications-none'}
      label={t(`bookings.reminders.label.${state}`)}
      detail={t(state === 'blocked' ? 'bookings.reminders.blockedHint' : 'bookings.reminders.schedule')}
      onPress={() => handlePress().catch(reportError)}
    />
  );
}
