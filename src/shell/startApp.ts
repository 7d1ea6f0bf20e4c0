import { healthRoutes } from '@eight-bells/contract/health/routes';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { createApi } from '../services/api';
import {
  checkConnectionAgain,
  probeConnection,
  useConnection,
  watchCall,
  watchConnection,
} from '../services/connection';
import type { Device } from '../services/device';
import { createLive, type Live } from '../services/live';
import { createQueryClient, refreshPaths } from '../services/reads';
import { reportError, setRuntime } from '../services/runtime';
import { createSavedCache } from '../services/savedCache';
import { loadSavedStores } from '../store/savedStore';
import { useSession } from '../store/session';
import { restoreSession, suspendSession } from '../store/signIn';

type Stop = () => void;

/** Keeps the socket open while someone is signed in, and the reads as fresh as it says they are. */
function keepLive({ socket, setToken, reconnect }: Live): Stop[] {
  socket.on('changed', ({ paths }) => void refreshPaths(paths));
  // Whatever changed while it was closed went unannounced.
  socket.on('connect', () => void refreshPaths(['/']));
  socket.on('connect_error', () => void probeConnection());
  setToken(useSession.getState().token);

  return [
    () => setToken(null),
    useSession.subscribe(({ token }, before) => {
      if (token !== before.token) setToken(token);
    }),
    useConnection.subscribe(({ reach }, before) => {
      if (reach === 'online' && before.reach !== 'online') reconnect();
    }),
  ];
}

function watchAppState(): Stop {
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS reports no change of network to an app in the background.
    if (state === 'active') checkConnectionAgain();
    focusManager.setFocused(state === 'active');
  });
  return () => subscription.remove();
}

/** Builds the clients and loads what the device has saved. Everything that it starts ends with `signal`. */
export async function startApp(device: Device, baseUrl: string, signal: AbortSignal): Promise<void> {
  const onSignedOut = () => void suspendSession();
  const getToken = () => useSession.getState().token;
  const api = createApi({
    baseUrl,
    keptFiles: device.keptFiles,
    getToken,
    onSignedOut,
    hasNetwork: probeConnection,
    watch: watchCall,
  });
  const live = createLive({ baseUrl, onSignedOut });
  const queryClient = createQueryClient();
  const savedCache = createSavedCache(queryClient, device.savedData, reportError);
  setRuntime({ device, api, live, queryClient, savedCache });

  const stops = [watchConnection(api.urlOf(healthRoutes.check.path)), watchAppState()];
  signal.addEventListener('abort', () => stops.forEach((stop) => stop()));

  await Promise.all([loadSavedStores(), savedCache.restore()]);
  await restoreSession();
  if (!signal.aborted) stops.push(savedCache.keepSaving(), ...keepLive(live));
}
