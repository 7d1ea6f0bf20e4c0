import type { User } from '@eight-bells/contract/accounts/user';
import { savedStore } from './savedStore';

interface Session {
  /** Saved in the device's token store, and nowhere else. */
  token: string | null;
  /** Null for a visitor. Saved, so that the app starts with no connection. */
  user: User | null;
  /** Whose personal data the device holds. It outlasts a sign-in that the server has ended. */
  ownerId: string | null;
  /** True while signing out, when no screen is mounted that could save something again. */
  isLeaving: boolean;
}

export const useSession = savedStore<Session>(
  { name: 'session', scope: 'device', version: 1, partialize: ({ user, ownerId }) => ({ user, ownerId }) },
  () => ({ token: null, user: null, ownerId: null, isLeaving: false }),
);

export const useUser = (): User | null => useSession((session) => session.user);

export const useIsSignedIn = (): boolean => useSession((session) => session.user !== null);

/** Takes the server's newer copy of whoever is signed in. */
export function updateUser(user: User): void {
  if (useSession.getState().user?.id === user.id) useSession.setState({ user });
}
