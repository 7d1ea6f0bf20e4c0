import { testControls } from './testControls';

export function openSettings() {
  const controls = testControls();
  controls.settingsOpened = (controls.settingsOpened ?? 0) + 1;
  alert('On a phone this opens Settings. In a browser, use the site settings beside the address bar.');
  return Promise.resolve();
}
