import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { CallFailure } from './callFailure';

const SLOW_AFTER_MS = 3000;

export type Reach = 'online' | 'offline' | 'unreachable';

interface Connection {
  /** `offline` is no network; `unreachable` is a network on which our server does not answer. */
  reach: Reach;
  slowCalls: number;
  /** A call ran out of time, and none begun since has been answered. */
  timedOutAt: number | null;
}

export const useConnection = create<Connection>(() => ({ reach: 'online', slowCalls: 0, timedOutAt: null }));

const reachNow = (): Reach => useConnection.getState().reach;

function reachOf({ isConnected, isInternetReachable }: NetInfoState): Reach {
  if (isConnected === false) return 'offline';
  // While a probe is under way, the last verdict stands.
  return (isInternetReachable ?? reachNow() !== 'unreachable') ? 'online' : 'unreachable';
}

/** The only use of NetInfo: unless configured first, it probes an outside address. */
export function watchConnection(healthUrl: string): () => void {
  NetInfo.configure({
    reachabilityUrl: healthUrl,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) => {
    setOnline(reachNow() === 'online');
    return useConnection.subscribe(({ reach }) => setOnline(reach === 'online'));
  });
  return NetInfo.addEventListener((state) => useConnection.setState({ reach: reachOf(state) }));
}

/** For when the server did not answer: probes at once, and says whether there is a network at all. */
export async function probeConnection(): Promise<boolean> {
  if (reachNow() === 'online') await NetInfo.refresh();
  return reachNow() !== 'offline';
}

export function checkConnectionAgain(): void {
  useConnection.setState({ timedOutAt: null });
  void NetInfo.refresh();
}

export function watchCall(call: Promise<unknown>): void {
  const countSlow = (step: number) =>
    useConnection.setState(({ slowCalls }) => ({ slowCalls: slowCalls + step }));
  const startedAt = Date.now();
  let isSlow = false;
  const timer = setTimeout(() => {
    isSlow = true;
    countSlow(1);
  }, SLOW_AFTER_MS);

  function onAnswered(): void {
    const { reach, timedOutAt } = useConnection.getState();
    if (timedOutAt !== null && startedAt >= timedOutAt) useConnection.setState({ timedOutAt: null });
    if (reach === 'unreachable') useConnection.setState({ reach: 'online' });
    if (reach === 'offline') void NetInfo.refresh();
  }

  function onFailed(error: unknown): void {
    if (!(error instanceof CallFailure)) return;
    if (error.kind === 'timedOut') useConnection.setState({ timedOutAt: Date.now() });
    if (error.isDefinite) onAnswered();
  }

  void call.then(onAnswered, onFailed).finally(() => {
    clearTimeout(timer);
    if (isSlow) countSlow(-1);
  });
}
