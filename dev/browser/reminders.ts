import type { Permission, Reminders } from '../../src/services/device';
import { testControls } from './testControls';

const KEY = 'reminderPermission';
const permission = () => (sessionStorage.getItem(KEY) ?? 'unasked') as Permission;

/** A closed tab cannot ring days later, so reminders are listed in `window.eightBells` instead. */
export const reminders: Reminders = {
  permission: () => Promise.resolve(permission()),
  ask() {
    sessionStorage.setItem(KEY, testControls().reminderAnswer ?? 'granted');
    return Promise.resolve(permission());
  },
  replaceAll(wanted) {
    testControls().reminders = permission() === 'granted' ? wanted.filter(({ at }) => at > new Date()) : [];
    return Promise.resolve();
  },
  onOpened(listener) {
    testControls().tapReminder = listener;
    return () => delete testControls().tapReminder;
  },
};
