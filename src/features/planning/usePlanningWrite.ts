import type { Route } from '@eight-bells/contract/core/route';
import { useWrite } from '../../hooks/useWrite';

/** A mutation of a request or offer. It invalidates the affected queries even if the socket is disconnected. */
export function usePlanningWrite<R extends Route>(route: R) {
  return useWrite(route, { refreshes: ['/requests', '/offers', '/conversations'] });
}
