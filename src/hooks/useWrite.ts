import type { Route, RouteInput, RouteReply } from '@eight-bells/contract/core/route';
import { useMutation } from '@tanstack/react-query';
import { refreshPaths } from '../services/reads';
import { runtime } from '../services/runtime';
import { callOnce } from '../store/idempotencyKeys';

interface WriteSettings<R extends Route> {
  /** Paths to read again afterwards. That follows a failure too, which often means that something changed. */
  refreshes?: string[];
  onSuccess?: (reply: RouteReply<R>, input: RouteInput<R>) => unknown;
  onError?: (error: Error, input: RouteInput<R>) => unknown;
}

export function useWrite<R extends Route>(route: R, { refreshes = [], ...callbacks }: WriteSettings<R> = {}) {
  return useMutation<RouteReply<R>, Error, RouteInput<R>>({
    ...callbacks,
    mutationFn: (input) => (route.idempotent ? callOnce(route, input) : runtime().api.call(route, input)),
    onSettled: () => void refreshPaths(refreshes),
  });
}
