import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import type { Role } from '@eight-bells/contract/core/wire';
import { runtime } from '../services/runtime';
import { savedStore } from './savedStore';
import { useSession } from './session';

export const useLastMode = savedStore<{ mode: Role }>(
  { name: 'mode', scope: 'personal', version: 1 },
  () => ({
    mode: 'family',
  }),
);

export const useIsCaptain = (): boolean => useSession(({ user }) => user?.roles.includes('captain') ?? false);

/** Visitors, and anyone who is not a captain, are in family mode. */
export function useMode(): Role {
  const mode = useLastMode((last) => last.mode);
  return useIsCaptain() ? mode : 'family';
}

/** Works offline. The server's `activeMode` only restores the mode after a reinstall that kept the token. */
export function switchMode(mode: Role): void {
  if (useLastMode.getState().mode === mode) return;
  useLastMode.setState({ mode });
  void Promise.allSettled([runtime().api.call(accountRoutes.updateMe, { body: { activeMode: mode } })]);
}
