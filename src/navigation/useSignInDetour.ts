import {
  getFocusedRouteNameFromRoute,
  type NavigationContainerRefWithCurrent,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import type { StackParams } from '../lib/screenParams';
import { useSession } from '../store/session';
import { screenNamed } from './screenPlan';
import { tabNamed } from './tabPlan';

type Routes = PartialState<NavigationState>['routes'];

interface Detour {
  /** The private screens to come back to. */
  waiting: Routes;
  /** Who had them open, where it was the end of a sign-in that closed them. */
  userId?: string;
}

const accessOf = ({ name }: { name: string }) => screenNamed(name)?.access ?? 'public';

/** Someone who signed in with nowhere in mind starts from the first tab. */
function landing(open: Routes, waiting: Routes): Routes {
  const [tabs] = open;
  const wasInvited = tabs && tabNamed(getFocusedRouteNameFromRoute(tabs))?.invitation;
  return wasInvited || open.length + waiting.length > 1 ? [...open, ...waiting] : [{ name: 'Tabs' }];
}

/**
 * Swaps a visitor's private screens for SignIn, and swaps them back once signed in. It corrects the history
 * after the fact, so taps, links and ended sign-ins are all one case. Returns what to call on each change.
 */
export function useSignInDetour(navigation: NavigationContainerRefWithCurrent<StackParams>): () => void {
  const userId = useSession(({ user }) => user?.id);
  const lastUserId = useRef(userId);
  const detour = useRef<Detour>(null);

  const steer = useCallback(() => {
    if (!navigation.isReady()) return;
    const routes = navigation.getRootState()?.routes as Routes;
    const open = routes.filter((route) => accessOf(route) === 'public');
    const closed = routes.filter((route) => accessOf(route) === 'private');
    const isSigningIn = routes.some((route) => accessOf(route) === 'signIn');
    const show = (next: Routes) => navigation.resetRoot({ index: next.length - 1, routes: next });
    const wasSignedIn = lastUserId.current !== undefined;

    if (!userId && (closed.length > 0 || wasSignedIn)) {
      detour.current = { waiting: closed, userId: lastUserId.current };
      show([...open, { name: 'SignIn' }]);
    } else if (userId && isSigningIn) {
      const { waiting = [], userId: waitingFor = userId } = detour.current ?? {};
      show(landing(open, waitingFor === userId ? waiting : []));
    } else if (!isSigningIn) {
      detour.current = null;
    }
    lastUserId.current = userId;
  }, [navigation, userId]);

  useEffect(steer, [steer]);
  return steer;
}
