import { fillPath, type Route, type RouteInput, type RouteReply } from '@eight-bells/contract/core/route';
import { HOUR_MS } from '@eight-bells/contract/core/time';
import { randomUUID } from 'expo-crypto';
import type { CallParts } from '../services/api';
import { CallFailure } from '../services/callFailure';
import { runtime } from '../services/runtime';
import { savedStore } from './savedStore';

/** After this long, sending the same thing is a new wish and no longer a retry. */
const RETRY_WINDOW_MS = 24 * HOUR_MS;

interface OpenKey {
  subject: string;
  key: string;
  takenAt: number;
}

// Saved, since someone left without an answer may well close the screen, or the app, before trying again.
const useOpenKeys = savedStore<{ keys: OpenKey[] }>(
  { name: 'idempotencyKeys', scope: 'personal', version: 1 },
  () => ({ keys: [] }),
);

/** What a call is about: its path and the records that its body names. Nothing typed is part of it. */
function subjectOf(route: Route, { params, body }: CallParts): string {
  const named = Object.entries(body ?? {}).filter(([field]) => field.endsWith('Id'));
  return JSON.stringify([route.method, fillPath(route, params), named]);
}

/** A payment's key outlives `idempotency_key_reused`, because it is needed to read the earlier attempt. */
function isKeySpent(error: unknown, { body }: CallParts): boolean {
  if (!(error instanceof CallFailure && error.isDefinite)) return false;
  const isPayment = Object.keys(body ?? {}).includes('card');
  return !(isPayment && error.code === 'idempotency_key_reused');
}

/** Calls with one `Idempotency-Key` until the outcome is definite, and with a new one after that. */
export async function callOnce<R extends Route>(route: R, input: RouteInput<R>): Promise<RouteReply<R>> {
  const parts: CallParts = input as object;
  const subject = subjectOf(route, parts);
  const { keys } = useOpenKeys.getState();
  const pendingEntry = keys.find(
    (entry) => entry.subject === subject && Date.now() - entry.takenAt < RETRY_WINDOW_MS,
  );
  const key = pendingEntry?.key ?? randomUUID();
  if (!pendingEntry) {
    const otherEntries = keys.filter((entry) => entry.subject !== subject);
    await useOpenKeys.setState({ keys: [...otherEntries, { subject, key, takenAt: Date.now() }] });
  }

  try {
    const response = await runtime().api.call(route, input, { idempotencyKey: key });
    discardKey(key);
    return response;
  } catch (error) {
    if (isKeySpent(error, parts)) discardKey(key);
    throw error;
  }
}

/** The key of an earlier call to `route` with `parts` whose outcome is still unknown. It survives a restart. */
export function usePendingKey(route: Route, parts: CallParts): string | undefined {
  const subject = subjectOf(route, parts);
  return useOpenKeys(({ keys }) => keys.find((entry) => entry.subject === subject)?.key);
}

/** Discards `key` when its outcome was learned from another route, so that the next call gets a new key. */
export function discardKey(key: string): void {
  useOpenKeys.setState(({ keys }) => ({ keys: keys.filter((entry) => entry.key !== key) }));
}
