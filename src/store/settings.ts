import type { Appearance } from '../theme/palettes';
import { savedStore } from './savedStore';

const useSettings = savedStore<{ appearance: Appearance }>(
  { name: 'settings', scope: 'device', version: 1 },
  () => ({ appearance: 'system' }),
);

export const useAppearance = (): Appearance => useSettings((settings) => settings.appearance);

export function setAppearance(appearance: Appearance): void {
  useSettings.setState({ appearance });
}
