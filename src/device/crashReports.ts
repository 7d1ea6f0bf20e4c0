import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import type { CrashReports } from '../services/device';
import { scrubError } from './scrubError';

export function startCrashReports(): CrashReports {
  // A build made without the Firebase files has no Firebase app, and asking for Crashlytics would throw.
  if (getApps().length === 0) return { report: (error) => console.error(scrubError(error)) };

  const crashlytics = getCrashlytics();
  // That call put Crashlytics in charge of uncaught errors, whose messages it sends as they are.
  const sendUncaught = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => sendUncaught(scrubError(error), isFatal));

  return { report: (error) => recordError(crashlytics, scrubError(error), error.name) };
}
