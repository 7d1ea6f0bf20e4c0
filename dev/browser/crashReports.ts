import type { CrashReports } from '../../src/services/device';
import { testControls } from './testControls';

export const crashReports: CrashReports = {
  report(error) {
    (testControls().crashes ??= []).push(error.stack ?? error.message);
    console.error(error);
  },
};
