import type { Position } from '@eight-bells/contract/core/wire';
import { searchRoutes } from '@eight-bells/contract/search/routes';
import { t } from '../../i18n/t';
import type { Locator } from '../../services/device';
import { runtime } from '../../services/runtime';
import { confirm } from '../../ui/confirm';
import { roundToKilometer } from './positions';
import type { SearchOrigin } from './searchStore';

const POSITION_TIMEOUT_MS = 10_000;

export type LocationFailure = 'refused' | 'blocked' | 'disabled' | 'timeout' | 'abroad';

async function requestPermission(locator: Locator): Promise<boolean> {
  const hasAgreed = await confirm({
    title: t('search.nearMe.explanation.title'),
    body: t('search.nearMe.explanation.body'),
    confirmLabel: t('search.nearMe.explanation.confirm'),
    cancelLabel: t('search.nearMe.explanation.cancel'),
  });
  return hasAgreed && (await locator.ask()) === 'granted';
}

/** Resolves to undefined when the device reports an error or gives no position before the timeout. */
function getPosition(locator: Locator): Promise<Position | undefined> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(undefined), POSITION_TIMEOUT_MS);
    void locator
      .position()
      .then(resolve, () => resolve(undefined))
      .finally(() => clearTimeout(timer));
  });
}

/** Resolves to undefined, without sending the position anywhere, if `signal` aborts while waiting for it. */
export async function locateDevice(signal: AbortSignal): Promise<SearchOrigin | LocationFailure | undefined> {
  const { api, device } = runtime();
  // Checked first, because iOS reports the permission as denied while location services are off.
  if (!(await device.locator.isSwitchedOn())) return 'disabled';

  const permission = await device.locator.permission();
  if (permission === 'blocked') return 'blocked';
  if (permission !== 'granted' && !(await requestPermission(device.locator))) return 'refused';

  const exactPosition = await getPosition(device.locator);
  if (signal.aborted) return undefined;
  if (!exactPosition) return 'timeout';

  const position = roundToKilometer(exactPosition);
  const { place } = await api.call(searchRoutes.nearestCity, { query: position });
  return place ? { source: 'device', position, nearestPlace: place } : 'abroad';
}
