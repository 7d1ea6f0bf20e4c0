import { Fragment, type ReactNode, useEffect } from 'react';
import { switchMode, useIsCaptain } from '../store/mode';
import { useIsSignedIn } from '../store/session';
import type { Screen } from './screenPlan';

interface ScreenGateProps {
  screen: Screen;
  params: object | undefined;
  children: ReactNode;
}

export function ScreenGate({ screen: { access, mode, path = '' }, params = {}, children }: ScreenGateProps) {
  const isSignedIn = useIsSignedIn();
  const isCaptain = useIsCaptain();

  useEffect(() => {
    if (mode && isCaptain) switchMode(mode);
  }, [mode, isCaptain]);

  if (access === 'private' && !isSignedIn) return null;

  // A link to another record reuses the open screen, and must not inherit what was typed there.
  const record = Object.entries(params).filter(([name]) => path.includes(`:${name}`));
  return <Fragment key={JSON.stringify(record)}>{children}</Fragment>;
}
