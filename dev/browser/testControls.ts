import type { Locator, Permission, PhotoPicker, Reminder } from '../../src/services/device';

/** What a browser test hands in, and what it reads back. Every field is read at the moment of use. */
interface TestControls {
  apiUrl?: string;
  locator?: Partial<Locator>;
  photoPicker?: Pick<PhotoPicker, 'pick'>;
  /** Saved data refuses a longer value, as Android does near 2 MB. */
  storageLimitBytes?: number;
  /** The answer to the reminders prompt, which is otherwise `granted`. */
  reminderAnswer?: Permission;
  /** The system text size multiplier, reported to the app at the next resize event. */
  fontScale?: number;

  shared?: { text: string }[];
  reminders?: Reminder[];
  settingsOpened?: number;
  crashes?: string[];
  tapReminder?: (path: string) => void;
}

declare global {
  interface Window {
    eightBells?: TestControls;
  }
}

export const testControls = () => (window.eightBells ??= {});
