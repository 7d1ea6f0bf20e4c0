import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Dimensions } from 'react-native';
import { App } from '../../App';
import type { Device } from '../../src/services/device';
import { installAccessibilityStandIns } from './accessibility';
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
import { testControls } from './testControls';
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

// A multiline TextInput grows with its content on a phone. A textarea needs this rule to do the same.
const styleSheet = new CSSStyleSheet();
styleSheet.replaceSync('textarea { field-sizing: content }');
document.adoptedStyleSheets.push(styleSheet);

// A browser has no system text size and always reports a fontScale of 1.
Dimensions.addEventListener('change', (dimensions) => {
  dimensions.window.fontScale = testControls().fontScale ?? 1;
});

installAccessibilityStandIns();

registerRootComponent(() => createElement(App, { device, apiUrl }));
