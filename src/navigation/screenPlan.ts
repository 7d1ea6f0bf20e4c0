import { AREAS } from './allAreas';
import type { AreaScreen, ScreenName } from './area';

export type Screen = AreaScreen & { name: ScreenName };

/** Every screen above the tabs. */
export const SCREENS = AREAS.flatMap((area) =>
  Object.entries(area.screens ?? {}).map(([name, screen]) => ({ name, ...screen }) as Screen),
);

export const screenNamed = (name: string): Screen | undefined =>
  SCREENS.find((screen) => screen.name === name);
