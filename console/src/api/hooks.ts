import type { Route, RouteInput, RouteReply } from '@eight-bells/contract/core/route';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useDataProvider } from 'react-admin';
import type { dataProvider } from './dataProvider';

/** Calls made through react-admin's proxy end the session on a 401. */
export const useApi = () => useDataProvider<typeof dataProvider>();

const generateKey = () => crypto.getRandomValues(new Uint32Array(4)).join('-');

/** Returns a function that calls `route`. Its Idempotency-Key is reused until a call succeeds. */
export function useAction<R extends Route>(route: R): (input: RouteInput<R>) => Promise<RouteReply<R>> {
  const api = useApi();
  const [idempotencyKey, setIdempotencyKey] = useState(generateKey);
  return useMutation({
    mutationFn: (input: RouteInput<R>) => api.callApi(route, input, { idempotencyKey }),
    onSuccess: () => setIdempotencyKey(generateKey()),
  }).mutateAsync;
}
