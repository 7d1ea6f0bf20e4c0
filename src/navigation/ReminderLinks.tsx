import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDevice } from '../hooks/useDevice';

/** Opens what a tapped reminder is about. */
export function ReminderLinks() {
  const { reminders } = useDevice();
  const open = useEffectEvent(useLinkTo());
  useEffect(() => reminders.onOpened((path) => open(path)), [reminders]);
  return null;
}
