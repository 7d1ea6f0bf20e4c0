import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import type { User } from '@eight-bells/contract/accounts/user';
import type { Role } from '@eight-bells/contract/core/wire';
import { Image } from 'expo-image';
import { refusalCode } from '../services/callFailure';
import { reportError, runtime } from '../services/runtime';
import { useLastMode } from './mode';
import { emptyPersonalStores } from './savedStore';
import { useSession } from './session';

async function wipePersonalData(): Promise<void> {
  const { device, savedCache } = runtime();
  const wipes = [
    savedCache.wipe(),
    emptyPersonalStores(),
    device.keptFiles.removeAll(),
    device.reminders.replaceAll([]),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ];
  await Promise.all(wipes.map((wipe) => wipe.catch(reportError)));
}

async function storeSession(token: string, user: User, initialMode: Role): Promise<void> {
  const { ownerId } = useSession.getState();
  const isDifferentUser = ownerId !== null && ownerId !== user.id;
  if (isDifferentUser) await wipePersonalData();

  await runtime().device.tokenStore.write(token);
  if (ownerId !== user.id) useLastMode.setState({ mode: initialMode });
  await useSession.setState({ token, user, ownerId: user.id });
}

/** Stores a sign-in response and opens family mode. A user who signs in again after a 401 keeps their mode. */
export function beginSession({ token, user }: { token: string; user: User }): Promise<void> {
  return storeSession(token, user, 'family');
}

/** Ends the sign-in. What the device holds waits for the same person to return. */
export async function suspendSession(): Promise<void> {
  await Promise.all([
    runtime().device.tokenStore.clear().catch(reportError),
    useSession.setState({ token: null, user: null }),
  ]);
}

/** Signs out, with or without a connection, and leaves nothing of that person's on the device. */
export async function endSession(): Promise<void> {
  void Promise.allSettled([runtime().api.call(accountRoutes.signOut, {})]);
  useSession.setState({ isLeaving: true });
  await suspendSession();
  await wipePersonalData();
  // Last, so that a wipe cut short is done again before anyone else signs in.
  useSession.setState({ ownerId: null, isLeaving: false });
}

/** Joins the saved user with their token, once the stores are loaded. */
export async function restoreSession(): Promise<void> {
  const { device, api } = runtime();
  const token = await device.tokenStore.read();
  useSession.setState(token ? { token } : { user: null });
  if (!token || useSession.getState().user) return;

  // The iOS keychain outlives a reinstall, so a token can be all there is.
  try {
    const user = await api.call(accountRoutes.me, {});
    await storeSession(token, user, user.activeMode);
  } catch (error) {
    if (refusalCode(error) !== 'signed_out') throw error;
  }
}
