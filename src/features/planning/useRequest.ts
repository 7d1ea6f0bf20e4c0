import { planningRoutes } from '@eight-bells/contract/planning/routes';
import { useRead } from '../../hooks/useRead';
import { readOptions } from '../../services/reads';
import { runtime } from '../../services/runtime';

const CACHE_OPTIONS = { saved: 'recent' } as const;

/** Reads a request with all its offers. The result is persisted for offline use. */
export function useRequest(requestId: string, options: { staleTime?: number; enabled?: boolean } = {}) {
  return useRead(planningRoutes.readRequest, { params: { id: requestId } }, { ...CACHE_OPTIONS, ...options });
}

export function prefetchRequest(requestId: string): Promise<void> {
  const options = readOptions(planningRoutes.readRequest, { params: { id: requestId } }, CACHE_OPTIONS);
  return runtime().queryClient.prefetchQuery(options);
}
