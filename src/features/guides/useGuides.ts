import { HOUR_MS, MINUTE_MS } from '@eight-bells/contract/core/time';
import { guideRoutes } from '@eight-bells/contract/guides/routes';
import { useRead } from '../../hooks/useRead';
import { readOptions } from '../../services/reads';
import { runtime } from '../../services/runtime';

/** One query holds every guide, so all of them are available offline after the first read. */
export function useGuides() {
  return useRead(guideRoutes.listGuides, {}, { saved: 'always', staleTime: MINUTE_MS });
}

/** Saves the guides on the device. Never rejects. */
export function prefetchGuides(): Promise<void> {
  const options = readOptions(guideRoutes.listGuides, {}, { saved: 'always' });
  return runtime().queryClient.prefetchQuery({ ...options, staleTime: HOUR_MS });
}
