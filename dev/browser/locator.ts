import { locator as real } from '../../src/device/locator';
import type { Locator } from '../../src/services/device';
import { testControls } from './testControls';

const current = (): Locator => ({ ...real, ...testControls().locator });

export const locator: Locator = {
  permission: () => current().permission(),
  ask: () => current().ask(),
  isSwitchedOn: () => current().isSwitchedOn(),
  position: () => current().position(),
};
