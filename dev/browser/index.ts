import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '../../App';
import type { Device } from '../../src/services/device';
import { apiUrl } from './apiUrl';
import { Chart } from './chart/Chart';
import { crashReports } from './crashReports';
import { keptFiles } from './keptFiles';
import { locator } from './locator';
import { openSettings } from './openSettings';
import { photoPicker } from './photoPicker';
import { reminders } from './reminders';
import { savedData } from './savedData';
import { sharing } from './sharing';
import { tokenStore } from './tokenStore';

const device: Device = {
  tokenStore,
  savedData,
  crashReports,
  locator,
  photoPicker,
  keptFiles,
  reminders,
  sharing,
  openSettings,
  MapSurface: Chart,
};

registerRootComponent(() => createElement(App, { device, apiUrl }));
