import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { readApiUrl } from './src/device/apiUrl';
import { startCrashReports } from './src/device/crashReports';
import { GoogleMap } from './src/device/GoogleMap';
import { keptFiles } from './src/device/keptFiles';
import { locator } from './src/device/locator';
import { openSettings } from './src/device/openSettings';
import { photoPicker } from './src/device/photoPicker';
import { reminders } from './src/device/reminders';
import { savedData } from './src/device/savedData';
import { sharing } from './src/device/sharing';
import { tokenStore } from './src/device/tokenStore';
import type { Device } from './src/services/device';

const device: Device = {
  tokenStore,
  savedData,
  crashReports: startCrashReports(),
  locator,
  photoPicker,
  keptFiles,
  reminders,
  sharing,
  openSettings,
  MapSurface: GoogleMap,
};
const apiUrl = readApiUrl({ isRelease: !__DEV__ });

registerRootComponent(() => createElement(App, { device, apiUrl }));
